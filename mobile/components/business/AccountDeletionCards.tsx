import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { listMemberships } from '@/stores/business/membership';
import {
  confirmClosure,
  confirmTransfer,
  useTransferCandidates,
} from '@/stores/business/ownership';
import { useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

type Props = { membership: Membership };

function AccountDeletionCard({ membership: { business, role } }: Props) {
  const { t } = useTranslation();
  const candidates = useTransferCandidates(business.id);
  if (role !== 'owner' || candidates.length === 0) {
    const outcome = role === 'owner' ? 'deletionAlone' : 'deletionAsMember';
    return (
      <Card title={business.name}>
        <Text size="label">{t(`business.ownership.${outcome}`)}</Text>
      </Card>
    );
  }
  return (
    <Card title={business.name}>
      <Text size="label">{t('business.ownership.deletionWithTeam')}</Text>
      <Button
        isCompact
        variant="primary"
        label={t('business.ownership.transfer')}
        onPress={() => confirmTransfer(business, candidates)}
      />
      <Button
        isCompact
        variant="destructive"
        label={t('business.ownership.close')}
        onPress={() => confirmClosure(business)}
      />
    </Card>
  );
}

/** What deleting the account does to each of the user's businesses. */
export function AccountDeletionCards() {
  return useRecords(listMemberships).map((membership) => (
    <AccountDeletionCard key={membership.business.id} membership={membership} />
  ));
}

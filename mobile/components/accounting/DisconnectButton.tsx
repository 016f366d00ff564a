import type { Membership } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { disconnectAccounting } from '@/stores/accounting/connection';
import { askConfirmation } from '@/stores/dialog';
import { Button } from '../common/Button';

type Props = { membership: Membership; fills?: boolean };

export function DisconnectButton({ membership, fills }: Props) {
  const { t } = useTranslation();
  if (membership.role !== 'owner') return null;
  const label = t('accounting.disconnect.action');

  async function confirmDisconnect() {
    const isConfirmed = await askConfirmation({
      title: t('accounting.disconnect.title'),
      message: t('accounting.disconnect.message'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await disconnectAccounting(membership.business.id);
  }

  return <Button isCompact fills={fills} label={label} onPress={confirmDisconnect} />;
}

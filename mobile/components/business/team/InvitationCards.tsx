import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { formatInvitation } from '@/stores/business/notices';
import { acceptInvitation, deleteInvitation, listInvitations } from '@/stores/business/team';
import { useRecords } from '@/stores/records';

/** The invitations that the user has not answered. */
export function InvitationCards() {
  const { t } = useTranslation();
  return useRecords(listInvitations).map((invitation) => (
    <Card key={invitation.id} fill="cell" title={t('business.team.invitation')}>
      <Text>{formatInvitation(invitation)}</Text>
      <Row>
        <Button
          fills
          isCompact
          label={t('business.team.decline')}
          onPress={() => deleteInvitation(invitation)}
        />
        <Button
          fills
          isCompact
          variant="primary"
          label={t('business.team.accept')}
          onPress={() => acceptInvitation(invitation)}
        />
      </Row>
    </Card>
  ));
}

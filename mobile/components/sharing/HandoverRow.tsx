import type { Handover } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { useRecords, useUser } from '@/stores/records';
import { formatAssignee, getPersonName, INVITATION_ICONS } from '@/stores/sharing/format';
import { confirmWithdrawal } from '@/stores/sharing/handovers';
import { Button } from '../common/Button';
import { ListRow } from '../ui/ListRow';

type Props = { handover: Handover };

/** Who has a hand-over. Its sender can take it back from here. */
export function HandoverRow({ handover }: Props) {
  const { assigneeId, senderId } = handover;
  const { t } = useTranslation();
  const isSender = useUser().id === senderId;
  const title = useRecords((records) => formatAssignee(records, assigneeId));
  const senderName = useRecords((records) => getPersonName(records, senderId));
  const senderHint = t(assigneeId ? 'sharing.handover.alertsOff' : 'sharing.handover.stillYours');
  return (
    <ListRow
      icon={INVITATION_ICONS.handover}
      title={title}
      subtitle={isSender ? senderHint : t('sharing.handover.from', { name: senderName })}
      trailing={
        isSender && (
          <Button
            isCompact
            label={t('sharing.handover.withdraw')}
            onPress={() => confirmWithdrawal(handover)}
          />
        )
      }
    />
  );
}

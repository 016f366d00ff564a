import { sortBy } from '@daycomb/core/collections';
import { cardTerminalKind, type CardTerminal } from '@daycomb/core/terminal';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@/stores/dialog';
import { useRecords } from '@/stores/records';
import { removeTerminal, useOwnTerminal } from '@/stores/terminal/enrolment';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../ui/ListRow';

type Props = { businessId: string };

export function TerminalList({ businessId }: Props) {
  const { t } = useTranslation();
  const ownTerminal = useOwnTerminal(businessId);
  const terminals = useRecords((records) =>
    records.listBy(cardTerminalKind, 'businessId', businessId),
  );

  async function confirmRemoval({ id, poiId }: CardTerminal) {
    const isConfirmed = await askConfirmation({
      title: t('terminal.removal.title', { poiId }),
      message: t('terminal.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeTerminal(id);
  }

  return sortBy(terminals, ({ enrolledAt }) => enrolledAt).map((terminal) => (
    <ListRow
      key={terminal.id}
      icon="card"
      title={t(terminal.id === ownTerminal?.id ? 'terminal.thisPhone' : 'terminal.otherPhone')}
      subtitle={terminal.poiId}
      trailing={
        <IconButton
          isCompact
          icon="trash"
          label={t('terminal.removal.action', { poiId: terminal.poiId })}
          onPress={() => confirmRemoval(terminal)}
        />
      }
    />
  ));
}

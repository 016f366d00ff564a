import { useTranslation } from 'react-i18next';
import { ArchiveList } from '@/components/lists/ArchiveList';
import { formatCountdownTarget, useCountdowns } from '@/stores/countdowns/countdowns';
import { openScreen } from '@/stores/navigation';

export function CountdownArchiveScreen() {
  const { t } = useTranslation();
  const items = useCountdowns().archived.map((countdown) => ({
    id: countdown.id,
    title: countdown.emoji ? `${countdown.emoji} ${countdown.title}` : countdown.title,
    subtitle: formatCountdownTarget(countdown),
  }));
  return (
    <ArchiveList
      hint={t('lists.countdowns.archiveHint')}
      items={items}
      onOpen={(id) => openScreen('CountdownEditor', { id })}
    />
  );
}

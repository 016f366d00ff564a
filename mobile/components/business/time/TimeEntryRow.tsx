import { countWorkedMinutes, type TimeEntry } from '@daycomb/core/business';
import type { TimeRange } from '@daycomb/core/calendar';
import { toLocalTime } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/ui/ListRow';
import { formatRange } from '@/stores/calendar/format';
import { useClock } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useIsLargeText } from '@/stores/textScale';

type Props = {
  entry: TimeEntry;
  /** The part of `entry` that the row shows. */
  range: TimeRange;
  zone: string;
  title: string;
  detail?: string;
};

export function TimeEntryRow({ entry, range, zone, title, detail }: Props) {
  const { t } = useTranslation();
  const { formatDuration, formatTimeOfDay } = useFormatter();
  const isLargeText = useIsLargeText();
  const now = useClock((clock) => clock.now);
  const isRunning = entry.endedAt === null && range.end >= now;
  const startText = formatTimeOfDay(toLocalTime(range.start, zone));
  const endText = isRunning
    ? t('business.time.running')
    : formatTimeOfDay(toLocalTime(range.end, zone));
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(detail, formatRange(startText, endText))}
      isStacked={isLargeText}
      trailing={<Text size="label">{formatDuration(countWorkedMinutes(range))}</Text>}
      onPress={() => openScreen('TimeEntryEditor', { jobId: entry.jobId, id: entry.id })}
    />
  );
}

import type { CalendarEntry, TimeRange } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, getMarkColor, INSET, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { openEntry } from '@/stores/calendar/navigation';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { formatAssignee } from '@/stores/sharing/format';
import { usePalette } from '@/stores/theme';
import { Chip } from '../common/Chip';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

type Props = { entry: CalendarEntry; day: TimeRange };

export function EntryRow({ entry, day }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { uses24HourClock } = useLocale();
  const now = useClock((clock) => clock.now);
  const backgroundColor = getMarkColor(entry.color, usePalette());
  const coversDay = entry.start <= day.start && entry.end >= day.end;
  const assigneeText = useRecords(
    (records) => entry.assigneeId && formatAssignee(records, entry.assigneeId),
  );
  const hasEnded = entry.end <= now;

  function formatStart(): string {
    if (coversDay) return t('calendar.allDay');
    return formatTime(entry.start < day.start ? day.start : entry.start);
  }

  return (
    <Touchable onPress={() => openEntry(entry)} style={styles.row}>
      <Column gap={2} style={uses24HourClock ? styles.time : styles.wideTime}>
        <Text size="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {formatStart()}
        </Text>
        {!coversDay && entry.end > entry.start && entry.end <= day.end && (
          <Text size="caption" tone="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {formatTime(entry.end)}
          </Text>
        )}
      </Column>
      <View style={[styles.mark, hasEnded && styles.ended, { backgroundColor }]} />
      <Column gap={0} fills>
        <Text tone={hasEnded ? 'secondary' : 'text'}>{entry.title}</Text>
        <Text size="caption" tone="secondary" numberOfLines={2}>
          {joinDetails(assigneeText, entry.label, entry.locationName)}
        </Text>
      </Column>
      {!coversDay && entry.start <= now && !hasEnded && <Chip label={t('calendar.today.now')} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: INSET, paddingVertical: GAP },
  time: { minWidth: 50 },
  wideTime: { minWidth: 70 },
  mark: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  ended: { opacity: 0.45 },
});

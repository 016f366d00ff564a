import {
  clipToDay,
  getDateRange,
  getMinuteOfDay,
  isInRange,
  type TimeRange,
} from '@daycomb/core/calendar';
import { MINUTES_PER_DAY, type LocalDate } from '@daycomb/core/time';
import { StyleSheet, View } from 'react-native';
import { getMarkColor, RADIUS } from '@/constants/theme';
import { formatHour } from '@/stores/calendar/format';
import { useClock, useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { toPercentage } from './geometry';

const LABELLED_HOURS = [6, 12, 18];

export interface StripRange extends TimeRange {
  /** A stored mark colour. Without one, the range is a muted background mark. */
  color?: string;
}

type Props = { date: LocalDate; ranges: StripRange[] };

/** The 24 hours of `date` as a bar, with `ranges` on it and, today, a mark at the current time. */
export function DayStrip({ date, ranges }: Props) {
  const palette = usePalette();
  const { zone, uses24HourClock } = useLocale();
  const { now, today } = useClock();
  const day = getDateRange(date, date, zone);

  function renderRange(range: StripRange, index: number) {
    const { startMinute, endMinute } = clipToDay(range, day, zone);
    const style = {
      left: toPercentage(startMinute, MINUTES_PER_DAY),
      width: toPercentage(endMinute - startMinute, MINUTES_PER_DAY),
      backgroundColor: range.color ? getMarkColor(range.color, palette) : palette.outline,
    };
    return <View key={index} style={[styles.range, !range.color && styles.muted, style]} />;
  }

  const nowLeft = toPercentage(getMinuteOfDay(now, zone), MINUTES_PER_DAY);
  return (
    <View aria-hidden>
      <View style={[styles.track, { backgroundColor: palette.cell }]}>
        {ranges.filter((range) => isInRange(range, day)).map(renderRange)}
      </View>
      {date === today && (
        <View style={[styles.now, { left: nowLeft, backgroundColor: palette.text }]} />
      )}
      <Row gap={0} style={styles.labels}>
        {LABELLED_HOURS.map((hour) => (
          <Text key={hour} size="tiny" tone="secondary" align="center" fills>
            {formatHour(hour, uses24HourClock)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, marginVertical: 4, borderRadius: RADIUS, overflow: 'hidden' },
  range: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: 3 },
  muted: { opacity: 0.3 },
  now: { position: 'absolute', width: 2, height: 22, marginLeft: -1, borderRadius: 1 },
  labels: { marginHorizontal: '12.5%' },
});

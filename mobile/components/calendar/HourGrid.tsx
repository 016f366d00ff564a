import { getMinuteOfDay, type CalendarEntry } from '@daycomb/core/calendar';
import type { LocalDate } from '@daycomb/core/time';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { INSET } from '@/constants/theme';
import { formatHour } from '@/stores/calendar/format';
import { useClock, useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { DayColumn } from './DayColumn';
import { convertMinutesToPoints, HOUR_AXIS_WIDTH, HOUR_HEIGHT } from './geometry';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const FIRST_VISIBLE_HOUR = 7;

const HourLines = memo(function HourLines() {
  const { cell } = usePalette();
  const { uses24HourClock } = useLocale();
  return HOURS.map((hour) => (
    <View key={hour} aria-hidden style={[styles.hour, { borderColor: cell }]}>
      <Text size="tiny" tone="secondary" align="center" style={styles.hourLabel}>
        {formatHour(hour, uses24HourClock)}
      </Text>
    </View>
  ));
});

type Props = { dates: LocalDate[]; entries: CalendarEntry[] };

export function HourGrid({ dates, entries }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  /** Starts at the morning, or as near to it as keeps the current time in view. */
  function scrollToInitialHour({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasScrolled.current || layout.height === 0) return;
    hasScrolled.current = true;
    const nowY = convertMinutesToPoints(
      getMinuteOfDay(useClock.getState().now, useLocale.getState().zone),
    );
    const y = Math.max(FIRST_VISIBLE_HOUR * HOUR_HEIGHT, nowY + HOUR_HEIGHT - layout.height);
    scrollViewRef.current?.scrollTo({ y: Math.min(y, nowY), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onLayout={scrollToInitialHour}
      contentContainerStyle={styles.content}
    >
      <HourLines />
      <Row gap={0} align="stretch" style={styles.columns}>
        {dates.map((date, index) => (
          <DayColumn key={index} date={date} entries={entries} isWide={dates.length === 1} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: INSET },
  hour: { height: HOUR_HEIGHT, marginLeft: HOUR_AXIS_WIDTH, borderTopWidth: 1 },
  hourLabel: { width: HOUR_AXIS_WIDTH, marginLeft: -HOUR_AXIS_WIDTH, marginTop: -8 },
  columns: { position: 'absolute', top: INSET, bottom: 0, left: HOUR_AXIS_WIDTH, right: 0 },
});

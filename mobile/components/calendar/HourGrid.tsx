import { getMinuteOfDay, type CalendarEntry } from '@daycomb/core/calendar';
import type { LocalDate } from '@daycomb/core/time';
import { memo, use, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { INSET } from '@/constants/theme';
import { formatHour } from '@/stores/calendar/format';
import { useHourGridOffset } from '@/stores/calendar/page';
import { useClock, useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { UpdateGateContext } from '@/stores/updateGate';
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

/** The morning, or as near to it as keeps the current time in view. */
function getInitialOffset(viewportHeight: number): number {
  const nowY = convertMinutesToPoints(
    getMinuteOfDay(useClock.getState().now, useLocale.getState().zone),
  );
  const morningY = Math.max(FIRST_VISIBLE_HOUR * HOUR_HEIGHT, nowY + HOUR_HEIGHT - viewportHeight);
  return Math.min(morningY, nowY);
}

type Props = { dates: LocalDate[]; entries: CalendarEntry[] };

/** The grid on screen publishes its scroll offset, and those of the adjacent pages follow it. */
export function HourGrid({ dates, entries }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const gate = use(UpdateGateContext);

  useEffect(
    () =>
      useHourGridOffset.subscribe(({ y }) => {
        if (gate.isOffscreen && y !== null) scrollViewRef.current?.scrollTo({ y, animated: false });
      }),
    [gate],
  );

  function publishOffset(y: number) {
    if (!gate.isOffscreen) useHourGridOffset.setState({ y });
  }

  function scrollToInitialOffset({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasScrolled.current || layout.height === 0) return;
    hasScrolled.current = true;
    const y = useHourGridOffset.getState().y ?? getInitialOffset(layout.height);
    scrollViewRef.current?.scrollTo({ y, animated: false });
    publishOffset(y);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onLayout={scrollToInitialOffset}
      onScroll={({ nativeEvent }) => publishOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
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

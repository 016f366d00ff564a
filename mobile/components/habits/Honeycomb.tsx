import type { HabitDay } from '@daycomb/core/habits';
import type { LocalDate } from '@daycomb/core/time';
import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/stores/theme';
import { Touchable } from '../common/Touchable';
import { DayMarks } from './DayMarks';
import {
  CHART_HEIGHT,
  CHART_WIDTH,
  drawHexagon,
  findNearestDayIndex,
  getCellCenter,
  SELECTION_RADIUS,
} from './honeycombGeometry';

type Props = {
  label: string;
  days: HabitDay[];
  selectedDate?: LocalDate;
  /** `date` is undefined for a press without a position, such as a screen reader's. */
  onPress(date: LocalDate | undefined): unknown;
};

/** The 12-week chart. It is one target, and reports the day nearest to the finger. */
export function Honeycomb({ label, days, selectedDate, onPress }: Props) {
  const { text } = usePalette();
  const layoutWidth = useRef(CHART_WIDTH);
  const pressedDate = useRef<LocalDate>(undefined);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  function storePressedDate({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const scale = CHART_WIDTH / layoutWidth.current;
    const point = { x: locationX * scale, y: locationY * scale };
    pressedDate.current = days[findNearestDayIndex(point, days.length)]?.date;
  }

  return (
    <Touchable
      aria-label={label}
      onLayout={({ nativeEvent }) => (layoutWidth.current = nativeEvent.layout.width)}
      onPressIn={storePressedDate}
      onPress={() => onPress(pressedDate.current)}
      style={styles.target}
    >
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`} aria-hidden>
          <DayMarks days={days} />
          {selectedIndex >= 0 && (
            <Path
              d={drawHexagon(getCellCenter(selectedIndex), SELECTION_RADIUS)}
              fill="none"
              stroke={text}
              strokeWidth={1.4}
            />
          )}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, maxWidth: 420 },
  chart: { aspectRatio: CHART_WIDTH / CHART_HEIGHT, pointerEvents: 'none' },
});

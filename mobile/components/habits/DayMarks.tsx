import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/stores/theme';
import { CHART_MARGIN, drawMarks, type MarkedDay } from './honeycombGeometry';

const STROKE_WIDTH = 0.9;
const FAINT_OPACITY = 0.3;
const MARK_SIZE = 22;
const MARK_ORIGIN = CHART_MARGIN - MARK_SIZE / 2;
const MARK_VIEW_BOX = `${MARK_ORIGIN} ${MARK_ORIGIN} ${MARK_SIZE} ${MARK_SIZE}`;

/** Any number of days as at most three paths, for use inside an `Svg`. */
export function DayMarks({ days }: { days: MarkedDay[] }) {
  const { outline } = usePalette();
  const { filled, stroked, faint } = drawMarks(days);
  const stroke = { stroke: outline, strokeWidth: STROKE_WIDTH };
  return (
    <>
      {faint !== '' && <Path d={faint} fill="none" strokeOpacity={FAINT_OPACITY} {...stroke} />}
      {stroked !== '' && <Path d={stroked} fill="none" {...stroke} />}
      {filled !== '' && <Path d={filled} fill={outline} {...stroke} />}
    </>
  );
}

type Props = { day: MarkedDay; size?: number };

export function DayMark({ day, size = MARK_SIZE }: Props) {
  return (
    <Svg width={size} height={size} viewBox={MARK_VIEW_BOX} style={styles.mark} aria-hidden>
      <DayMarks days={[day]} />
    </Svg>
  );
}

const styles = StyleSheet.create({ mark: { flexShrink: 0 } });

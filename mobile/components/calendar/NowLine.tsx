import { getMinuteOfDay } from '@daycomb/core/calendar';
import type { LocalDate } from '@daycomb/core/time';
import { StyleSheet, View } from 'react-native';
import { useClock, useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { Row } from '../common/Layout';
import { Hexagon } from '../icons/Hexagon';
import { convertMinutesToPoints } from './geometry';

const MARK_SIZE = 10;

type Props = { date: LocalDate };

/** Renders nothing unless `date` is today. */
export function NowLine({ date }: Props) {
  const { outline } = usePalette();
  const { zone } = useLocale();
  const now = useClock((clock) => (clock.today === date ? clock.now : null));
  if (!now) return null;
  return (
    <Row
      gap={0}
      style={[styles.container, { top: convertMinutesToPoints(getMinuteOfDay(now, zone)) }]}
    >
      <Hexagon variant="solid" size={MARK_SIZE} />
      <View style={[styles.line, { backgroundColor: outline }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: -MARK_SIZE / 2,
    right: 0,
    marginTop: -MARK_SIZE / 2,
    pointerEvents: 'none',
  },
  line: { flex: 1, height: 2, marginLeft: -2 },
});

import type { TimesheetDay } from '@daycomb/core/business';
import { getWeekday } from '@daycomb/core/time';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/stores/format';
import { usePalette } from '@/stores/theme';

const CHART_HEIGHT = 72;
/** The height of the chart stands for at least this much time, so that a short day looks short. */
const MIN_SCALE_MINUTES = 8 * 60;

type Props = { days: TimesheetDay[] };

/** Hidden from screen readers, because the list below it has the same figures. */
export function WeekChart({ days }: Props) {
  const palette = usePalette();
  const { formatWeekday } = useFormatter();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minuteCount }) => minuteCount));
  return (
    <Row aria-hidden>
      {days.map(({ date, minuteCount }) => (
        <Column key={date} fills>
          <View style={[styles.track, { backgroundColor: palette.cell }]}>
            <View
              style={{
                height: (CHART_HEIGHT * minuteCount) / scaleMinutes,
                backgroundColor: palette.outline,
              }}
            />
          </View>
          <Text size="tiny" tone="secondary" align="center">
            {formatWeekday(getWeekday(date))}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    height: CHART_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});

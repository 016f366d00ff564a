import { toggleItem } from '@daycomb/core/collections';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Hexagon } from '../icons/Hexagon';
import { FieldError, type FieldProps } from './FieldRow';

/** Weekdays are numbered from 0, Sunday, and shown in the locale's order. */
export function WeekdaysRow({ label, value, onChange, error }: FieldProps<number[]>) {
  const { firstWeekday } = useLocale();
  const { formatWeekday } = useFormatter();
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);

  return (
    <Column>
      <Row role="group" aria-label={label} gap={0} style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Touchable
            key={weekday}
            isOutlined
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday).sort())}
            style={styles.weekday}
          >
            <Hexagon size={18} variant={value.includes(weekday) ? 'solid' : 'outline'} />
            <Text size="tiny">{formatWeekday(weekday)}</Text>
          </Touchable>
        ))}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The gaps shrink to nothing at 320 points, where seven 44-point targets only just fit.
  weekdays: { justifyContent: 'space-between' },
  weekday: { width: '13.2%', alignItems: 'center', gap: 3, paddingVertical: 8 },
});

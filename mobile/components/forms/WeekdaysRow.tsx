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
      <Row role="group" aria-label={label} wraps>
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
  weekday: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
});

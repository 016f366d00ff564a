import type { LocalDate } from '@daycomb/core/time';
import type { Day } from 'date-fns';
import { getWeek } from 'date-fns/getWeek';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, INSET } from '@/constants/theme';
import { selectDate } from '@/stores/calendar/page';
import { useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { getServices } from '@/stores/runtime';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

/** Weeks that start on Monday are numbered by ISO 8601; in others, week 1 holds 1 January. */
function getWeekNumber(date: LocalDate, firstWeekday: number): number {
  const firstWeekContainsDate = firstWeekday === 1 ? 4 : 1;
  return getWeek(parseISO(date), { weekStartsOn: firstWeekday as Day, firstWeekContainsDate });
}

type Props = { date: LocalDate; showsWeekNumber?: boolean };

/** The month's name, which opens a date picker. */
export function CalendarHeading({ date, showsWeekNumber }: Props) {
  const { t } = useTranslation();
  const { firstWeekday } = useLocale();
  const monthName = useFormatter().formatMonth(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DateTimePicker } = getServices();

  function confirmDate(pickedDate: LocalDate) {
    setIsPickerOpen(false);
    selectDate(pickedDate);
  }

  return (
    <Row wraps style={styles.heading}>
      <Touchable
        aria-label={joinDetails(monthName, t('calendar.goToDate'))}
        onPress={() => setIsPickerOpen(true)}
        style={styles.month}
      >
        <Text role="heading" size="title">
          {monthName}
        </Text>
        <Icon name="chevronDown" size={18} />
      </Touchable>
      {showsWeekNumber && (
        <Text size="caption" tone="secondary">
          {t('calendar.weekNumber', { number: getWeekNumber(date, firstWeekday) })}
        </Text>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={t('calendar.goToDate')}
          value={date}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingLeft: INSET, paddingRight: GAP },
  month: { flexDirection: 'row', alignItems: 'center', gap: GAP, flexShrink: 1 },
});

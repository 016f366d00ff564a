import { getDateRange } from '@daycomb/core/calendar';
import { addDays, getWeekday, getWeekStart, listDates, type LocalDate } from '@daycomb/core/time';
import { StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { useEntries } from '@/stores/calendar/entries';
import { openDayView, selectDate } from '@/stores/calendar/page';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { AllDayRow } from './AllDayRow';
import { CalendarHeading } from './CalendarHeading';
import { DateCell } from './DateCell';
import { DAYS_PER_WEEK, HOUR_AXIS_WIDTH } from './geometry';
import { HourGrid } from './HourGrid';

type Props = { date: LocalDate; isWeek: boolean };

/** The day and week views. */
export function TimelineView({ date, isWeek }: Props) {
  const { zone, firstWeekday } = useLocale();
  const { formatDate, formatWeekday } = useFormatter();
  const weekStart = getWeekStart(date, firstWeekday);
  const firstDate = isWeek ? weekStart : date;
  const dayCount = isWeek ? DAYS_PER_WEEK : 1;
  const entries = useEntries(getDateRange(firstDate, addDays(firstDate, dayCount - 1), zone));

  return (
    <Card style={styles.card}>
      <CalendarHeading date={date} showsWeekNumber />
      <Row gap={0} style={isWeek ? styles.weekDates : styles.dayDates}>
        {listDates(weekStart, DAYS_PER_WEEK).map((weekDate, index) => (
          <DateCell
            key={index}
            date={weekDate}
            label={formatDate(weekDate, 'full')}
            caption={formatWeekday(getWeekday(weekDate), 'narrow')}
            isSelected={!isWeek && weekDate === date}
            onPress={isWeek ? openDayView : selectDate}
          />
        ))}
      </Row>
      <AllDayRow firstDate={firstDate} dayCount={dayCount} entries={entries} />
      <HourGrid dates={listDates(firstDate, dayCount)} entries={entries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, padding: 0, paddingRight: GAP },
  weekDates: { marginLeft: HOUR_AXIS_WIDTH },
  dayDates: { marginLeft: GAP },
});

import { getDateRange } from '@daycomb/core/calendar';
import { addDays, getWeekStart, type LocalDate } from '@daycomb/core/time';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { useEntries } from '@/stores/calendar/entries';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Agenda } from './Agenda';
import { CalendarHeading } from './CalendarHeading';
import { DAYS_PER_WEEK } from './geometry';
import { MonthWeekRow } from './MonthWeekRow';

const MAX_WEEK_COUNT = 6;

type Props = { date: LocalDate };

/** The month of `date`, above that day's entries. */
export function MonthView({ date }: Props) {
  const { t } = useTranslation();
  const { zone, firstWeekday } = useLocale();
  const { formatDate, formatWeekday } = useFormatter();
  const month = date.slice(0, 7);
  const firstDate = getWeekStart(`${month}-01`, firstWeekday);
  const weekStarts = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    addDays(firstDate, index * DAYS_PER_WEEK),
  ).filter((weekStart) => weekStart.slice(0, 7) <= month);
  const lastDate = addDays(firstDate, weekStarts.length * DAYS_PER_WEEK - 1);
  const entries = useEntries(getDateRange(firstDate, lastDate, zone));

  // The pager recycles this view, which would keep the scroll offset of another month.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [month]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Card style={styles.month}>
        <CalendarHeading date={date} />
        <Column gap={0} style={styles.grid}>
          <Row gap={0} aria-hidden style={styles.weekdays}>
            {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
              <Text key={index} size="tiny" tone="secondary" align="center" fills>
                {formatWeekday(firstWeekday + index, 'narrow')}
              </Text>
            ))}
          </Row>
          {weekStarts.map((weekStart, index) => (
            <MonthWeekRow key={index} firstDate={weekStart} selectedDate={date} entries={entries} />
          ))}
        </Column>
      </Card>
      <Card grows title={formatDate(date, 'full')}>
        <Agenda date={date} entries={entries} emptyTitle={t('calendar.emptyDay')} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
  month: { gap: 2, padding: 0 },
  grid: { paddingHorizontal: GAP, paddingBottom: GAP },
  weekdays: { paddingVertical: 4 },
});

import { categoryKind, getDateRange } from '@daycomb/core/calendar';
import { toInstant, toLocalDate } from '@daycomb/core/time';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { EventFormValues } from '@/stores/calendar/eventForm';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { useRecord } from '@/stores/records';
import { Card } from '../common/Card';
import { EventDayStrip } from './EventDayStrip';

type Props = { form: UseFormReturn<EventFormValues>; entryKey?: string };

/** Shows where the edited event falls in its day. */
export function EventOverviewCard({ form, entryKey }: Props) {
  const { zone } = useLocale();
  const { formatDate } = useFormatter();
  const [start, end, allDay, timeZone, categoryId] = useWatch({
    control: form.control,
    name: ['start', 'end', 'allDay', 'timeZone', 'categoryId'],
  });
  const color = useRecord(categoryKind, categoryId)?.color;
  const range = allDay
    ? getDateRange(start.slice(0, 10), end.slice(0, 10), zone)
    : { start: toInstant(start, timeZone), end: toInstant(end, timeZone) };
  return (
    <Card grows title={formatDate(toLocalDate(range.start, zone), 'full')} style={styles.card}>
      <EventDayStrip range={{ ...range, color }} entryKey={entryKey} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'flex-end' } });

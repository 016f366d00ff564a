import { categoryKind, getDateRange } from '@daycomb/core/calendar';
import { toInstant, toLocalDate } from '@daycomb/core/time';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventFormValues } from '@/stores/calendar/eventForm';
import { useLocale } from '@/stores/clock';
import { formatDayCheck, NEW_ENTRY_KEY, useEventCheck } from '@/stores/day/dayCheck';
import { joinDetails, useFormatter } from '@/stores/format';
import { useRecord } from '@/stores/records';
import { Card } from '../common/Card';
import { ClashRows } from '../day/ClashRows';
import { EventDayStrip } from './EventDayStrip';

type Props = { form: UseFormReturn<EventFormValues>; entryKey?: string };

/** Shows where the edited event falls in its day, and what it clashes with. */
export function EventOverviewCard({ form, entryKey = NEW_ENTRY_KEY }: Props) {
  const { t } = useTranslation();
  const { zone } = useLocale();
  const { formatDate } = useFormatter();
  const [start, end, allDay, timeZone, categoryId, typedTitle, lat, lng, travelMode] = useWatch({
    control: form.control,
    name: ['start', 'end', 'allDay', 'timeZone', 'categoryId', 'title', 'lat', 'lng', 'travelMode'],
  });
  const color = useRecord(categoryKind, categoryId)?.color;
  const range = allDay
    ? getDateRange(start.slice(0, 10), end.slice(0, 10), zone)
    : { start: toInstant(start, timeZone), end: toInstant(end, timeZone) };
  const title = typedTitle.trim() || t('day.check.untitledEvent');
  const dayCheck = useEventCheck({ ...range, key: entryKey, title, lat, lng, travelMode }, allDay);
  const dateText = formatDate(toLocalDate(range.start, zone), 'full');
  return (
    <Card
      grows
      title={joinDetails(dateText, dayCheck && formatDayCheck(dayCheck))}
      style={styles.card}
    >
      <EventDayStrip range={{ ...range, color }} entryKey={entryKey} />
      {dayCheck && <ClashRows clashes={dayCheck.clashes} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'flex-end' } });

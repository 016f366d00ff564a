import type { CalendarEntry, OccurrenceFields } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import { toLocalTime } from '@daycomb/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEntryPeriod, formatReminder, formatZoneName } from '@/stores/calendar/format';
import { useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';
import { LinkedText } from '../sharing/LinkedText';
import { PlaceCard } from '../travel/PlaceCard';
import { ListRow } from '../ui/ListRow';
import { EventDayStrip } from './EventDayStrip';

type Props = {
  entry: CalendarEntry;
  occurrence: Pick<OccurrenceFields, 'timeZone' | 'notes'>;
  /** Rows between the place and the reminders. */
  children: ReactNode;
};

/** The body of the detail screen of an event or a hand-over. */
export function EntryDetails({ entry, occurrence: { timeZone, notes }, children }: Props) {
  const { t } = useTranslation();
  const { zone } = useLocale();
  const { formatTimeOfDay } = useFormatter();
  const timeInEventZone = toLocalTime(entry.start, timeZone);
  const reminderLabels = sortBy(entry.reminders, (minutes) => minutes).map((minutes) =>
    formatReminder(minutes, entry.allDay),
  );
  return (
    <>
      <Card grows={!notes}>
        <Text role="heading" size="display">
          {entry.title}
        </Text>
        <Text size="label">{formatEntryPeriod(entry)}</Text>
        {!entry.allDay && timeInEventZone !== toLocalTime(entry.start, zone) && (
          <Text size="caption" tone="secondary">
            {t('calendar.event.timeInZone', {
              time: formatTimeOfDay(timeInEventZone),
              zone: formatZoneName(timeZone),
            })}
          </Text>
        )}
        {!entry.allDay && <EventDayStrip range={entry} entryKey={entry.key} />}
      </Card>
      {notes !== null && (
        <Card grows title={t('calendar.fields.notes')}>
          <LinkedText text={notes} size="label" selectable />
        </Card>
      )}
      <PlaceCard place={entry} travelMode={entry.travelMode} />
      {children}
      <ListRow
        icon={reminderLabels.length > 0 ? 'bell' : 'bellOff'}
        title={reminderLabels.join(', ') || t('common.none')}
        subtitle={t('calendar.fields.reminders')}
      />
      <ListRow
        leading={<Hexagon variant="solid" size={24} color={entry.color} />}
        title={entry.label}
        subtitle={t('calendar.fields.category')}
      />
    </>
  );
}

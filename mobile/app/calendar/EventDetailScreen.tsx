import { createEventEntry, getLocalStart } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import { toLocalTime } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { EventDayStrip } from '@/components/calendar/EventDayStrip';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Hexagon } from '@/components/icons/Hexagon';
import { PlaceCard } from '@/components/travel/PlaceCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import {
  confirmEventDeletion,
  findSelectedEvent,
  getEventFields,
  type SelectedEvent,
} from '@/stores/calendar/eventActions';
import {
  formatEntryPeriod,
  formatReminder,
  formatRule,
  formatZoneName,
} from '@/stores/calendar/format';
import { useLocale } from '@/stores/clock';
import { showMenu } from '@/stores/dialog';
import { useFormatter } from '@/stores/format';
import { goBack, openScreen, replaceScreen, type ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

function EventDetail({ selected }: { selected: SelectedEvent }) {
  const { event, occurrence } = selected;
  const { t } = useTranslation();
  const { zone } = useLocale();
  const { formatTimeOfDay } = useFormatter();
  const entry = useRecords((records) => createEventEntry(records, event, occurrence, zone));
  const timeInEventZone = toLocalTime(entry.start, occurrence.timeZone);
  const reminderLabels = sortBy(entry.reminders, (minutes) => minutes).map((minutes) =>
    formatReminder(minutes, entry.allDay),
  );

  async function deleteEvent() {
    if (await confirmEventDeletion(selected)) goBack();
  }

  function showActions() {
    return showMenu(entry.title, [
      {
        icon: 'copy',
        label: t('calendar.event.duplicate'),
        onPress: () => replaceScreen('NewEvent', { fields: getEventFields(selected) }),
      },
      {
        icon: 'trash',
        label: t('calendar.event.delete'),
        isDestructive: true,
        onPress: deleteEvent,
      },
    ]);
  }

  const footer = (
    <BottomBar>
      <Button
        fills
        variant="primary"
        label={t('common.edit')}
        onPress={() =>
          openScreen('EditEvent', { id: event.id, occurrence: occurrence.originalStart })
        }
      />
      <IconButton icon="more" label={t('common.more')} onPress={showActions} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <Card grows={!occurrence.notes}>
        <Text role="heading" size="display">
          {entry.title}
        </Text>
        <Text size="label">{formatEntryPeriod(entry)}</Text>
        {!entry.allDay && timeInEventZone !== toLocalTime(entry.start, zone) && (
          <Text size="caption" tone="secondary">
            {t('calendar.event.timeInZone', {
              time: formatTimeOfDay(timeInEventZone),
              zone: formatZoneName(occurrence.timeZone),
            })}
          </Text>
        )}
        {!entry.allDay && <EventDayStrip range={entry} entryKey={entry.key} />}
      </Card>
      {occurrence.notes !== null && (
        <Card grows title={t('calendar.fields.notes')}>
          <Text size="label" selectable>
            {occurrence.notes}
          </Text>
        </Card>
      )}
      <PlaceCard place={entry} travelMode={entry.travelMode} />
      {event.rrule !== null && (
        <ListRow
          icon="repeat"
          title={formatRule(event.rrule, getLocalStart(event).slice(0, 10))}
          subtitle={t('calendar.fields.repeats')}
        />
      )}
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
    </Screen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const selected = useRecords((records) => findSelectedEvent(records, route.params));
  return selected ? <EventDetail selected={selected} /> : <MissingRecordScreen />;
}

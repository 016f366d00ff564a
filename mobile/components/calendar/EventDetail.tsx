import {
  canEditEvent,
  createEventEntry,
  findHandover,
  getLocalStart,
  sharedCalendarKind,
} from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { findSelectedEvent, type SelectedEvent } from '@/stores/calendar/eventActions';
import { showEventMenu } from '@/stores/calendar/eventMenu';
import { formatRule } from '@/stores/calendar/format';
import type { EventTarget } from '@/stores/calendar/navigation';
import { useLocale } from '@/stores/clock';
import { openScreen } from '@/stores/navigation';
import { useRecord, useRecords, useUser } from '@/stores/records';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { AttendeesCard } from '../sharing/AttendeesCard';
import { HandoverRow } from '../sharing/HandoverRow';
import { BottomBar } from '../ui/BottomBar';
import { ListRow } from '../ui/ListRow';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { Screen } from '../ui/Screen';
import { getSession } from '@/stores/session';
import { SourceLinkRow } from '../capture/SourceLinkRow';
import { EntryDetails } from './EntryDetails';

function EventBar({ selected }: { selected: SelectedEvent }) {
  const { event, occurrence } = selected;
  const { t } = useTranslation();
  const userId = useUser().id;
  const canEdit = useRecords((records) => canEditEvent(records, event, userId));

  function openEditor() {
    if (canEdit) openScreen('EditEvent', { id: event.id, occurrence: occurrence.originalStart });
    else openScreen('Preference', { targetId: event.id, calendarId: event.calendarId });
  }
  return (
    <BottomBar>
      <Button
        fills
        variant="primary"
        label={t(canEdit ? 'common.edit' : 'sharing.preference.title')}
        onPress={openEditor}
      />
      <IconButton icon="more" label={t('common.more')} onPress={() => showEventMenu(selected)} />
    </BottomBar>
  );
}

function SelectedEventDetail({ selected }: { selected: SelectedEvent }) {
  const { event, occurrence } = selected;
  const { t } = useTranslation();
  const { zone } = useLocale();
  const entry = useRecords((records) => createEventEntry(records, event, occurrence, zone));
  const handover = useRecords((records) => findHandover(records, event, occurrence));
  const calendar = useRecord(sharedCalendarKind, event.calendarId);
  return (
    <Screen footer={<EventBar selected={selected} />}>
      <EntryDetails entry={entry} occurrence={occurrence}>
        {handover && <HandoverRow handover={handover} />}
        <AttendeesCard event={event} />
        {event.ownerId === getSession().userId && <SourceLinkRow sourceLink={event.sourceLink} />}
        {calendar && (
          <ListRow
            icon="calendar"
            title={calendar.name}
            subtitle={t('sharing.types.calendar')}
            onPress={() => openScreen('SharedCalendar', { id: calendar.id })}
          />
        )}
        {event.rrule !== null && (
          <ListRow
            icon="repeat"
            title={formatRule(event.rrule, getLocalStart(event).slice(0, 10))}
            subtitle={t('calendar.fields.repeats')}
          />
        )}
      </EntryDetails>
    </Screen>
  );
}

type Props = { target: EventTarget };

export function EventDetail({ target }: Props) {
  const selected = useRecords((records) => findSelectedEvent(records, target));
  return selected ? <SelectedEventDetail selected={selected} /> : <MissingRecordScreen />;
}

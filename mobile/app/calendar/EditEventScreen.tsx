import { getOccurrenceLink } from '@daycomb/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventForm } from '@/components/calendar/EventForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import {
  confirmEventDeletion,
  findSelectedEvent,
  getEventFields,
  saveEventEdits,
  type SelectedEvent,
} from '@/stores/calendar/eventActions';
import {
  convertToFormValues,
  getEditedFields,
  type EventFormValues,
} from '@/stores/calendar/eventForm';
import { closeScreens, goBack, type ScreenProps } from '@/stores/navigation';
import { getRecords, useUser } from '@/stores/records';
import { listInvitees, saveInvitees } from '@/stores/sharing/participants';

/** The detail screen below the editor shows an occurrence that may no longer exist. */
function closeEditorAndDetail() {
  closeScreens(2);
}

function EventEditor({ selected }: { selected: SelectedEvent }) {
  const { t } = useTranslation();
  const [initialValues] = useState(() =>
    convertToFormValues(getEventFields(selected), listInvitees(getRecords(), selected.event.id)),
  );
  const isOwnEvent = useUser().id === selected.event.ownerId;

  async function saveEvent(values: EventFormValues) {
    const saved = await saveEventEdits(selected, getEditedFields(initialValues, values));
    if (!saved) return;
    saveInvitees(saved.eventId, initialValues.invitees, values.invitees);
    if (saved.scope === 'this') goBack();
    else closeEditorAndDetail();
  }

  async function deleteEvent() {
    if (await confirmEventDeletion(selected)) closeEditorAndDetail();
  }

  return (
    <EventForm
      title={t('calendar.event.edit')}
      initialValues={initialValues}
      isOwnEvent={isOwnEvent}
      entryKey={getOccurrenceLink(selected.event, selected.occurrence)}
      actions={[{ label: t('calendar.event.delete'), isDestructive: true, onPress: deleteEvent }]}
      onSave={saveEvent}
    />
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  // Read once, so that a change from another device does not discard what is being typed.
  const [selected] = useState(() => findSelectedEvent(getRecords(), route.params));
  return selected ? <EventEditor selected={selected} /> : <MissingRecordScreen />;
}

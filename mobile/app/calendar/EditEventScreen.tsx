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
import { getRecords } from '@/stores/records';

/** The detail screen below the editor shows an occurrence that may no longer exist. */
function closeEditorAndDetail() {
  closeScreens(2);
}

function EventEditor({ selected }: { selected: SelectedEvent }) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => convertToFormValues(getEventFields(selected)));

  async function saveEvent(values: EventFormValues) {
    const scope = await saveEventEdits(selected, getEditedFields(initialValues, values));
    if (scope === 'this') goBack();
    else if (scope) closeEditorAndDetail();
  }

  async function deleteEvent() {
    if (await confirmEventDeletion(selected)) closeEditorAndDetail();
  }

  return (
    <EventForm
      title={t('calendar.event.edit')}
      initialValues={initialValues}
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

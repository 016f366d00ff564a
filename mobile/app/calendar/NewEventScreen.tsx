import { createEvent } from '@daycomb/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventForm } from '@/components/calendar/EventForm';
import {
  convertToEventFields,
  createNewEventValues,
  type EventFormValues,
} from '@/stores/calendar/eventForm';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand } from '@/stores/records';
import { createId } from '@/stores/runtime';
import { saveInvitees } from '@/stores/sharing/participants';

function saveNewEvent(values: EventFormValues, sourceLink?: string) {
  const id = createId();
  runCommand(createEvent, { id, sourceLink, ...convertToEventFields(values) });
  saveInvitees(id, [], values.invitees);
  goBack();
}

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => createNewEventValues(route.params));
  return (
    <EventForm
      isOwnEvent
      title={t('calendar.event.new')}
      initialValues={initialValues}
      onSave={(values) => saveNewEvent(values, route.params?.sourceLink)}
    />
  );
}

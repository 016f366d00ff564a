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

function saveNewEvent(values: EventFormValues) {
  runCommand(createEvent, { id: createId(), ...convertToEventFields(values) });
  goBack();
}

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => createNewEventValues(route.params));
  return (
    <EventForm
      title={t('calendar.event.new')}
      initialValues={initialValues}
      onSave={saveNewEvent}
    />
  );
}

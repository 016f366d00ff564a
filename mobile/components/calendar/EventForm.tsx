import type { ComponentProps } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventFormValues } from '@/stores/calendar/eventForm';
import { Field } from '../forms/Field';
import { FormScreen } from '../forms/FormScreen';
import { TextRow } from '../forms/TextRow';
import { CalendarRow } from '../sharing/CalendarRow';
import { InviteesRow } from '../sharing/InviteesRow';
import { CategoryRow } from './CategoryRow';
import { EventOverviewCard } from './EventOverviewCard';
import { EventPlaceRows } from './EventPlaceRows';
import { EventTimingRows } from './EventTimingRows';
import { RemindersRow } from './RemindersRow';

type Props = Pick<
  ComponentProps<typeof FormScreen<EventFormValues>>,
  'title' | 'onSave' | 'actions'
> & {
  initialValues: EventFormValues;
  /** The key of the edited entry. A new event has none. */
  entryKey?: string;
  /** Only its owner can move an event to another calendar. */
  isOwnEvent: boolean;
};

export function EventForm({ initialValues, entryKey, isOwnEvent, ...screenProps }: Props) {
  const { t } = useTranslation();
  const form = useForm<EventFormValues>({ defaultValues: initialValues });
  const isAllDay = useWatch({ control: form.control, name: 'allDay' });

  return (
    <FormScreen form={form} {...screenProps}>
      <EventOverviewCard form={form} entryKey={entryKey} />
      <Field
        form={form}
        name="title"
        render={(field) => (
          <TextRow
            {...field}
            label={t('calendar.fields.title')}
            autoFocus={!initialValues.title}
            enterKeyHint="done"
          />
        )}
      />
      <EventTimingRows form={form} />
      <Field form={form} name="categoryId" render={(field) => <CategoryRow {...field} />} />
      <EventPlaceRows form={form} />
      <Field
        form={form}
        name="reminders"
        render={(field) => <RemindersRow {...field} isAllDay={isAllDay} />}
      />
      {isOwnEvent && (
        <Field form={form} name="calendarId" render={(field) => <CalendarRow {...field} />} />
      )}
      <Field form={form} name="invitees" render={(field) => <InviteesRow {...field} />} />
      <Field
        form={form}
        name="notes"
        render={(field) => <TextRow {...field} label={t('calendar.fields.notes')} multiline />}
      />
    </FormScreen>
  );
}

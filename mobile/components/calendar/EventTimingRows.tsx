import { alignDateToRule } from '@daycomb/core/recurrence';
import type { LocalDateTime } from '@daycomb/core/time';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moveFormStart, type EventFormValues } from '@/stores/calendar/eventForm';
import { getUser } from '@/stores/records';
import { DateAndTimeRow } from '../forms/DateAndTimeRow';
import { DateOrTimeRow } from '../forms/DateOrTimeRow';
import { Field } from '../forms/Field';
import type { FieldProps } from '../forms/FieldRow';
import { ToggleRow } from '../forms/ToggleRow';
import { RepeatRow } from './RepeatRow';
import { setFormValues } from './setFormValues';
import { TimeZoneRow } from './TimeZoneRow';

function TimeRow({ isAllDay, ...field }: FieldProps<LocalDateTime> & { isAllDay: boolean }) {
  if (!isAllDay) return <DateAndTimeRow {...field} />;
  return (
    <DateOrTimeRow
      {...field}
      mode="date"
      value={field.value.slice(0, 10)}
      onChange={(date) => field.onChange(date + field.value.slice(10))}
    />
  );
}

type Props = { form: UseFormReturn<EventFormValues> };

/** The rows that say when an event happens. They depend on one another. */
export function EventTimingRows({ form }: Props) {
  const { t } = useTranslation();
  const [start, allDay] = useWatch({ control: form.control, name: ['start', 'allDay'] });

  function setStart(newStart: LocalDateTime) {
    setFormValues(form, moveFormStart(form.getValues(), newStart));
    form.clearErrors('end');
  }

  function setRule(rrule: string | null) {
    if (rrule === form.getValues('rrule')) return;
    if (rrule) setStart(alignDateToRule(rrule, start.slice(0, 10)) + start.slice(10));
    setFormValues(form, { rrule, isRuleEdited: true });
  }

  /** The default reminder would fire at an odd time such as 08:50, so all day swaps it for 09:00. */
  function setAllDay(isAllDay: boolean) {
    setFormValues(form, { allDay: isAllDay });
    const { defaultReminder } = getUser();
    if (defaultReminder === null) return;
    const [previousDefault, newDefault] = isAllDay ? [defaultReminder, 0] : [0, defaultReminder];
    if (form.getValues('reminders').join() === String(previousDefault)) {
      setFormValues(form, { reminders: [newDefault] });
    }
  }

  return (
    <>
      <ToggleRow label={t('calendar.allDay')} value={allDay} onChange={setAllDay} />
      <Field
        form={form}
        name="start"
        render={(field) => (
          <TimeRow
            {...field}
            label={t('calendar.fields.starts')}
            isAllDay={allDay}
            onChange={setStart}
          />
        )}
      />
      <Field
        form={form}
        name="end"
        render={(field) => (
          <TimeRow {...field} label={t('calendar.fields.ends')} isAllDay={allDay} />
        )}
      />
      {!allDay && (
        <Field form={form} name="timeZone" render={(field) => <TimeZoneRow {...field} />} />
      )}
      <Field
        form={form}
        name="rrule"
        render={(field) => (
          <RepeatRow {...field} startDate={start.slice(0, 10)} onChange={setRule} />
        )}
      />
    </>
  );
}

import { useWatch, type UseFormReturn } from 'react-hook-form';
import { RemindersRow } from '@/components/calendar/RemindersRow';
import { Field } from '@/components/forms/Field';
import { TravelRows } from '@/components/travel/TravelRows';
import type { JobFormValues } from '@/stores/business/jobForm';

type Props = { form: UseFormReturn<JobFormValues> };

/** The reminders and travel alerts of the assignees. Renders nothing for a job without a date. */
export function JobAlertRows({ form }: Props) {
  const [scheduledAt, travelAlert, travelMode, lat] = useWatch({
    control: form.control,
    name: ['scheduledAt', 'travelAlert', 'travelMode', 'lat'],
  });
  if (scheduledAt === null) return null;
  return (
    <>
      <Field form={form} name="reminders" render={(field) => <RemindersRow {...field} />} />
      <TravelRows
        value={{ travelAlert, travelMode, lat }}
        onChange={(choices) => {
          form.setValue('travelAlert', choices.travelAlert, { shouldDirty: true });
          form.setValue('travelMode', choices.travelMode, { shouldDirty: true });
        }}
      />
    </>
  );
}

import type { UseFormReturn } from 'react-hook-form';
import type { EventFormValues } from '@/stores/calendar/eventForm';

/** Sets several fields as a user's edit, so that leaving without saving asks first. */
export function setFormValues(
  form: UseFormReturn<EventFormValues>,
  values: Partial<EventFormValues>,
): void {
  for (const name of Object.keys(values) as (keyof EventFormValues)[]) {
    form.setValue(name, values[name], { shouldDirty: true });
  }
}

import { MAX_REMINDER_COUNT } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import { useTranslation } from 'react-i18next';
import { formatReminder } from '@/stores/calendar/format';
import { showNotice } from '@/stores/feedback';
import type { FieldProps } from '../forms/FieldRow';
import { MultiSelectRow } from '../forms/MultiSelectRow';

const TIMED_PRESETS = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080, 40_320];
const ALL_DAY_PRESETS = [0, 120, 900, 1440, 2880, 10_080, 20_160, 40_320];

/** The presets, and any selected value that an import or another client chose. */
export function listReminderOptions(selectedValues: number[], isAllDay = false) {
  const values = new Set([...(isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS), ...selectedValues]);
  return sortBy([...values], (value) => value).map((value) => ({
    value,
    label: formatReminder(value, isAllDay),
  }));
}

type Props = Omit<FieldProps<number[]>, 'label'> & { isAllDay?: boolean };

/** Edits a list of minutes before the start. */
export function RemindersRow({ isAllDay, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const hint = t('calendar.reminders.limit', { limit: MAX_REMINDER_COUNT });
  return (
    <MultiSelectRow
      {...field}
      label={t('calendar.fields.reminders')}
      hint={hint}
      options={listReminderOptions(field.value, isAllDay)}
      onChange={(values) =>
        values.length > MAX_REMINDER_COUNT ? showNotice({ message: hint }) : onChange(values)
      }
    />
  );
}

import { moveRule } from '@daycomb/core/recurrence';
import { addDays, type LocalDate } from '@daycomb/core/time';
import { getRepeatAnchorDate, type TodoFields } from '@daycomb/core/todos';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { RepeatRow } from '../calendar/RepeatRow';
import { DateOrTimeRow } from '../forms/DateOrTimeRow';
import { ChoiceButtons } from '../lists/ChoiceButtons';
import { ReminderTimeRow } from '../lists/ReminderTimeRow';

const DUE_DATE_PRESETS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'nextWeek', dayOffset: 7 },
] as const;

type Props = { form: UseFormReturn<TodoFields> };

/** The due date, and the reminder and repeat that depend on it. */
export function TodoScheduleFields({ form: { control } }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const { field: dueDate, fieldState } = useController({ control, name: 'dueDate' });
  const { field: reminderTime } = useController({ control, name: 'reminderTime' });
  const { field: rrule } = useController({ control, name: 'rrule' });
  const anchorDate = getRepeatAnchorDate(rrule.value, dueDate.value ?? today);

  function changeDueDate(date: LocalDate) {
    if (date === dueDate.value) return;
    dueDate.onChange(date);
    if (rrule.value) rrule.onChange(moveRule(rrule.value, anchorDate, date));
  }

  function clearDueDate() {
    for (const field of [dueDate, reminderTime, rrule]) field.onChange(null);
  }

  function changeDependentField(field: typeof reminderTime | typeof rrule, value: string | null) {
    field.onChange(value);
    if (value && !dueDate.value) dueDate.onChange(today);
  }

  return (
    <>
      <DateOrTimeRow
        mode="date"
        label={t('lists.todos.dueDate')}
        value={dueDate.value}
        error={fieldState.error?.message}
        onChange={changeDueDate}
        onClear={clearDueDate}
      />
      <ChoiceButtons
        label={t('lists.todos.dueDate')}
        choices={DUE_DATE_PRESETS.map(({ name, dayOffset }) => ({
          label: t(`lists.dates.${name}`),
          isSelected: dueDate.value === addDays(today, dayOffset),
          onPress: () => changeDueDate(addDays(today, dayOffset)),
        }))}
      />
      <ReminderTimeRow
        value={reminderTime.value}
        onChange={(time) => changeDependentField(reminderTime, time)}
      />
      <RepeatRow
        startDate={anchorDate}
        value={rrule.value}
        onChange={(rule) => changeDependentField(rrule, rule)}
      />
    </>
  );
}

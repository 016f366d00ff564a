import { createInputError } from '@daycomb/core/errors';
import { listHabits, skipHabitDays, type SkippedRange } from '@daycomb/core/habits';
import { addDays, type LocalDate } from '@daycomb/core/time';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateOrTimeRow } from '@/components/forms/DateOrTimeRow';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { MultiSelectRow } from '@/components/forms/MultiSelectRow';
import { HolidayChoices } from '@/components/habits/HolidayChoices';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { useClock } from '@/stores/clock';
import { showNotice } from '@/stores/feedback';
import { formatSkippedRange } from '@/stores/habits/format';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecords } from '@/stores/records';

const DATE_FIELD_NAMES = ['firstDate', 'lastDate'] as const;

type BreakValues = SkippedRange & { habitIds: string[] };

/** Skips a range of days for the route's habit, or for every habit. */
export function HabitBreakScreen({ route: { params } }: ScreenProps<'HabitBreak'>) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const activeHabits = useRecords(listHabits);
  const readOnlyIds = useReadOnlyIds('habits', activeHabits);
  const habits = activeHabits.filter(({ id }) => !readOnlyIds.has(id));
  const form = useForm<BreakValues>({
    defaultValues: {
      habitIds: params ? [params.habitId] : habits.map(({ id }) => id),
      firstDate: today,
      lastDate: addDays(today, 6),
    },
  });
  const [firstDate, lastDate] = useWatch({ control: form.control, name: DATE_FIELD_NAMES });

  function selectSingleDay(date: LocalDate) {
    for (const name of DATE_FIELD_NAMES) form.setValue(name, date, { shouldDirty: true });
  }

  function saveBreak({ habitIds, ...range }: BreakValues) {
    const chosenHabits = habits.filter(({ id }) => habitIds.includes(id));
    if (chosenHabits.length === 0) {
      throw createInputError({ habitIds: t('lists.habits.break.noHabits') });
    }
    for (const { id } of chosenHabits) runCommand(skipHabitDays, { habitId: id, ...range });
    goBack();
    showNotice({ message: t('lists.habits.break.saved', { range: formatSkippedRange(range) }) });
  }

  const title = t('lists.habits.break.title');
  const options = habits.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormScreen form={form} title={title} onSave={saveBreak}>
      <HeaderCard grows title={title} subtitle={t('lists.habits.break.hint')} />
      <Field
        form={form}
        name="habitIds"
        render={(field) => (
          <MultiSelectRow label={t('lists.segments.habits')} options={options} {...field} />
        )}
      />
      {DATE_FIELD_NAMES.map((name) => (
        <Field
          key={name}
          form={form}
          name={name}
          render={(field) => (
            <DateOrTimeRow mode="date" label={t(`lists.habits.break.${name}`)} {...field} />
          )}
        />
      ))}
      <HolidayChoices firstDate={firstDate} lastDate={lastDate} onSelect={selectSingleDay} />
    </FormScreen>
  );
}

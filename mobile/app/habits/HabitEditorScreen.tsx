import {
  createHabit,
  EVERY_WEEKDAY,
  habitKind,
  MAX_TARGET_PER_DAY,
  updateHabit,
  type Habit,
  type HabitFields,
} from '@daycomb/core/habits';
import { getChangedFields } from '@daycomb/core/records';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { StepperRow } from '@/components/forms/StepperRow';
import { TextRow } from '@/components/forms/TextRow';
import { WeekdaysRow } from '@/components/forms/WeekdaysRow';
import { ChoiceButtons } from '@/components/lists/ChoiceButtons';
import { ReminderTimeRow } from '@/components/lists/ReminderTimeRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useClock } from '@/stores/clock';
import { SCHEDULE_PRESETS } from '@/stores/habits/format';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';

function getInitialValues(habit: Partial<Habit> = {}): HabitFields {
  const { name = '', weekdays = EVERY_WEEKDAY, targetPerDay = 1, reminderTime = null } = habit;
  return { name, weekdays, targetPerDay, reminderTime };
}

export function HabitEditorScreen({ route: { params } }: ScreenProps<'HabitEditor'>) {
  const { t } = useTranslation();
  const habit = useRecord(habitKind, params?.id);
  const [initialValues] = useState(() => getInitialValues(habit));
  const form = useForm({ defaultValues: initialValues });
  if (params && !habit) return <MissingRecordScreen />;

  function saveHabit(values: HabitFields) {
    const { today } = useClock.getState();
    if (habit) {
      const changedFields = getChangedFields(initialValues, values);
      runCommand(updateHabit, { id: habit.id, ...changedFields, effectiveDate: today });
    } else {
      runCommand(createHabit, { id: createId(), ...values, startDate: today });
    }
    goBack();
  }

  const title = t(habit ? 'lists.habits.edit' : 'lists.habits.new');
  return (
    <FormScreen form={form} title={title} onSave={saveHabit}>
      <HeaderCard
        grows
        title={habit?.name ?? title}
        subtitle={t(habit ? 'lists.habits.editHint' : 'lists.habits.newHint')}
      />
      <Field
        form={form}
        name="name"
        render={(field) => <TextRow label={t('lists.name')} autoFocus={!habit} {...field} />}
      />
      <Field
        form={form}
        name="weekdays"
        render={(field) => (
          <>
            <ChoiceButtons
              label={t('lists.habits.days')}
              choices={SCHEDULE_PRESETS.map(({ name, weekdays }) => ({
                label: t(`lists.habits.${name}`),
                isSelected: weekdays.join() === field.value.join(),
                onPress: () => field.onChange([...weekdays]),
              }))}
            />
            <WeekdaysRow label={t('lists.habits.days')} {...field} />
          </>
        )}
      />
      <Field
        form={form}
        name="targetPerDay"
        render={(field) => (
          <StepperRow
            label={t('lists.habits.target')}
            min={1}
            max={MAX_TARGET_PER_DAY}
            {...field}
          />
        )}
      />
      <Field form={form} name="reminderTime" render={(field) => <ReminderTimeRow {...field} />} />
    </FormScreen>
  );
}

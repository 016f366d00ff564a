import {
  countdownKind,
  createCountdown,
  deleteCountdown,
  getDaysRemaining,
  updateCountdown,
  type Countdown,
  type CountdownTargetInput,
} from '@daycomb/core/countdowns';
import { getChangedFields } from '@daycomb/core/records';
import {
  addDays,
  combineDateAndTime,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '@daycomb/core/time';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmojiRow } from '@/components/countdowns/EmojiRow';
import { DateOrTimeRow } from '@/components/forms/DateOrTimeRow';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { ReadOnlyRow } from '@/components/lists/ReadOnlyRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useClock, useLocale } from '@/stores/clock';
import { useCountdowns } from '@/stores/countdowns/countdowns';
import { confirmDeletion } from '@/stores/dialog';
import { showNotice } from '@/stores/feedback';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';

type CountdownValues = { title: string; emoji: string; date: LocalDate; time: string | null };

function getInitialValues(countdown: Countdown | undefined, zone: string): CountdownValues {
  if (!countdown) {
    return { title: '', emoji: '', date: addDays(useClock.getState().today, 7), time: null };
  }
  const { title, emoji, targetAt, targetDate } = countdown;
  return {
    title,
    emoji: emoji ?? '',
    date: targetDate ?? toLocalDate(targetAt, zone),
    time: targetDate ? null : toLocalTime(targetAt, zone),
  };
}

function getTargetInput({ date, time }: CountdownValues, zone: string): CountdownTargetInput {
  return time
    ? { targetAt: combineDateAndTime(date, time, zone) }
    : { targetDate: date, timeZone: zone };
}

function toggleArchivedAndLeave({ id, archived }: Countdown): void {
  runCommand(updateCountdown, { id, archived: !archived });
  goBack();
}

type Props = { countdown?: Countdown };

function CountdownForm({ countdown }: Props) {
  const { t } = useTranslation();
  const { zone } = useLocale();
  const now = useClock((clock) => clock.now);
  const readOnlyIds = useReadOnlyIds('countdowns', useCountdowns().active);
  const [initialValues] = useState(() => getInitialValues(countdown, zone));
  const form = useForm({ defaultValues: initialValues });
  const [date, time] = useWatch({ control: form.control, name: ['date', 'time'] });
  const targetAt = combineDateAndTime(date, time ?? '00:00', zone);
  const daysRemaining = getDaysRemaining({ targetAt }, now);

  function saveCountdown(values: CountdownValues) {
    const text = { title: values.title, emoji: values.emoji };
    const target = getTargetInput(values, zone);
    if (countdown) {
      const isTargetChanged = date !== initialValues.date || time !== initialValues.time;
      runCommand(updateCountdown, {
        id: countdown.id,
        ...getChangedFields(initialValues, text),
        ...(isTargetChanged && { ...target, archived: false }),
      });
    } else {
      runCommand(createCountdown, { id: createId(), ...text, ...target });
    }
    goBack();
    if (daysRemaining <= 0)
      showNotice({ message: t('lists.archivedNotice', { name: text.title }) });
  }

  async function deleteAndLeave({ id, title }: Countdown): Promise<void> {
    if (!(await confirmDeletion(t('lists.deleteQuestion', { name: title })))) return;
    runCommand(deleteCountdown, { id });
    goBack();
  }

  function listActions(savedCountdown: Countdown) {
    const archiveAction = {
      label: t(savedCountdown.archived ? 'lists.restore' : 'lists.archive'),
      onPress: () => toggleArchivedAndLeave(savedCountdown),
    };
    const deleteAction = {
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteAndLeave(savedCountdown),
    };
    // Archiving leaves the screen without saving, so it is offered only while nothing is edited.
    const canToggleArchived = savedCountdown.targetAt > now && !form.formState.isDirty;
    return canToggleArchived ? [archiveAction, deleteAction] : [deleteAction];
  }

  return (
    <FormScreen
      form={form}
      title={t(countdown ? 'lists.countdowns.edit' : 'lists.countdowns.new')}
      onSave={saveCountdown}
      actions={countdown && listActions(countdown)}
    >
      <HeaderCard
        grows
        title={
          daysRemaining > 0
            ? t('lists.countdowns.remaining', { count: daysRemaining })
            : t('lists.countdowns.passed')
        }
        subtitle={t('lists.countdowns.editHint')}
      />
      {countdown && readOnlyIds.has(countdown.id) && <ReadOnlyRow />}
      <Field
        form={form}
        name="title"
        render={(field) => <TextRow label={t('lists.title')} autoFocus={!countdown} {...field} />}
      />
      <Field form={form} name="emoji" render={(field) => <EmojiRow {...field} />} />
      <Field
        form={form}
        name="date"
        render={(field) => (
          <DateOrTimeRow mode="date" label={t('lists.countdowns.date')} {...field} />
        )}
      />
      <Field
        form={form}
        name="time"
        render={(field) => (
          <DateOrTimeRow
            mode="time"
            label={t('lists.countdowns.time')}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      />
    </FormScreen>
  );
}

export function CountdownEditorScreen({ route: { params } }: ScreenProps<'CountdownEditor'>) {
  const countdown = useRecord(countdownKind, params?.id);
  if (params && !countdown) return <MissingRecordScreen />;
  return <CountdownForm countdown={countdown} />;
}

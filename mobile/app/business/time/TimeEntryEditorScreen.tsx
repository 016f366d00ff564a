import {
  countWorkedMinutes,
  createTimeEntry,
  deleteTimeEntry,
  JOB_COLOR,
  jobKind,
  timeEntryKind,
  updateTimeEntry,
  type TimeEntry,
} from '@daycomb/core/business';
import { getChangedFields } from '@daycomb/core/records';
import { addMinutes, toLocalDate } from '@daycomb/core/time';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InstantRow } from '@/components/business/InstantRow';
import { MemberSelectRow } from '@/components/business/team/MemberSelectRow';
import { DayStrip } from '@/components/calendar/DayStrip';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { submitForm } from '@/components/forms/submitForm';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { formatMemberName } from '@/stores/business/format';
import { useMembership } from '@/stores/business/membership';
import { stopJobTimer } from '@/stores/business/timer';
import { useClock, useLocale } from '@/stores/clock';
import { confirmDeletion } from '@/stores/dialog';
import { useFormatter } from '@/stores/format';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord, useRecords } from '@/stores/records';
import { createId, getNow } from '@/stores/runtime';
import { getSession } from '@/stores/session';

const DEFAULT_DURATION_MINUTES = 60;

type FormValues = Pick<TimeEntry, 'startedAt' | 'endedAt'> & { userId: string };

function getInitialValues(entry: TimeEntry | undefined): FormValues {
  const { userId } = getSession();
  if (entry) return { userId, startedAt: entry.startedAt, endedAt: entry.endedAt };
  const endedAt = startOfMinute(getNow()).toISOString();
  return { userId, startedAt: addMinutes(endedAt, -DEFAULT_DURATION_MINUTES), endedAt };
}

export function TimeEntryEditorScreen({ route }: ScreenProps<'TimeEntryEditor'>) {
  const { jobId, id } = route.params;
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const now = useClock((clock) => clock.now);
  const { zone } = useLocale();
  const entry = useRecord(timeEntryKind, id);
  const job = useRecord(jobKind, jobId);
  const membership = useMembership((entry ?? job)?.businessId);
  const personName = useRecords(
    (records) => entry && formatMemberName(records, entry.businessId, entry.userId),
  );
  const [initialValues] = useState(() => getInitialValues(entry));
  const form = useForm({ defaultValues: initialValues });
  const [start, end] = useWatch({ control: form.control, name: ['startedAt', 'endedAt'] });
  if (!membership || (id && !entry)) return <MissingRecordScreen />;

  function saveEntry(values: FormValues) {
    if (id) {
      const { startedAt, endedAt } = getChangedFields(initialValues, values);
      if (startedAt || endedAt)
        runCommand(updateTimeEntry, { id, startedAt, endedAt: endedAt ?? undefined });
    } else {
      runCommand(createTimeEntry, {
        ...values,
        id: createId(),
        jobId,
        endedAt: values.endedAt ?? now,
      });
    }
    goBack();
  }

  function listActions() {
    if (!entry) return [];
    const stopAction = {
      label: t('business.timer.stop'),
      onPress() {
        stopJobTimer(entry.id);
        return submitForm(form, saveEntry);
      },
    };
    const deleteAction = {
      label: t('common.delete'),
      isDestructive: true,
      async onPress() {
        if (!(await confirmDeletion(t('business.time.deleteTitle')))) return;
        goBack();
        runCommand(deleteTimeEntry, { id: entry.id });
      },
    };
    return entry.endedAt === null ? [stopAction, deleteAction] : [deleteAction];
  }

  const range = { start, end: end ?? now };
  const minuteCount = Math.max(0, countWorkedMinutes(range));
  return (
    <FormScreen
      form={form}
      title={t(id ? 'business.time.edit' : 'business.time.add')}
      onSave={saveEntry}
      actions={listActions()}
    >
      <HeaderCard grows title={job?.title ?? t('business.jobs.hidden')} subtitle={personName}>
        <Text size="display">{formatDuration(minuteCount)}</Text>
        <DayStrip
          date={toLocalDate(start, zone)}
          ranges={minuteCount > 0 ? [{ ...range, color: JOB_COLOR }] : []}
        />
      </HeaderCard>
      {!id && membership.isAdmin && (
        <Field
          form={form}
          name="userId"
          render={(field) => <MemberSelectRow businessId={membership.business.id} {...field} />}
        />
      )}
      <Field
        form={form}
        name="startedAt"
        render={(field) => <InstantRow label={t('business.time.startedAt')} {...field} />}
      />
      <Field
        form={form}
        name="endedAt"
        render={(field) => (
          <InstantRow label={t('business.time.endedAt')} {...field} value={field.value ?? now} />
        )}
      />
    </FormScreen>
  );
}

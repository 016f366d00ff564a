import { jobKind } from '@daycomb/core/business';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobAlertRows } from '@/components/business/jobs/JobAlertRows';
import { JobClientRows } from '@/components/business/jobs/JobClientRows';
import { JobDayCard } from '@/components/business/jobs/JobDayCard';
import { JobScheduleRows } from '@/components/business/jobs/JobScheduleRows';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { MultiSelectRow } from '@/components/forms/MultiSelectRow';
import { TextRow } from '@/components/forms/TextRow';
import { ROW_HEIGHT } from '@/constants/theme';
import {
  getDuplicateJobValues,
  getJobFormValues,
  getNewJobValues,
  saveJobEdits,
  saveNewJob,
  type JobFormValues,
} from '@/stores/business/jobForm';
import { useMemberOptions } from '@/stores/business/team';
import { goBack, replaceScreen, type ScreenParams, type ScreenProps } from '@/stores/navigation';
import { getRecords } from '@/stores/records';

function getInitialValues({
  id,
  duplicateOfId,
  clientId,
}: ScreenParams['JobEditor']): JobFormValues {
  const sourceId = id ?? duplicateOfId;
  const job = sourceId ? getRecords().get(jobKind, sourceId) : undefined;
  if (!job) return getNewJobValues(clientId);
  return id ? getJobFormValues(job) : getDuplicateJobValues(job);
}

export function JobEditorScreen({ route }: ScreenProps<'JobEditor'>) {
  const { businessId, id } = route.params;
  const { t } = useTranslation();
  const [initialValues] = useState(() => getInitialValues(route.params));
  const form = useForm({ defaultValues: initialValues });
  const memberOptions = useMemberOptions(businessId, initialValues.assigneeIds);

  function saveJob(values: JobFormValues) {
    if (id) {
      saveJobEdits(id, initialValues, values);
      goBack();
    } else {
      replaceScreen('Job', { id: saveNewJob(businessId, values) });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(id ? 'business.jobs.editTitle' : 'business.home.add.jobs')}
      onSave={saveJob}
    >
      <JobDayCard form={form} businessId={businessId} jobId={id} />
      <Field
        form={form}
        name="title"
        render={(field) => (
          <TextRow
            label={t('business.jobs.fields.title')}
            autoFocus={!initialValues.title}
            {...field}
          />
        )}
      />
      <FormProvider {...form}>
        <JobClientRows form={form} businessId={businessId} />
      </FormProvider>
      <Field
        form={form}
        name="assigneeIds"
        render={(field) => (
          <MultiSelectRow
            label={t('business.jobs.fields.assigneeIds')}
            options={memberOptions}
            {...field}
          />
        )}
      />
      <JobScheduleRows form={form} />
      <Field
        form={form}
        name="notes"
        render={(field) => <TextRow multiline label={t('business.jobs.fields.notes')} {...field} />}
      />
      {!id && (
        <Field
          form={form}
          name="checklist"
          render={(field) => (
            <TextRow
              multiline
              label={t('business.jobs.fields.checklist')}
              placeholder={t('business.jobs.checklistPlaceholder')}
              style={styles.checklist}
              {...field}
            />
          )}
        />
      )}
      <JobAlertRows form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ checklist: { minHeight: 2 * ROW_HEIGHT } });

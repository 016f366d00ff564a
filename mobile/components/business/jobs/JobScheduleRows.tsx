import { sortBy } from '@daycomb/core/collections';
import { MINUTES_PER_DAY } from '@daycomb/core/time';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { SelectRow } from '@/components/forms/SelectRow';
import { ToggleRow } from '@/components/forms/ToggleRow';
import { getNextFullHour, type JobFormValues } from '@/stores/business/jobForm';
import { useFormatter } from '@/stores/format';
import { InstantRow } from '../InstantRow';

const DURATION_PRESETS = [
  ...[15, 30, 45, 60, 90, 120, 150, 180, 210, 240, 300, 360, 420, 480, 540, 600, 720],
  ...[1, 2, 3, 4, 5, 7, 14, 21, 28].map((dayCount) => dayCount * MINUTES_PER_DAY),
];

type Props = { form: UseFormReturn<JobFormValues> };

export function JobScheduleRows({ form }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { field: start, fieldState } = useController({
    control: form.control,
    name: 'scheduledAt',
  });

  function listDurationOptions(selectedMinutes: number) {
    const durations = [...new Set([...DURATION_PRESETS, selectedMinutes])];
    return sortBy(durations, (value) => value).map((value) => ({
      value,
      label:
        value % MINUTES_PER_DAY === 0
          ? t('business.jobs.dayCount', { count: value / MINUTES_PER_DAY })
          : formatDuration(value),
    }));
  }

  return (
    <>
      <ToggleRow
        label={t('business.jobs.fields.isScheduled')}
        value={start.value !== null}
        onChange={(isScheduled) => start.onChange(isScheduled ? getNextFullHour() : null)}
      />
      {start.value !== null && (
        <InstantRow
          label={t('business.jobs.fields.scheduledAt')}
          value={start.value}
          onChange={start.onChange}
          error={fieldState.error?.message}
        />
      )}
      <Field
        form={form}
        name="durationMinutes"
        render={(field) => (
          <SelectRow
            label={t('business.jobs.fields.durationMinutes')}
            options={listDurationOptions(field.value)}
            {...field}
          />
        )}
      />
    </>
  );
}

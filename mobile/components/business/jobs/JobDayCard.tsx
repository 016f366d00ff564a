import { getJobEntryKey, getJobRange, JOB_COLOR } from '@daycomb/core/business';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { EventDayStrip } from '@/components/calendar/EventDayStrip';
import { Card } from '@/components/common/Card';
import { formatJobPeriod } from '@/stores/business/format';
import type { JobFormValues } from '@/stores/business/jobForm';

type Props = { form: UseFormReturn<JobFormValues>; jobId: string | undefined };

/** The edited job's period, over the rest of the user's day. */
export function JobDayCard({ form, jobId }: Props) {
  const [scheduledAt, durationMinutes] = useWatch({
    control: form.control,
    name: ['scheduledAt', 'durationMinutes'],
  });
  const range = getJobRange({ scheduledAt, durationMinutes });
  return (
    <Card title={formatJobPeriod({ scheduledAt, durationMinutes })}>
      {range && (
        <EventDayStrip
          range={{ ...range, color: JOB_COLOR }}
          entryKey={jobId && getJobEntryKey(jobId)}
        />
      )}
    </Card>
  );
}

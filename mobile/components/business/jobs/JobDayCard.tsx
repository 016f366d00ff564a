import { getJobEntryKey, getJobRange, JOB_COLOR } from '@daycomb/core/business';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EventDayStrip } from '@/components/calendar/EventDayStrip';
import { Card } from '@/components/common/Card';
import { AssigneeDayCheck } from '@/components/day/AssigneeDayCheck';
import { formatJobPeriod } from '@/stores/business/format';
import type { JobFormValues } from '@/stores/business/jobForm';
import { NEW_ENTRY_KEY } from '@/stores/day/dayCheck';

type Props = { form: UseFormReturn<JobFormValues>; businessId: string; jobId: string | undefined };

/** The edited job's period, over the day of each assignee, or of the user if it has none. */
export function JobDayCard({ form, businessId, jobId }: Props) {
  const { t } = useTranslation();
  const [scheduledAt, durationMinutes, assigneeIds, typedTitle, lat, lng, travelMode] = useWatch({
    control: form.control,
    name: ['scheduledAt', 'durationMinutes', 'assigneeIds', 'title', 'lat', 'lng', 'travelMode'],
  });
  const periodText = formatJobPeriod({ scheduledAt, durationMinutes });
  const range = getJobRange({ scheduledAt, durationMinutes });
  if (!range) return <Card title={periodText} />;

  const key = jobId ? getJobEntryKey(jobId) : NEW_ENTRY_KEY;
  const title = typedTitle.trim() || t('day.check.untitledJob');
  const draft = { ...range, key, title, lat, lng, travelMode };
  return (
    <Card title={periodText}>
      {assigneeIds.length === 0 && (
        <EventDayStrip range={{ ...range, color: JOB_COLOR }} entryKey={key} />
      )}
      {assigneeIds.map((userId) => (
        <AssigneeDayCheck key={userId} draft={draft} businessId={businessId} userId={userId} />
      ))}
    </Card>
  );
}

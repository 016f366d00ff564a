import type { Job, JobStatus } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<JobStatus, Tone> = {
  scheduled: 'text',
  in_progress: 'warning',
  completed: 'good',
  cancelled: 'bad',
};

type Props = { job: Job };

/** Renders nothing for a job that has the status "scheduled" but no date yet. */
export function JobStatusChip({ job: { status, scheduledAt } }: Props) {
  const { t } = useTranslation();
  if (status === 'scheduled' && scheduledAt === null) return null;
  return <Chip tone={STATUS_TONES[status]} label={t(`business.jobs.statuses.${status}`)} />;
}

import {
  canWorkerSetStatus,
  deleteJob,
  JOB_STATUSES,
  listChecklistItems,
  updateJob,
  type Job,
  type JobStatus,
} from '@daycomb/core/business';
import { t } from 'i18next';
import { askChoice, askConfirmation, confirmDeletion } from '../dialog';
import { playConfirmHaptic } from '../feedback';
import { goBack } from '../navigation';
import { getRecords, runCommand } from '../records';
import { getNow } from '../runtime';

export function setJobStatus({ id }: Job, status: JobStatus): void {
  runCommand(updateJob, { id, status, statusChangedAt: getNow() });
}

export async function completeJob(job: Job): Promise<void> {
  const untickedCount = listChecklistItems(getRecords(), job.id).filter(({ done }) => !done).length;
  const isConfirmed =
    untickedCount === 0 ||
    (await askConfirmation({
      title: t('business.jobs.untickedTitle', { count: untickedCount }),
      confirmLabel: t('business.jobs.completeAnyway'),
    }));
  if (!isConfirmed) return;
  setJobStatus(job, 'completed');
  playConfirmHaptic();
}

export function listAllowedStatuses(job: Job, isAdmin: boolean): JobStatus[] {
  return JOB_STATUSES.filter(
    (status) => status !== job.status && (isAdmin || canWorkerSetStatus(job.status, status)),
  );
}

export async function chooseJobStatus(job: Job, statuses: JobStatus[]): Promise<void> {
  const status = await askChoice({
    title: t('business.jobs.changeStatus'),
    options: statuses.map((value) => ({ value, label: t(`business.jobs.statuses.${value}`) })),
  });
  if (status === 'completed') await completeJob(job);
  else if (status) setJobStatus(job, status);
}

export async function confirmJobDeletion({ id, title }: Job): Promise<void> {
  const question = t('business.jobs.deleteTitle', { title });
  if (!(await confirmDeletion(question, t('business.jobs.deleteMessage')))) return;
  runCommand(deleteJob, { id });
  goBack();
}

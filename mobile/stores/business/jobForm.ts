import {
  clientKind,
  createJob,
  EMPTY_ADDRESS,
  findMembership,
  JOB_DEFAULTS,
  listChecklistItems,
  updateJob,
  type AddressFields,
  type Job,
  type JobFields,
} from '@daycomb/core/business';
import { getChangedFields } from '@daycomb/core/records';
import { HOUR_MS, type Instant } from '@daycomb/core/time';
import { getRecords, runCommand } from '../records';
import { createId, getNow } from '../runtime';
import { getSession } from '../session';

export interface JobFormValues extends JobFields {
  /** One item per line. Used only for a new job. */
  checklist: string;
}

export function getNextFullHour(): Instant {
  return new Date((Math.floor(Date.parse(getNow()) / HOUR_MS) + 1) * HOUR_MS).toISOString();
}

export function getClientAddress(clientId: string): AddressFields {
  const { address, lat, lng } = getRecords().get(clientKind, clientId) ?? EMPTY_ADDRESS;
  return { address, lat, lng };
}

export function getJobFormValues(job: Job): JobFormValues {
  return {
    clientId: job.clientId,
    title: job.title,
    address: job.address,
    lat: job.lat,
    lng: job.lng,
    scheduledAt: job.scheduledAt,
    durationMinutes: job.durationMinutes,
    assigneeIds: job.assigneeIds,
    notes: job.notes,
    reminders: job.reminders,
    travelAlert: job.travelAlert,
    travelMode: job.travelMode,
    checklist: '',
  };
}

export function getNewJobValues(clientId = ''): JobFormValues {
  return {
    ...JOB_DEFAULTS,
    ...getClientAddress(clientId),
    clientId,
    title: '',
    scheduledAt: getNextFullHour(),
    assigneeIds: [getSession().userId],
    checklist: '',
  };
}

/** Copies what was planned, and none of the work that was done. */
export function getDuplicateJobValues(job: Job): JobFormValues {
  const records = getRecords();
  return {
    ...getJobFormValues(job),
    scheduledAt: job.scheduledAt && getNextFullHour(),
    assigneeIds: job.assigneeIds.filter((id) => findMembership(records, job.businessId, id)),
    checklist: listChecklistItems(records, job.id)
      .map(({ text }) => text)
      .join('\n'),
  };
}

/** Returns the id of the new job. */
export function saveNewJob(businessId: string, values: JobFormValues): string {
  const id = createId();
  const checklist = values.checklist.split('\n').filter((line) => line.trim());
  runCommand(createJob, { ...values, id, businessId, checklist });
  return id;
}

export function saveJobEdits(
  id: string,
  initialValues: JobFormValues,
  values: JobFormValues,
): void {
  runCommand(updateJob, { id, ...getChangedFields(initialValues, values) });
}

import Joi from 'joi';
import { eventFieldSchemas } from '../../calendar';
import { createInputError, createNotFoundError } from '../../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  deriveId,
  requireRecord,
  updateRecord,
  type Change,
  type CommandContext,
  type RecordReader,
} from '../../records';
import { MINUTES_PER_DAY, type Instant } from '../../time';
import { idInputSchema, idSchema, instantSchema } from '../../validation';
import { clientKind, type Client } from '../clients/client';
import { addressFieldSchemas, assertCoordinatePair, EMPTY_ADDRESS } from '../contactSchemas';
import { findMembership, requireMembership, requireWriteAccess } from '../team/membership';
import { timeEntryKind } from '../time/timeEntry';
import { stopRunningEntries } from '../time/timerCommands';
import { checklistTextSchema, MAX_CHECKLIST_ITEM_COUNT } from './checklistCommands';
import {
  isOpenStatus,
  JOB_STATUSES,
  jobKind,
  type Job,
  type JobFields,
  type JobStatus,
} from './job';
import { checklistItemKind } from './jobRecords';

const MAX_JOB_DURATION_MINUTES = 28 * MINUTES_PER_DAY;
const MAX_ASSIGNEE_COUNT = 50;

export const JOB_DEFAULTS = {
  ...EMPTY_ADDRESS,
  scheduledAt: null,
  durationMinutes: 60,
  assigneeIds: [],
  notes: null,
  reminders: [30],
  travelAlert: true,
  travelMode: 'driving',
} satisfies Partial<JobFields>;

const jobFieldSchemas = {
  ...addressFieldSchemas,
  clientId: idSchema.label('Client'),
  title: eventFieldSchemas.title,
  scheduledAt: instantSchema.allow(null).label('Start'),
  durationMinutes: Joi.number().integer().min(1).max(MAX_JOB_DURATION_MINUTES).label('Length'),
  assigneeIds: Joi.array().items(idSchema).unique().max(MAX_ASSIGNEE_COUNT).label('Assignees'),
  notes: eventFieldSchemas.notes.label('Instructions'),
  reminders: eventFieldSchemas.reminders,
  travelAlert: eventFieldSchemas.travelAlert,
  travelMode: eventFieldSchemas.travelMode,
} satisfies Record<keyof JobFields, Joi.Schema>;

function requireClient(records: RecordReader, businessId: string, clientId: string): Client {
  const client = requireRecord(records, clientKind, clientId);
  if (client.businessId !== businessId) throw createNotFoundError();
  return client;
}

function assertActiveMembers(records: RecordReader, businessId: string, userIds: string[]): void {
  if (userIds.some((userId) => !findMembership(records, businessId, userId))) {
    throw createInputError({ assigneeIds: 'A job can be assigned only to people in the team.' });
  }
}

type NewJob = Partial<JobFields> &
  Pick<Job, 'id' | 'businessId' | 'clientId' | 'title'> & { checklist?: string[] };

/** Without `address`, the job takes the client's. `checklist` holds the texts of its first items. */
export const createJob = defineCommand<NewJob>({
  method: 'POST',
  path: '/jobs',
  schema: Joi.object({
    ...jobFieldSchemas,
    id: idSchema.required(),
    businessId: idSchema.required(),
    clientId: jobFieldSchemas.clientId.required(),
    title: jobFieldSchemas.title.required(),
    checklist: Joi.array()
      .items(checklistTextSchema)
      .max(MAX_CHECKLIST_ITEM_COUNT)
      .label('Checklist'),
  }),
  getChanges({ checklist = [], ...input }, context) {
    const { records, userId, now } = context;
    requireWriteAccess(context, input.businessId, 'admin');
    const { address, lat, lng } = requireClient(records, input.businessId, input.clientId);
    const job: Job = {
      ...JOB_DEFAULTS,
      ...(input.address === undefined ? { address, lat, lng } : {}),
      ...input,
      status: 'scheduled',
      closedAt: null,
      scheduledById: userId,
      createdAt: now,
    };
    assertCoordinatePair(job);
    assertActiveMembers(records, job.businessId, job.assigneeIds);

    const checklistChanges = checklist.map((text, sortOrder) =>
      createRecord(checklistItemKind, {
        id: deriveId('checklistItem', job.id, String(sortOrder)),
        jobId: job.id,
        authorId: userId,
        text,
        done: false,
        sortOrder,
        createdAt: now,
      }),
    );
    return [createRecord(jobKind, job), ...checklistChanges];
  },
});

interface JobPatch extends Partial<JobFields> {
  id: string;
  status?: JobStatus;
  /** The time of the tap that set `status`. */
  statusChangedAt?: Instant;
}

/** Only an admin cancels a job, or reverses a cancellation. */
export function canWorkerSetStatus(currentStatus: JobStatus, status: JobStatus): boolean {
  return currentStatus !== 'cancelled' && status !== 'cancelled';
}

function getStatusChanges(
  job: Job,
  { status = job.status, statusChangedAt }: Pick<JobPatch, 'status' | 'statusChangedAt'>,
  { records, userId, now }: CommandContext,
): Change[] {
  if (status === job.status) return [];
  if (isOpenStatus(status))
    return [updateRecord(jobKind, job.id, { status, closedAt: null, scheduledById: userId })];

  const closedAt = statusChangedAt ?? now;
  return [
    updateRecord(jobKind, job.id, { status, closedAt, scheduledById: userId }),
    // A timer that was started after an offline tap is later work, and keeps running.
    ...stopRunningEntries(
      records,
      closedAt,
      ({ jobId, startedAt }) =>
        jobId === job.id && (!statusChangedAt || startedAt <= statusChangedAt),
    ),
  ];
}

function getFieldChanges(job: Job, fields: Partial<JobFields>, context: CommandContext): Change[] {
  const { records, now } = context;
  const { businessId, assigneeIds: previousIds } = job;
  const editedJob = { ...job, ...fields };
  const addedIds = editedJob.assigneeIds.filter((userId) => !previousIds.includes(userId));
  const removedIds = previousIds.filter((userId) => !editedJob.assigneeIds.includes(userId));
  if (fields.clientId) requireClient(records, businessId, fields.clientId);
  assertCoordinatePair(editedJob);
  assertActiveMembers(records, businessId, addedIds);

  const isRescheduled = addedIds.length > 0 || editedJob.scheduledAt !== job.scheduledAt;
  const scheduledById = isRescheduled ? context.userId : undefined;
  return [
    updateRecord(jobKind, job.id, { ...fields, scheduledById }),
    ...stopRunningEntries(
      records,
      now,
      ({ jobId, userId }) => jobId === job.id && userId !== null && removedIds.includes(userId),
    ),
  ];
}

/** A worker may change only the status. Closing a job or unassigning a user stops their timers. */
export const updateJob = defineCommand<JobPatch>({
  method: 'PATCH',
  path: '/jobs/:id',
  schema: Joi.object({
    ...jobFieldSchemas,
    id: idSchema.required(),
    status: Joi.valid(...JOB_STATUSES).label('Status'),
    statusChangedAt: instantSchema,
  }),
  getChanges({ id, status, statusChangedAt, ...fields }, context) {
    const job = requireRecord(context.records, jobKind, id);
    const isWorkerEdit =
      Object.keys(fields).length === 0 && canWorkerSetStatus(job.status, status ?? job.status);
    requireWriteAccess(context, job.businessId, isWorkerEdit ? 'worker' : 'admin');
    return [
      ...getFieldChanges(job, fields, context),
      ...getStatusChanges(job, { status, statusChangedAt }, context),
    ];
  },
});

export const deleteJob = defineCommand({
  method: 'DELETE',
  path: '/jobs/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const { records } = context;
    requireMembership(context, requireRecord(records, jobKind, id).businessId, 'admin');
    // Timesheets list entries without their job, so the device must drop them before it syncs.
    const entries = records.listBy(timeEntryKind, 'jobId', id);
    return [
      deleteRecord(jobKind, id),
      ...entries.map((entry) => deleteRecord(timeEntryKind, entry.id)),
    ];
  },
});

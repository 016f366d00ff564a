import Joi from 'joi';
import { createForbiddenError } from '../../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  requireRecord,
  updateRecord,
} from '../../records';
import type { Instant } from '../../time';
import { idInputSchema, idSchema, instantSchema, textSchema } from '../../validation';
import { assertAuthorOrAdmin, assertJobWritable, requireChildCapacity } from './jobAccess';
import { jobNoteKind, type JobNote } from './jobRecords';

const MAX_JOB_NOTE_COUNT = 500;

const noteTextSchema = textSchema.max(5000).required().label('Note');

export const createJobNote = defineCommand<
  Pick<JobNote, 'id' | 'jobId' | 'text'> & { writtenAt?: Instant }
>({
  method: 'POST',
  path: '/job-notes',
  schema: Joi.object({
    id: idSchema.required(),
    jobId: idSchema.required(),
    text: noteTextSchema,
    writtenAt: instantSchema,
  }),
  getChanges(input, context) {
    assertJobWritable(context, input.jobId);
    requireChildCapacity(context, input.jobId, {
      kind: jobNoteKind,
      maxCount: MAX_JOB_NOTE_COUNT,
      pluralNoun: 'notes',
    });
    return [
      createRecord(jobNoteKind, { writtenAt: context.now, ...input, authorId: context.userId }),
    ];
  },
});

export const updateJobNote = defineCommand<Pick<JobNote, 'id' | 'text'>>({
  method: 'PATCH',
  path: '/job-notes/:id',
  schema: Joi.object({ id: idSchema.required(), text: noteTextSchema }),
  getChanges({ id, text }, context) {
    const note = requireRecord(context.records, jobNoteKind, id);
    assertJobWritable(context, note.jobId);
    if (note.authorId !== context.userId) {
      throw createForbiddenError('Only the person who wrote a note can change it.');
    }
    return [updateRecord(jobNoteKind, id, { text })];
  },
});

export const deleteJobNote = defineCommand({
  method: 'DELETE',
  path: '/job-notes/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    assertAuthorOrAdmin(context, requireRecord(context.records, jobNoteKind, id));
    return [deleteRecord(jobNoteKind, id)];
  },
});

import Joi from 'joi';
import { createConflictError } from '../../errors';
import { createRecord, defineCommand, deleteRecord, requireRecord } from '../../records';
import {
  idInputSchema,
  idSchema,
  instantSchema,
  sourceLinkSchema,
  textSchema,
} from '../../validation';
import { assertAuthorOrAdmin, assertJobWritable, requireChildCapacity } from './jobAccess';
import {
  getSignatureId,
  jobPhotoKind,
  signatureKind,
  type JobPhoto,
  type Signature,
} from './jobRecords';

const MAX_JOB_PHOTO_COUNT = 200;

const PHOTO_LANE = 'jobPhoto';

export const signerNameSchema = textSchema.max(100).required().label('Name');

type NewJobPhoto = Pick<JobPhoto, 'id' | 'jobId' | 'storageKey'> &
  Partial<Pick<JobPhoto, 'takenAt' | 'sourceLink'>>;

export const createJobPhoto = defineCommand<NewJobPhoto>({
  method: 'POST',
  path: '/job-photos',
  getLane: () => PHOTO_LANE,
  schema: Joi.object({
    id: idSchema.required(),
    jobId: idSchema.required(),
    storageKey: idSchema.required(),
    takenAt: instantSchema,
    sourceLink: sourceLinkSchema,
  }),
  getChanges(input, context) {
    assertJobWritable(context, input.jobId);
    requireChildCapacity(context, input.jobId, {
      kind: jobPhotoKind,
      maxCount: MAX_JOB_PHOTO_COUNT,
      pluralNoun: 'photos',
    });
    const defaults = { takenAt: context.now, sourceLink: null };
    return [createRecord(jobPhotoKind, { ...defaults, ...input, authorId: context.userId })];
  },
});

export const deleteJobPhoto = defineCommand({
  method: 'DELETE',
  path: '/job-photos/:id',
  // It depends on the photo's creation, which may be waiting for its upload.
  getLane: () => PHOTO_LANE,
  schema: idInputSchema,
  getChanges({ id }, context) {
    assertAuthorOrAdmin(context, requireRecord(context.records, jobPhotoKind, id));
    return [deleteRecord(jobPhotoKind, id)];
  },
});

type NewSignature = Pick<Signature, 'jobId' | 'signerName' | 'imageKey'> &
  Partial<Pick<Signature, 'signedAt'>>;

/** A signature is immutable: no command updates or deletes one. */
export const createSignature = defineCommand<NewSignature>({
  method: 'POST',
  path: '/jobs/:jobId/signature',
  getLane: () => 'signature',
  schema: Joi.object({
    jobId: idSchema.required(),
    signerName: signerNameSchema,
    imageKey: idSchema.required(),
    signedAt: instantSchema,
  }),
  getChanges(input, context) {
    assertJobWritable(context, input.jobId);
    const id = getSignatureId(input.jobId);
    if (context.records.get(signatureKind, id)) {
      throw createConflictError('This job is already signed. A signature cannot be replaced.');
    }
    return [createRecord(signatureKind, { signedAt: context.now, ...input, id })];
  },
});

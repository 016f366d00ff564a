import { sortBy } from '../../collections';
import { defineKind, deriveId, type RecordReader } from '../../records';
import type { Instant } from '../../time';

/** A record that belongs to a job, and is seen by everyone who sees the job. */
export interface JobChild {
  id: string;
  jobId: string;
}

export interface AuthoredJobChild extends JobChild {
  /** Null once the author's account is deleted. */
  authorId: string | null;
}

export interface ChecklistItem extends AuthoredJobChild {
  text: string;
  done: boolean;
  sortOrder: number;
  createdAt: Instant;
}

/** Each note is its own record, so that notes written offline by two people both survive. */
export interface JobNote extends AuthoredJobChild {
  text: string;
  writtenAt: Instant;
}

export interface JobPhoto extends AuthoredJobChild {
  storageKey: string;
  takenAt: Instant;
  /** The in-app path of the photo's origin, such as a conversation. */
  sourceLink: string | null;
}

export interface Signature extends JobChild {
  signerName: string;
  imageKey: string;
  signedAt: Instant;
}

export const checklistItemKind = defineKind<ChecklistItem>('checklistItem', ({ createdAt }) =>
  createdAt.slice(0, 7),
);
export const jobNoteKind = defineKind<JobNote>('jobNote', ({ writtenAt }) => writtenAt.slice(0, 7));
export const jobPhotoKind = defineKind<JobPhoto>('jobPhoto', ({ takenAt }) => takenAt.slice(0, 7));
export const signatureKind = defineKind<Signature>('signature', ({ signedAt }) =>
  signedAt.slice(0, 7),
);

/** Derived from the job, so that the primary key allows one signature per job. */
export function getSignatureId(jobId: string): string {
  return deriveId('signature', jobId);
}

export function listJobPhotos(records: RecordReader, jobId: string): JobPhoto[] {
  return sortBy(
    records.listBy(jobPhotoKind, 'jobId', jobId),
    ({ takenAt }) => takenAt,
    ({ id }) => id,
  );
}

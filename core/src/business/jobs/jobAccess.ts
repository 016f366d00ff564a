import { createConflictError } from '../../errors';
import { requireRecord, type CommandContext, type RecordKind } from '../../records';
import { requireMembership, requireWriteAccess } from '../team/membership';
import { jobKind } from './job';
import type { AuthoredJobChild, JobChild } from './jobRecords';

// `records` holds only the jobs that the user may see, so a worker's assignment needs no check here.

export function assertJobWritable(context: CommandContext, jobId: string): void {
  requireWriteAccess(context, requireRecord(context.records, jobKind, jobId).businessId);
}

export function assertAuthorOrAdmin(
  context: CommandContext,
  { jobId, authorId }: AuthoredJobChild,
): void {
  const { businessId } = requireRecord(context.records, jobKind, jobId);
  requireMembership(context, businessId, authorId === context.userId ? 'worker' : 'admin');
}

/** Throws if the job already has `maxCount` records of `kind`; otherwise returns them. */
export function requireChildCapacity<Child extends JobChild>(
  { records }: CommandContext,
  jobId: string,
  limit: { kind: RecordKind<Child>; maxCount: number; pluralNoun: string },
): Child[] {
  const children = records.listBy(limit.kind, 'jobId', jobId);
  if (children.length >= limit.maxCount) {
    throw createConflictError(`A job can have up to ${limit.maxCount} ${limit.pluralNoun}.`);
  }
  return children;
}

import { countWorkedMinutes } from '@daycomb/core/business';
import { ID_HEADER } from '@daycomb/core/transfer';
import { eq } from 'drizzle-orm';
import {
  syncedChecklistItems,
  syncedJobNotes,
  syncedJobPhotos,
  syncedJobs,
  syncedSignatures,
  syncedTimeEntries,
} from '../../business/synced';
import {
  checklistItems,
  jobNotes,
  jobPhotos,
  jobs,
  signatures,
  timeEntries,
} from '../../business/tables';
import { isAnyOf } from '../../db/columns';
import { collectLabels } from './accountReader';
import type { CsvColumns } from './archive';
import type { BusinessScope } from './businessScope';

interface JobScope extends BusinessScope {
  jobIds: string[];
  jobTitles: Map<string, string>;
  /** The columns that link a row to its job. */
  jobColumns: CsvColumns<{ jobId: string }>;
}

async function exportJobList(scope: BusinessScope): Promise<JobScope> {
  const { reader, directory, business, clientNames, memberNames } = scope;
  const jobTitles = new Map<string, string>();
  const pages = reader.readPages(syncedJobs, eq(jobs.businessId, business.id), jobs.createdAt);
  await directory.addCsv(
    'jobs.csv',
    collectLabels(pages, jobTitles, ({ title }) => title),
    {
      Job: (job) => job.title,
      Client: (job) => clientNames.get(job.clientId),
      Status: (job) => job.status,
      Scheduled: (job) => job.scheduledAt,
      Minutes: (job) => job.durationMinutes,
      Address: (job) => job.address,
      'Assigned to': (job) => job.assigneeIds.flatMap((id) => memberNames.get(id) ?? []).join(', '),
      Notes: (job) => job.notes,
      Closed: (job) => job.closedAt,
      'Client ID': (job) => job.clientId,
      [ID_HEADER]: (job) => job.id,
    },
  );
  const jobColumns: JobScope['jobColumns'] = {
    Job: ({ jobId }) => jobTitles.get(jobId),
    'Job ID': ({ jobId }) => jobId,
  };
  return { ...scope, jobIds: [...jobTitles.keys()], jobTitles, jobColumns };
}

async function exportChecklists({ reader, directory, jobIds, jobColumns }: JobScope) {
  const { jobId, sortOrder } = checklistItems;
  const pages = reader.readPages(syncedChecklistItems, isAnyOf(jobId, jobIds), jobId, sortOrder);
  await directory.addCsv('checklists.csv', pages, {
    Item: (item) => item.text,
    Done: (item) => item.done,
    ...jobColumns,
  });
}

async function exportNotes({ reader, directory, jobIds, jobColumns, memberNames }: JobScope) {
  const { jobId, writtenAt } = jobNotes;
  const pages = reader.readPages(syncedJobNotes, isAnyOf(jobId, jobIds), writtenAt);
  await directory.addCsv('job-notes.csv', pages, {
    Written: (note) => note.writtenAt,
    Author: (note) => memberNames.get(note.authorId),
    Note: (note) => note.text,
    ...jobColumns,
  });
}

async function exportTimeEntries({
  reader,
  directory,
  business,
  jobColumns,
  memberNames,
}: JobScope) {
  const { businessId, startedAt } = timeEntries;
  const pages = reader.readPages(syncedTimeEntries, eq(businessId, business.id), startedAt);
  await directory.addCsv('time.csv', pages, {
    Person: (entry) => memberNames.get(entry.userId),
    Start: (entry) => entry.startedAt,
    End: (entry) => entry.endedAt,
    Minutes: ({ startedAt: start, endedAt: end }) => end && countWorkedMinutes({ start, end }),
    ...jobColumns,
  });
}

/** Names each image after its job, and returns the paths by record id. */
async function copyImages<Item extends { id: string; jobId: string }>(
  { reader, directory, jobTitles }: JobScope,
  directoryName: string,
  items: Item[],
  getKey: (item: Item) => string,
) {
  const imageDirectory = directory.addDirectory(directoryName);
  const pathsById = new Map<string, string>();
  for (const item of items) {
    const name = await reader.copyMedia(
      imageDirectory,
      jobTitles.get(item.jobId) ?? '',
      getKey(item),
    );
    if (name) pathsById.set(item.id, `${directoryName}/${name}`);
  }
  return pathsById;
}

async function exportPhotos(scope: JobScope) {
  const { reader, directory, jobIds, jobColumns, memberNames } = scope;
  const { jobId, takenAt } = jobPhotos;
  const photos = await reader.readAll(syncedJobPhotos, isAnyOf(jobId, jobIds), takenAt);
  const paths = await copyImages(scope, 'photos', photos, (photo) => photo.storageKey);
  await directory.addCsv('photos.csv', [photos], {
    File: (photo) => paths.get(photo.id),
    Taken: (photo) => photo.takenAt,
    'Taken by': (photo) => memberNames.get(photo.authorId),
    ...jobColumns,
  });
}

async function exportSignatures(scope: JobScope) {
  const { reader, directory, jobIds, jobColumns } = scope;
  const { jobId, signedAt } = signatures;
  const records = await reader.readAll(syncedSignatures, isAnyOf(jobId, jobIds), signedAt);
  const paths = await copyImages(scope, 'signatures', records, (signature) => signature.imageKey);
  await directory.addCsv('signatures.csv', [records], {
    File: (signature) => paths.get(signature.id),
    Signed: (signature) => signature.signedAt,
    'Signed by': (signature) => signature.signerName,
    ...jobColumns,
  });
}

export async function exportJobs(businessScope: BusinessScope): Promise<void> {
  const scope = await exportJobList(businessScope);
  await exportChecklists(scope);
  await exportNotes(scope);
  await exportTimeEntries(scope);
  await exportPhotos(scope);
  await exportSignatures(scope);
}

import {
  createChecklistItem,
  createJobNote,
  createJobPhoto,
  createSignature,
  deleteChecklistItem,
  deleteJobNote,
  deleteJobPhoto,
  updateChecklistItem,
  updateJobNote,
  type JobChild,
} from '@daycomb/core/business';
import { createNotFoundError } from '@daycomb/core/errors';
import { eq, sql } from 'drizzle-orm';
import { requireMedia } from '../../media/access';
import { serveCommand } from '../../sync/commandRoute';
import { readRecords } from '../../sync/readRecords';
import type { SyncedTable } from '../../sync/syncedTable';
import type { UserWrite } from '../../sync/write';
import { loadJob } from '../access';
import { syncedChecklistItems, syncedJobNotes, syncedJobPhotos, syncedSignatures } from '../synced';

/** Loads a job and its existing rows of `syncedTable`, which count towards the job's limit. */
async function loadSiblings(write: UserWrite, syncedTable: SyncedTable<JobChild>, jobId: string) {
  await loadJob(write, jobId, 'share');
  await write.loadWhere(syncedTable, sql`${syncedTable.fields.jobId} = ${jobId}`);
}

/** Locks the business, the job and then the row: the order that every business write uses. */
async function loadChild(write: UserWrite, syncedTable: SyncedTable<JobChild>, id: string) {
  const [child] = await readRecords(write.db, syncedTable, eq(syncedTable.table.id, id));
  if (!child) throw createNotFoundError();
  await loadJob(write, child.jobId, 'share');
  await write.load(syncedTable, id);
}

export const jobChildCommands = [
  serveCommand(createChecklistItem, {
    prepare: (write, { jobId }) => loadSiblings(write, syncedChecklistItems, jobId),
  }),
  serveCommand(updateChecklistItem, {
    prepare: (write, { id }) => loadChild(write, syncedChecklistItems, id),
  }),
  serveCommand(deleteChecklistItem, {
    prepare: (write, { id }) => loadChild(write, syncedChecklistItems, id),
  }),

  serveCommand(createJobNote, {
    prepare: (write, { jobId }) => loadSiblings(write, syncedJobNotes, jobId),
  }),
  serveCommand(updateJobNote, { prepare: (write, { id }) => loadChild(write, syncedJobNotes, id) }),
  serveCommand(deleteJobNote, { prepare: (write, { id }) => loadChild(write, syncedJobNotes, id) }),

  serveCommand(createJobPhoto, {
    async prepare(write, { jobId, storageKey }) {
      await loadSiblings(write, syncedJobPhotos, jobId);
      await requireMedia(write, storageKey, 'image');
    },
  }),
  serveCommand(deleteJobPhoto, {
    prepare: (write, { id }) => loadChild(write, syncedJobPhotos, id),
  }),
  serveCommand(createSignature, {
    async prepare(write, { jobId, imageKey }) {
      await loadSiblings(write, syncedSignatures, jobId);
      await requireMedia(write, imageKey, 'image');
    },
  }),
];

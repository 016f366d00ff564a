import { MEDIA_VARIANTS } from '@daycomb/core/media';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueTask, type Task } from '../tasks/task';
import { listMediaReferences } from './access';
import { getObjectName } from './objects';
import { mediaFiles } from './tables';

/** A device can upload a file and then stay offline for weeks before it sends the reference. */
export const ORPHAN_RETENTION_DAYS = 45;
const BATCH_SIZE = 500;

/** Removes the stored bytes of `objectId`, unless a row of `media_files` points to them. */
export const removeUnusedObjectsTask: Task<{ objectId: string }> = {
  name: 'remove_unused_media_objects',
  async run({ db, adapters }, { objectId }) {
    const rowCount = await db.$count(mediaFiles, eq(mediaFiles.objectId, objectId));
    if (rowCount > 0) return;
    for (const variant of MEDIA_VARIANTS) {
      await adapters.mediaStore.remove(getObjectName(objectId, variant));
    }
  },
};

/** Resolves to the number of deleted rows. */
function deleteOrphanBatch(context: ServerContext): Promise<number> {
  const cutoff = subDays(context.adapters.clock.now(), ORPHAN_RETENTION_DAYS).toISOString();
  const isOrphan = and(
    or(isNull(mediaFiles.uploaderId), lt(mediaFiles.createdAt, cutoff)),
    ...listMediaReferences(context).map(
      ({ column }) =>
        sql`not exists (select from ${column.table} where ${column} = ${mediaFiles.key})`,
    ),
  );
  return context.db.transaction(async (db) => {
    const orphanKeys = db
      .select({ key: mediaFiles.key })
      .from(mediaFiles)
      .where(isOrphan)
      .limit(BATCH_SIZE);
    const deletedRows = await db
      .delete(mediaFiles)
      .where(inArray(mediaFiles.key, orphanKeys))
      .returning({ objectId: mediaFiles.objectId });
    for (const row of deletedRows) await enqueueTask(db, removeUnusedObjectsTask, row);
    return deletedRows.length;
  });
}

export const deleteOrphanedMediaTask: Task<object> = {
  name: 'delete_orphaned_media',
  schedule: '40 3 * * *',
  async run(context) {
    let deletedCount;
    do {
      deletedCount = await deleteOrphanBatch(context);
    } while (deletedCount === BATCH_SIZE);
  },
};

import type { SyncedRecord } from '@daycomb/core/records';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context';
import { isAnyOf } from '../../db/columns';
import { openMedia } from '../../media/objects';
import { readVisibleRecords } from '../../sync/readRecords';
import type { SyncedTable } from '../../sync/syncedTable';
import type { ArchiveDirectory } from './archive';

const PAGE_SIZE = 500;

/**
 * Reads records under the visibility rules of the change feed, so that an export holds what the
 * user's devices may hold. No connection is kept between pages, however slow the download.
 */
export class AccountReader {
  constructor(
    readonly context: ServerContext,
    readonly userId: string,
  ) {}

  async *readPages<Item extends SyncedRecord>(
    syncedTable: SyncedTable<Item>,
    where: SQL | undefined,
    ...orderBy: AnyPgColumn[]
  ): AsyncGenerator<Item[]> {
    const { db } = this.context;
    const { table } = syncedTable;
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(where)
      .orderBy(...orderBy, table.id);
    for (let offset = 0; offset < rows.length; offset += PAGE_SIZE) {
      const ids = rows.slice(offset, offset + PAGE_SIZE).map(({ id }) => String(id));
      const records = await readVisibleRecords(
        db,
        syncedTable,
        this.userId,
        isAnyOf(table.id, ids),
      );
      const recordsById = new Map(records.map((record) => [record.id, record]));
      yield ids.flatMap((id) => recordsById.get(id) ?? []);
    }
  }

  async readAll<Item extends SyncedRecord>(
    syncedTable: SyncedTable<Item>,
    where: SQL | undefined,
    ...orderBy: AnyPgColumn[]
  ): Promise<Item[]> {
    const records: Item[] = [];
    for await (const page of this.readPages(syncedTable, where, ...orderBy)) records.push(...page);
    return records;
  }

  /**
   * Copies the file that a visible record references, and returns its name in `directory`. An image
   * gets the extension of its stored format.
   */
  async copyMedia(directory: ArchiveDirectory, name: string, key: string | null) {
    const media = key ? await openMedia(this.context, key) : undefined;
    if (!media) return undefined;
    const imageExtension = media.contentType.replace('image/', '.').replace('jpeg', 'jpg');
    const imageName = name.replace(/\.(jpe?g|png|webp|gif|heic)$/i, '') + imageExtension;
    return directory.addFile(media.kind === 'image' ? imageName : name, media.content);
  }
}

/** Passes `pages` through, and stores each record's label for the files that refer to it. */
export async function* collectLabels<Item extends SyncedRecord, Label>(
  pages: AsyncIterable<Item[]>,
  labelsById: Map<string, Label>,
  getLabel: (item: Item) => Label,
): AsyncGenerator<Item[]> {
  for await (const page of pages) {
    for (const item of page) labelsById.set(item.id, getLabel(item));
    yield page;
  }
}

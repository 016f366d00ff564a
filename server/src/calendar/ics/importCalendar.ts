import {
  eventKind,
  findCategoryOrDefault,
  type CalendarEvent,
  type IcsImportSummary,
} from '@daycomb/core/calendar';
import { createNotFoundError } from '@daycomb/core/errors';
import { createRecord } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import { processInSlices } from '../../slices';
import type { UserWrite } from '../../sync/write';
import { loadCategories } from '../commands';
import { events } from '../tables';
import { readCalendar } from './readCalendar';

/** Serialising one batch blocks the event loop for a few milliseconds. */
const INSERT_BATCH_SIZE = 250;

async function excludeKnownEvents({ db, userId }: UserWrite, candidates: CalendarEvent[]) {
  const eventsByUid = new Map<string, CalendarEvent>();
  await processInSlices(candidates, (event) => eventsByUid.set(event.uid, event));
  const rows = await db.select({ uid: events.uid }).from(events).where(eq(events.ownerId, userId));
  await processInSlices(rows, ({ uid }) => eventsByUid.delete(uid));
  return [...eventsByUid.values()];
}

/** Adds the events of `text` whose UID the user does not have yet. */
export async function importCalendar(
  write: UserWrite,
  text: string,
  zone: string,
): Promise<IcsImportSummary> {
  const categories = await loadCategories(write);
  const categoryIdsByName = new Map(categories.map(({ id, name }) => [name.toLowerCase(), id]));
  const defaultCategory = findCategoryOrDefault(write.records);
  if (!defaultCategory) throw createNotFoundError();

  const { events: readEvents, ...summary } = await readCalendar(text, {
    zone,
    ownerId: write.userId,
    now: write.now,
    getCategoryId: (name) => categoryIdsByName.get(name.toLowerCase()) ?? defaultCategory.id,
  });
  const newEvents = await excludeKnownEvents(write, readEvents);
  for (let index = 0; index < newEvents.length; index += INSERT_BATCH_SIZE) {
    const batch = newEvents.slice(index, index + INSERT_BATCH_SIZE);
    await write.apply(batch.map((event) => createRecord(eventKind, event)));
  }
  return {
    imported: newEvents.length,
    existingCount: readEvents.length - newEvents.length,
    ...summary,
  };
}

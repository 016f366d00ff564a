import {
  categoryKind,
  createCategory,
  createEvent,
  deleteCategory,
  deleteEvent,
  deleteOccurrence,
  findCategoryOrDefault,
  updateCategory,
  updateEvent,
  updateOccurrence,
} from '@daycomb/core/calendar';
import { requireRecord } from '@daycomb/core/records';
import { eq, or } from 'drizzle-orm';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { syncedCategories, syncedEvents } from './synced';
import { categories, events } from './tables';

/** Loads `categoryId` too, whoever owns it, so that core can tell a foreign id from a deleted one. */
export function loadCategories(write: UserWrite, categoryId?: string) {
  const isRequested = categoryId ? eq(categories.id, categoryId) : undefined;
  return write.loadWhere(syncedCategories, or(eq(categories.userId, write.userId), isRequested));
}

async function prepareEventEdit(write: UserWrite, input: { id: string; categoryId?: string }) {
  await write.load(syncedEvents, input.id);
  if (input.categoryId) await loadCategories(write, input.categoryId);
}

/** One statement moves the events, because a category can hold too many to load and update singly. */
async function prepareCategoryDeletion(write: UserWrite, { id }: { id: string }) {
  await loadCategories(write);
  requireRecord(write.records, categoryKind, id);
  const movedEvents = await write.db
    .update(events)
    .set({ categoryId: findCategoryOrDefault(write.records)?.id })
    .where(eq(events.categoryId, id))
    .returning({ id: events.id });
  const movedIds = movedEvents.map((event) => event.id);
  write.stamps.mark(events, movedIds);
}

export const calendarCommands = [
  serveCommand(createCategory, { prepare: (write) => loadCategories(write) }),
  serveCommand(updateCategory, { prepare: (write, { id }) => write.load(syncedCategories, id) }),
  serveCommand(deleteCategory, { prepare: prepareCategoryDeletion }),
  serveCommand(createEvent, { prepare: (write, input) => loadCategories(write, input.categoryId) }),
  serveCommand(updateEvent, { prepare: prepareEventEdit }),
  serveCommand(deleteEvent, { prepare: prepareEventEdit }),
  serveCommand(updateOccurrence, { prepare: prepareEventEdit }),
  serveCommand(deleteOccurrence, { prepare: prepareEventEdit }),
];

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
  type EventFields,
} from '@daycomb/core/calendar';
import { requireRecord } from '@daycomb/core/records';
import { eq, or } from 'drizzle-orm';
import { loadCalendarMember, loadEventWithRole } from '../sharing/access';
import { propagateEventEdit } from '../sharing/eventEdits';
import { syncedSharedCalendars } from '../sharing/synced';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { syncedCategories } from './synced';
import { categories, events } from './tables';

/** Loads `categoryId` too, whoever owns it, so that core can tell a foreign id from a deleted one. */
export function loadCategories(write: UserWrite, categoryId?: string) {
  const isRequested = categoryId ? eq(categories.id, categoryId) : undefined;
  return write.loadWhere(syncedCategories, or(eq(categories.userId, write.userId), isRequested));
}

/** The share lock orders the write against a member who joins, so that they do not miss the event. */
async function loadDestinationCalendar(write: UserWrite, { calendarId }: Partial<EventFields>) {
  if (!calendarId) return;
  await write.load(syncedSharedCalendars, calendarId, 'share');
  await loadCalendarMember(write, calendarId, write.userId);
}

async function prepareEventCreation(write: UserWrite, input: Partial<EventFields>) {
  await loadDestinationCalendar(write, input);
  await loadCategories(write, input.categoryId);
}

async function prepareEventEdit(write: UserWrite, input: Partial<EventFields> & { id: string }) {
  await loadDestinationCalendar(write, input);
  await loadEventWithRole(write, input.id);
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
  serveCommand(createEvent, { prepare: prepareEventCreation }),
  serveCommand(updateEvent, { prepare: prepareEventEdit, finish: propagateEventEdit }),
  serveCommand(deleteEvent, { prepare: prepareEventEdit }),
  serveCommand(updateOccurrence, { prepare: prepareEventEdit, finish: propagateEventEdit }),
  serveCommand(deleteOccurrence, { prepare: prepareEventEdit, finish: propagateEventEdit }),
];

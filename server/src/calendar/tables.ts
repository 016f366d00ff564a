import { TRAVEL_MODES, type EventExceptions } from '@daycomb/core/calendar';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    name: text().notNull(),
    color: text().notNull(),
    isDefault: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sharedCalendars = pgTable(
  'shared_calendars',
  { id: uuid().primaryKey(), ownerId: parentId(() => users.id), name: text().notNull() },
  (table) => [index().on(table.ownerId)],
);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    ownerId: parentId(() => users.id),
    calendarId: uuid().references(() => sharedCalendars.id, { onDelete: 'set null' }),
    uid: text().notNull(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    title: text().notNull(),
    /** ISO 8601 text, because it holds an instant or, for an all-day event, a date. */
    start: text().notNull(),
    end: text().notNull(),
    allDay: boolean().notNull(),
    timeZone: text().notNull(),
    locationName: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    travelAlert: boolean().notNull(),
    travelMode: text({ enum: TRAVEL_MODES }).notNull(),
    reminders: jsonb().$type<number[]>().notNull(),
    notes: text(),
    rrule: text(),
    sourceLink: text(),
    extraStarts: jsonb().$type<string[]>().notNull(),
    exceptions: jsonb().$type<EventExceptions>().notNull(),
    firstDate: date().notNull(),
    lastDate: date(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('events_owner_uid_unique').on(table.ownerId, table.uid),
    index().on(table.categoryId),
    index()
      .on(table.calendarId)
      .where(sql`calendar_id is not null`),
  ],
);

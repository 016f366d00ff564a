import type { PastSchedule, SkippedRange } from '@daycomb/core/habits';
import { boolean, date, index, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

export const habits = pgTable(
  'habits',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    name: text().notNull(),
    weekdays: jsonb().$type<number[]>().notNull(),
    targetPerDay: smallint().notNull(),
    reminderTime: text(),
    archived: boolean().notNull(),
    startDate: date().notNull(),
    pastSchedules: jsonb().$type<PastSchedule[]>().notNull(),
    skips: jsonb().$type<SkippedRange[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const habitLogs = pgTable(
  'habit_logs',
  {
    /** Derived from `habitId` and `date`. */
    id: uuid().primaryKey(),
    habitId: parentId(() => habits.id),
    date: date().notNull(),
    count: smallint().notNull(),
  },
  (table) => [index().on(table.habitId, table.date)],
);

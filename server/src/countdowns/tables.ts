import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

export const countdowns = pgTable(
  'countdowns',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    title: text().notNull(),
    emoji: text(),
    targetAt: instant().notNull(),
    targetDate: date(),
    archived: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

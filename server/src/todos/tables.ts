import { TODO_PRIORITIES, TODO_SORTS } from '@daycomb/core/todos';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

export const todoLists = pgTable(
  'todo_lists',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    sortBy: text({ enum: TODO_SORTS }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const todos = pgTable(
  'todos',
  {
    id: uuid().primaryKey(),
    listId: parentId(() => todoLists.id),
    title: text().notNull(),
    notes: text(),
    priority: text({ enum: TODO_PRIORITIES }).notNull(),
    dueDate: date(),
    reminderTime: text(),
    rrule: text(),
    sourceLink: text(),
    done: boolean().notNull(),
    doneAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.listId)],
);

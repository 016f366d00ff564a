import { boolean, index, pgTable } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { teamMembers } from '../business/tables';
import { parentId } from '../db/columns';

export const busySharing = pgTable(
  'busy_sharing',
  {
    id: parentId(() => teamMembers.id).primaryKey(),
    userId: parentId(() => users.id),
    isShared: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);

import { userKind } from '@daycomb/core/accounts';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { users } from './tables';

export const syncedUsers = defineSyncedTable({
  kind: userKind,
  table: users,
  fields: getTableColumns(users),
  viewers: sql`select ${users.id}`,
});

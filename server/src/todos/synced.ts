import { todoKind, todoListKind } from '@daycomb/core/todos';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { todoLists, todos } from './tables';

export const syncedTodoLists = defineSyncedTable({
  kind: todoListKind,
  table: todoLists,
  fields: getTableColumns(todoLists),
  viewers: sql`select ${todoLists.userId}`,
});

export const syncedTodos = defineSyncedTable({
  kind: todoKind,
  table: todos,
  fields: getTableColumns(todos),
  viewers: sql`select ${todoLists.userId} from ${todoLists} where ${todoLists.id} = ${todos.listId}`,
});

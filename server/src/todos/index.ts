import { createRecord } from '@daycomb/core/records';
import {
  clearDoneTodos,
  completeTodo,
  createInitialTodoList,
  createTodo,
  createTodoList,
  deleteTodo,
  deleteTodoList,
  reorderTodoLists,
  todoListKind,
  updateTodo,
  updateTodoList,
} from '@daycomb/core/todos';
import { and, eq } from 'drizzle-orm';
import type { ServerFeature } from '../feature';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { syncedTodoLists, syncedTodos } from './synced';
import { todoLists, todos } from './tables';

function loadTodoLists(write: UserWrite) {
  return write.loadWhere(syncedTodoLists, eq(todoLists.userId, write.userId));
}

async function prepareTodoEdit(write: UserWrite, { id, listId }: { id: string; listId?: string }) {
  await write.load(syncedTodos, id);
  if (listId) await write.load(syncedTodoLists, listId, 'share');
}

async function loadDoneTodos(write: UserWrite, { listId }: { listId: string }) {
  await write.load(syncedTodoLists, listId, 'share');
  await write.loadWhere(syncedTodos, and(eq(todos.listId, listId), eq(todos.done, true)));
}

export const todosFeature: ServerFeature = {
  syncedTables: [syncedTodoLists, syncedTodos],
  commands: [
    serveCommand(createTodoList, { prepare: loadTodoLists }),
    serveCommand(updateTodoList, { prepare: loadTodoLists }),
    serveCommand(reorderTodoLists, { prepare: loadTodoLists }),
    // The list's to-dos are not loaded: the foreign key deletes them.
    serveCommand(deleteTodoList, { prepare: loadTodoLists }),
    serveCommand(clearDoneTodos, { prepare: loadDoneTodos }),
    serveCommand(createTodo, { prepare: loadTodoLists }),
    serveCommand(updateTodo, { prepare: prepareTodoEdit }),
    serveCommand(completeTodo, { prepare: prepareTodoEdit }),
    serveCommand(deleteTodo, { prepare: prepareTodoEdit }),
  ],

  async onAccountCreated(write) {
    await write.apply([createRecord(todoListKind, createInitialTodoList(write.userId))]);
  },
};

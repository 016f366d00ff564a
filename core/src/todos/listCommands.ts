import Joi from 'joi';
import { sortBy } from '../collections';
import { createConflictError } from '../errors';
import { createRecord, defineCommand, deleteRecord, requireRecord, updateRecord } from '../records';
import type { Instant } from '../time';
import { idInputSchema, idSchema, instantSchema, textSchema } from '../validation';
import { listTodoLists, TODO_SORTS, todoKind, todoListKind, type TodoList } from './todo';

export const MAX_TODO_LIST_COUNT = 200;

const nameSchema = textSchema.max(60).label('Name');

export const createTodoList = defineCommand<Pick<TodoList, 'id' | 'name'>>({
  method: 'POST',
  path: '/todo-lists',
  schema: Joi.object({ id: idSchema.required(), name: nameSchema.required() }),
  getChanges(input, { userId, records }) {
    const lists = listTodoLists(records);
    if (lists.length >= MAX_TODO_LIST_COUNT) {
      throw createConflictError(`You can have up to ${MAX_TODO_LIST_COUNT} lists.`);
    }
    const sortOrder = (lists.at(-1)?.sortOrder ?? -1) + 1;
    return [createRecord(todoListKind, { ...input, userId, sortOrder, sortBy: 'dueDate' })];
  },
});

export const updateTodoList = defineCommand<
  Partial<Pick<TodoList, 'name' | 'sortBy'>> & { id: string }
>({
  method: 'PATCH',
  path: '/todo-lists/:id',
  schema: Joi.object({
    id: idSchema.required(),
    name: nameSchema,
    sortBy: Joi.valid(...TODO_SORTS),
  }),
  getChanges({ id, ...fields }, { records }) {
    requireRecord(records, todoListKind, id);
    return [updateRecord(todoListKind, id, fields)];
  },
});

/** A list that `ids` omits, such as one just added on another device, goes to the end. */
export const reorderTodoLists = defineCommand<{ ids: string[] }>({
  method: 'PUT',
  path: '/todo-lists/order',
  schema: Joi.object({
    ids: Joi.array().items(idSchema).max(MAX_TODO_LIST_COUNT).unique().required(),
  }),
  getChanges({ ids }, { records }) {
    const lists = sortBy(listTodoLists(records), ({ id }) =>
      ids.includes(id) ? ids.indexOf(id) : ids.length,
    );
    return lists.flatMap((list, sortOrder) =>
      list.sortOrder === sortOrder ? [] : [updateRecord(todoListKind, list.id, { sortOrder })],
    );
  },
});

export const deleteTodoList = defineCommand({
  method: 'DELETE',
  path: '/todo-lists/:id',
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    requireRecord(records, todoListKind, id);
    if (records.list(todoListKind).length === 1) {
      throw createConflictError('Your only list cannot be deleted.');
    }
    const todos = records.listBy(todoKind, 'listId', id);
    return [
      ...todos.map((todo) => deleteRecord(todoKind, todo.id)),
      deleteRecord(todoListKind, id),
    ];
  },
});

/** `doneUntil` spares what another device completed while this write was queued. */
export const clearDoneTodos = defineCommand<{ listId: string; doneUntil: Instant }>({
  method: 'POST',
  path: '/todo-lists/:listId/clear-done',
  schema: Joi.object({ listId: idSchema.required(), doneUntil: instantSchema.required() }),
  getChanges({ listId, doneUntil }, { records }) {
    requireRecord(records, todoListKind, listId);
    return records
      .listBy(todoKind, 'listId', listId)
      .filter(({ doneAt }) => doneAt !== null && doneAt <= doneUntil)
      .map(({ id }) => deleteRecord(todoKind, id));
  },
});

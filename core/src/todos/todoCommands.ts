import Joi from 'joi';
import { createInputError, createNotFoundError } from '../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  deriveId,
  requireRecord,
  updateRecord,
} from '../records';
import { rruleSchema } from '../recurrence';
import { addDays, type Instant, type LocalDate } from '../time';
import {
  createOptionalTextSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  sourceLinkSchema,
  textSchema,
  timeSchema,
} from '../validation';
import { findNextOccurrence } from './repeats';
import { listTodoLists, TODO_PRIORITIES, todoKind, todoListKind, type Todo } from './todo';

export const MAX_TODO_TITLE_LENGTH = 500;
export const MAX_TODO_NOTES_LENGTH = 10_000;

export type TodoFields = Omit<Todo, 'id' | 'done' | 'doneAt' | 'createdAt'>;

export const DEFAULT_TODO_FIELDS: Omit<TodoFields, 'listId' | 'title'> = {
  notes: null,
  priority: 'none',
  dueDate: null,
  reminderTime: null,
  rrule: null,
  sourceLink: null,
};

const todoDateSchema = dateSchema
  .pattern(/^(19|2)/)
  .message('{#label} must be between 1900 and 2999');

export const todoFieldSchemas = {
  listId: idSchema.label('List'),
  title: textSchema.max(MAX_TODO_TITLE_LENGTH).label('Title'),
  notes: createOptionalTextSchema(MAX_TODO_NOTES_LENGTH).label('Notes'),
  priority: Joi.valid(...TODO_PRIORITIES).label('Priority'),
  dueDate: todoDateSchema.allow(null).label('Due date'),
  reminderTime: timeSchema.allow(null).label('Reminder'),
  rrule: rruleSchema.allow(null),
  sourceLink: sourceLinkSchema,
};

function assertDueDateIfNeeded({ dueDate, reminderTime, rrule }: TodoFields): void {
  if (!dueDate && (reminderTime || rrule)) {
    throw createInputError({ dueDate: 'A reminder or a repeat needs a due date.' });
  }
}

/** `listId` defaults to the first list. `doneAt` and `createdAt` restore a deleted to-do. */
export const createTodo = defineCommand<Partial<Omit<Todo, 'done'>> & Pick<Todo, 'id' | 'title'>>({
  method: 'POST',
  path: '/todos',
  schema: Joi.object({
    id: idSchema.required(),
    ...todoFieldSchemas,
    title: todoFieldSchemas.title.required(),
    doneAt: instantSchema.allow(null),
    createdAt: instantSchema,
  }),
  getChanges({ listId, doneAt = null, ...fields }, { now, records }) {
    const list = listId ? records.get(todoListKind, listId) : listTodoLists(records)[0];
    if (!list) throw createNotFoundError('That list no longer exists.');
    const state = { listId: list.id, done: doneAt !== null, doneAt, createdAt: now };
    const todo = { ...DEFAULT_TODO_FIELDS, ...state, ...fields };
    assertDueDateIfNeeded(todo);
    return [createRecord(todoKind, todo)];
  },
});

/** `done: true` ends a repeating to-do; `completeTodo` moves it to its next occurrence. */
export const updateTodo = defineCommand<Partial<TodoFields> & { id: string; done?: boolean }>({
  method: 'PATCH',
  path: '/todos/:id',
  schema: Joi.object({ id: idSchema.required(), ...todoFieldSchemas, done: Joi.boolean() }),
  getChanges({ id, ...input }, { now, records }) {
    const todo = requireRecord(records, todoKind, id);
    if (input.listId) requireRecord(records, todoListKind, input.listId);

    const fields: Partial<Todo> =
      input.dueDate === null ? { reminderTime: null, rrule: null, ...input } : { ...input };
    if (input.done !== undefined) fields.doneAt = input.done ? (todo.doneAt ?? now) : null;
    assertDueDateIfNeeded({ ...todo, ...fields });
    return [updateRecord(todoKind, id, fields)];
  },
});

/** The id of the finished copy that completing the repeating `todo` at `doneAt` leaves behind. */
export function getDoneCopyId({ id, dueDate }: Todo, doneAt: Instant): string {
  return deriveId('todo', id, dueDate ?? '', doneAt);
}

interface CompletionInput {
  id: string;
  doneAt?: Instant;
  /** The occurrence that is completed. One that another device has completed changes nothing. */
  occurrenceDate?: LocalDate | null;
  /** The date on the device. Occurrences missed before it are dropped. */
  today?: LocalDate;
}

export const completeTodo = defineCommand<CompletionInput>({
  method: 'POST',
  path: '/todos/:id/complete',
  schema: Joi.object({
    id: idSchema.required(),
    doneAt: instantSchema,
    occurrenceDate: todoDateSchema.allow(null),
    today: todoDateSchema,
  }),
  getChanges(input, { now, records }) {
    const { id, doneAt = now, today = now.slice(0, 10) } = input;
    const todo = requireRecord(records, todoKind, id);
    const unchanged = [updateRecord(todoKind, id, {})];
    const finished = [updateRecord(todoKind, id, { done: true, doneAt })];
    if (todo.done) return unchanged;
    if (!todo.rrule || !todo.dueDate) return finished;

    const dueDate = input.occurrenceDate ?? todo.dueDate;
    if (dueDate < todo.dueDate) return unchanged;
    const nextOccurrence = findNextOccurrence(todo, dueDate < today ? today : addDays(dueDate, 1));
    if (!nextOccurrence) return finished;

    const copyId = getDoneCopyId(todo, doneAt);
    return [
      updateRecord(todoKind, id, nextOccurrence),
      createRecord(todoKind, { ...todo, id: copyId, dueDate, rrule: null, done: true, doneAt }),
    ];
  },
});

export const deleteTodo = defineCommand({
  method: 'DELETE',
  path: '/todos/:id',
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    requireRecord(records, todoKind, id);
    return [deleteRecord(todoKind, id)];
  },
});

import { sortBy } from '../collections';
import { defineKind, deriveId, type RecordIndex, type RecordReader } from '../records';
import type { Instant, LocalDate } from '../time';

/** Ascending. */
export const TODO_PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type TodoPriority = (typeof TODO_PRIORITIES)[number];

export const TODO_SORTS = ['dueDate', 'priority'] as const;
export type TodoSort = (typeof TODO_SORTS)[number];

/** Sorts after every date. */
const NO_DUE_DATE_KEY = 'none';

export interface TodoList {
  id: string;
  userId: string;
  name: string;
  /** The position among the tabs. */
  sortOrder: number;
  sortBy: TodoSort;
}

export interface Todo {
  id: string;
  listId: string;
  title: string;
  notes: string | null;
  priority: TodoPriority;
  dueDate: LocalDate | null;
  /** `HH:mm` on the due date, in the zone of the device. */
  reminderTime: string | null;
  /** An RRULE value whose first occurrence is `dueDate`. */
  rrule: string | null;
  /** The in-app path of what the to-do was made from, such as a chat message. */
  sourceLink: string | null;
  done: boolean;
  doneAt: Instant | null;
  createdAt: Instant;
}

export type DatedTodo = Todo & { dueDate: LocalDate };

function isOpenAndDated(todo: Todo): todo is DatedTodo {
  return !todo.done && todo.dueDate !== null;
}

export const todoListKind = defineKind<TodoList>('todoList');

// Today and the reminders need only the open to-dos that have a due date.
export const todoKind = defineKind<Todo>('todo', (todo) => {
  const month = (todo.doneAt ?? todo.createdAt).slice(0, 7);
  return isOpenAndDated(todo) ? null : month;
});

const openAndDatedIndex: RecordIndex<Todo, boolean> = {
  kind: todoKind,
  name: 'openAndDated',
  getKeys: (todo) => (isOpenAndDated(todo) ? [true] : []),
};

export function createInitialTodoList(userId: string): TodoList {
  const id = deriveId('todoList', userId);
  return { id, userId, name: 'Inbox', sortOrder: 0, sortBy: 'dueDate' };
}

export function listTodoLists(records: RecordReader): TodoList[] {
  return sortBy(
    records.list(todoListKind),
    ({ sortOrder }) => sortOrder,
    ({ id }) => id,
  );
}

function getDueDateKey({ dueDate }: Todo): string {
  return dueDate ?? NO_DUE_DATE_KEY;
}

function getPriorityKey({ priority }: Todo): number {
  return -TODO_PRIORITIES.indexOf(priority);
}

/** Ties are broken by the other sort, and then oldest first. */
export function sortTodos<Item extends Todo>(todos: Item[], sort: TodoSort): Item[] {
  const getKeys =
    sort === 'dueDate' ? [getDueDateKey, getPriorityKey] : [getPriorityKey, getDueDateKey];
  return sortBy<Item>(
    todos,
    ...getKeys,
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  );
}

export function listOpenDatedTodos(records: RecordReader): DatedTodo[] {
  return records.listByIndex(openAndDatedIndex, true).filter(isOpenAndDated);
}

/** The open to-dos that are due on `today` or overdue, by priority. */
export function listDueTodos(records: RecordReader, today: LocalDate): DatedTodo[] {
  const dueTodos = listOpenDatedTodos(records).filter(({ dueDate }) => dueDate <= today);
  return sortTodos(dueTodos, 'priority');
}

export function isTodoOverdue(todo: Todo, today: LocalDate): boolean {
  return isOpenAndDated(todo) && todo.dueDate < today;
}

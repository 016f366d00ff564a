import { requireRecord } from '@daycomb/core/records';
import {
  clearDoneTodos,
  completeTodo,
  createTodo,
  deleteTodo,
  getDoneCopyId,
  listTodoLists,
  todoKind,
  todoListKind,
  updateTodo,
  type Todo,
  type TodoFields,
} from '@daycomb/core/todos';
import { addDays, type LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { useClock } from '../clock';
import { askChoice, confirmDeletion, showMenu } from '../dialog';
import { playConfirmHaptic, showNotice, showUndoNotice } from '../feedback';
import { formatRelativeDate } from '../lists/format';
import { openLink } from '../navigation';
import { getRecords, runCommand } from '../records';
import { createId, getNow } from '../runtime';
import { setTodoDraft } from './draft';

/** The notice names the list, because the new to-do can be sorted out of view. */
export function addTodo(fields: Partial<TodoFields> & Pick<Todo, 'title' | 'listId'>): void {
  const id = createId();
  runCommand(createTodo, { id, ...fields });
  setTodoDraft('');
  const { name } = requireRecord(getRecords(), todoListKind, fields.listId);
  showNotice({
    message: t('lists.todos.addedNotice', { name }),
    action: { label: t('common.edit'), onPress: () => openLink(`/todos/${id}`) },
  });
}

export function completeOccurrence(
  todo: Todo,
  occurrenceDate: LocalDate | null,
  today: LocalDate,
): void {
  const { id, title, dueDate, rrule } = todo;
  const doneAt = getNow();
  runCommand(completeTodo, { id, doneAt, occurrenceDate, today });
  playConfirmHaptic();

  const updatedTodo = requireRecord(getRecords(), todoKind, id);
  if (updatedTodo.done || !updatedTodo.dueDate) {
    showUndoNotice(t('lists.todos.doneNotice', { title }), () =>
      runCommand(updateTodo, { id, done: false }),
    );
    return;
  }
  const date = formatRelativeDate(updatedTodo.dueDate, useClock.getState().today);
  showUndoNotice(t('lists.todos.repeatNotice', { title, date }), () => {
    runCommand(updateTodo, { id, dueDate, rrule });
    runCommand(deleteTodo, { id: getDoneCopyId(todo, doneAt) });
  });
}

export function toggleTodoDone(todo: Todo): void {
  if (todo.done) runCommand(updateTodo, { id: todo.id, done: false });
  else completeOccurrence(todo, todo.dueDate, useClock.getState().today);
}

export function deleteTodoWithUndo({ id, done: _done, ...fields }: Todo): void {
  runCommand(deleteTodo, { id });
  showUndoNotice(t('lists.todos.deletedNotice', { title: fields.title }), () =>
    runCommand(createTodo, { id: createId(), ...fields }),
  );
}

export async function confirmClearDone(listId: string, doneTodos: readonly Todo[]): Promise<void> {
  const doneTimes = doneTodos.flatMap(({ doneAt }) => doneAt ?? []);
  const doneUntil = doneTimes.sort().at(-1);
  const isConfirmed = await confirmDeletion(
    t('lists.todos.clearDoneQuestion', { count: doneTodos.length }),
  );
  if (isConfirmed && doneUntil) runCommand(clearDoneTodos, { listId, doneUntil });
}

async function askAndMoveTodo({ id, listId }: Todo): Promise<void> {
  const otherLists = listTodoLists(getRecords()).filter((list) => list.id !== listId);
  const targetList = await askChoice({
    title: t('lists.todos.move'),
    options: otherLists.map((list) => ({ value: list, label: list.name, icon: 'list' })),
  });
  if (!targetList) return;
  runCommand(updateTodo, { id, listId: targetList.id });
  showUndoNotice(t('lists.todos.movedNotice', { name: targetList.name }), () =>
    runCommand(updateTodo, { id, listId }),
  );
}

function rescheduleTodo({ id, title, dueDate }: Todo, dayOffset: number): void {
  const { today } = useClock.getState();
  const newDueDate = addDays(today, dayOffset);
  runCommand(updateTodo, { id, dueDate: newDueDate });
  const date = formatRelativeDate(newDueDate, today);
  showUndoNotice(t('lists.todos.dueNotice', { title, date }), () =>
    runCommand(updateTodo, { id, dueDate }),
  );
}

/** Shortcuts to what the editor also offers. */
export function showTodoMenu(todo: Todo): Promise<void> {
  const canReschedule = !todo.done && !todo.rrule;
  const canMove = listTodoLists(getRecords()).length > 1;
  return showMenu(todo.title, [
    canReschedule && {
      label: t('lists.todos.doToday'),
      icon: 'today',
      onPress: () => rescheduleTodo(todo, 0),
    },
    canReschedule && {
      label: t('lists.todos.doTomorrow'),
      icon: 'calendar',
      onPress: () => rescheduleTodo(todo, 1),
    },
    canMove && { label: t('lists.todos.move'), icon: 'list', onPress: () => askAndMoveTodo(todo) },
    {
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => deleteTodoWithUndo(todo),
    },
  ]);
}

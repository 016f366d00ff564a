import { beforeEach, expect, test } from 'vitest';
import { convertRepeatToRule, createRepeat } from '../../src/recurrence';
import {
  completeTodo,
  createTodo,
  getRepeatAnchorDate,
  listDueTodos,
  listTodoReminders,
  sortTodos,
  todoKind,
  updateTodo,
} from '../../src/todos';
import { createTestAccount } from '../lists/testAccount';

const MONTHLY_ON_THE_30TH = convertRepeatToRule(createRepeat('monthly'), '2027-01-30');

let account;
beforeEach(() => {
  account = createTestAccount();
});

function addTodo(fields) {
  return account.createItem(createTodo, { title: 'Pay rent', ...fields });
}

function completeAndGet(id, input = {}) {
  account.runCommand(completeTodo, { id, today: '2027-01-01', ...input });
  return account.records.get(todoKind, id);
}

test.each([
  ['dueDate', ['early low', 'late high', 'late none', 'undated high']],
  ['priority', ['late high', 'undated high', 'early low', 'late none']],
])('sorting by %s breaks ties with the other sort', (sort, expectedTitles) => {
  addTodo({ title: 'undated high', priority: 'high' });
  addTodo({ title: 'late none', dueDate: '2027-03-09' });
  addTodo({ title: 'late high', dueDate: '2027-03-09', priority: 'high' });
  addTodo({ title: 'early low', dueDate: '2027-03-02', priority: 'low' });
  const todos = sortTodos(account.records.list(todoKind), sort);
  expect(todos.map(({ title }) => title)).toEqual(expectedTitles);
});

test('the due to-dos are the open ones of today and earlier', () => {
  const expectedIds = [addTodo({ dueDate: '2026-11-01' }), addTodo({ dueDate: '2027-03-02' })];
  addTodo({ dueDate: '2027-03-03' });
  addTodo({});
  completeAndGet(addTodo({ dueDate: '2027-03-02' }));
  expect(listDueTodos(account.records, '2027-03-02').map(({ id }) => id)).toEqual(expectedIds);
});

test('monthly from the 30th falls on the last day of February and returns to the 30th', () => {
  const id = addTodo({ dueDate: '2027-01-30', rrule: MONTHLY_ON_THE_30TH });
  const dueDates = [completeAndGet(id).dueDate, completeAndGet(id).dueDate];
  expect(dueDates).toEqual(['2027-02-28', '2027-03-30']);
});

test('a rule shortened by February is described from its next full month', () => {
  expect(getRepeatAnchorDate(MONTHLY_ON_THE_30TH, '2027-02-28')).toBe('2027-03-30');
});

test('completing an occurrence leaves a finished copy that does not repeat', () => {
  completeAndGet(addTodo({ dueDate: '2027-03-01', rrule: 'FREQ=DAILY' }));
  expect(account.records.listBy(todoKind, 'done', true)).toMatchObject([
    { title: 'Pay rent', dueDate: '2027-03-01', rrule: null },
  ]);
});

test('a late completion drops the missed occurrences and keeps the interval', () => {
  const id = addTodo({ dueDate: '2027-03-01', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO' });
  expect(completeAndGet(id, { today: '2027-03-17' }).dueDate).toBe('2027-03-29');
});

test('a counted repeat ends after its last occurrence', () => {
  const id = addTodo({ dueDate: '2027-03-01', rrule: 'FREQ=DAILY;COUNT=3' });
  const doneStates = [1, 2, 3].map(() => completeAndGet(id).done);
  expect(doneStates).toEqual([false, false, true]);
});

test('an overdue repeating to-do still reminds at its coming occurrences', () => {
  addTodo({ dueDate: '2027-03-01', rrule: 'FREQ=WEEKLY;BYDAY=MO', reminderTime: '19:00' });
  const dates = listTodoReminders(account.records, '2027-03-03').map(({ date }) => date);
  expect(dates).toEqual(['2027-03-08', '2027-03-15']);
});

test('a reminder without a due date is refused', () => {
  expect(() => addTodo({ reminderTime: '09:00' })).toThrow(/needs a due date/);
});

test('clearing the due date clears the reminder and the repeat', () => {
  const id = addTodo({ dueDate: '2027-03-01', rrule: 'FREQ=DAILY', reminderTime: '09:00' });
  account.runCommand(updateTodo, { id, dueDate: null });
  expect(account.records.get(todoKind, id)).toMatchObject({ rrule: null, reminderTime: null });
});

test.each(['https://example.com', '//example.com', 'settings'])(
  'the source link %s is refused because it is not an in-app path',
  (sourceLink) => {
    expect(() => addTodo({ sourceLink })).toThrow(/in-app path/);
  },
);

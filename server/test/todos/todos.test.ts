import { randomUUID } from 'node:crypto';
import { sortBy } from '@daycomb/core/collections';
import { todoKind, todoListKind } from '@daycomb/core/todos';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

function createTodo(fields = {}, owner = user) {
  return owner.call('POST', '/todos', { id: randomUUID(), title: 'Pay rent', ...fields });
}

function createList(name) {
  return user.call('POST', '/todo-lists', { id: randomUUID(), name });
}

async function listNames() {
  const lists = await user.listRecords(todoListKind);
  return sortBy(lists, ({ sortOrder }) => sortOrder).map(({ name }) => name);
}

test('a new account has one list', async () => {
  expect(await listNames()).toEqual(['Inbox']);
});

test('the only list cannot be deleted', async () => {
  const [{ id }] = await user.listRecords(todoListKind);
  expect((await user.request('DELETE', `/todo-lists/${id}`)).status).toBe(409);
});

test('reordering puts a list that it does not name at the end', async () => {
  const [home, work] = [await createList('Home'), await createList('Work')];
  await user.call('PUT', '/todo-lists/order', { ids: [work.id, randomUUID(), home.id] });
  expect(await listNames()).toEqual(['Work', 'Home', 'Inbox']);
});

test('the feed carries the to-do that a write answered with', async () => {
  const todo = await createTodo({
    notes: 'Ref 42',
    priority: 'high',
    dueDate: '2027-03-01',
    reminderTime: '09:00',
    rrule: 'FREQ=MONTHLY',
    sourceLink: `/chats/${randomUUID()}?seq=4`,
  });
  expect(await user.listRecords(todoKind)).toEqual([todo]);
});

test('deleting a list removes its to-dos from the feed', async () => {
  const list = await createList('Home');
  const { id } = await createTodo({ listId: list.id });
  const { cursor } = await user.pullChanges();
  await user.call('DELETE', `/todo-lists/${list.id}`);
  expect((await user.pullChanges(cursor)).changes).toContainEqual({
    kind: 'todo',
    id,
    record: null,
  });
});

test('one occurrence completed on two devices advances once', async () => {
  const { id, dueDate } = await createTodo({ dueDate: '2027-03-01', rrule: 'FREQ=DAILY' });
  const completion = { occurrenceDate: dueDate, today: dueDate };
  await Promise.all([1, 2].map(() => user.call('POST', `/todos/${id}/complete`, completion)));
  expect(sortBy(await user.listRecords(todoKind), (todo) => todo.dueDate)).toMatchObject([
    { dueDate: '2027-03-01', done: true },
    { dueDate: '2027-03-02', done: false, id },
  ]);
});

test('reopening a to-do clears its completion time', async () => {
  const { id } = await createTodo({ doneAt: '2027-03-01T10:00:00Z' });
  const todo = await user.call('PATCH', `/todos/${id}`, { done: false });
  expect(todo).toMatchObject({ done: false, doneAt: null });
});

test('clearing spares open to-dos and those completed later', async () => {
  const { listId } = await createTodo({ title: 'Cleared', doneAt: '2027-03-01T10:00:00Z' });
  await createTodo({ title: 'Later', doneAt: '2027-03-01T11:00:00Z' });
  await createTodo({ title: 'Open' });
  await user.call('POST', `/todo-lists/${listId}/clear-done`, {
    doneUntil: '2027-03-01T10:00:00Z',
  });
  const titles = (await user.listRecords(todoKind)).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Later', 'Open']);
});

test("every write to another user's list or to-do is a 404", async () => {
  const { id, listId } = await createTodo();
  const otherUser = await server.createUser();
  const ownTodo = await createTodo({}, otherUser);
  const requests = [
    ['POST', '/todos', { id: randomUUID(), title: 'Mine', listId }],
    ['PATCH', `/todos/${ownTodo.id}`, { listId }],
    ['PATCH', `/todos/${id}`, { title: 'Mine' }],
    ['POST', `/todos/${id}/complete`],
    ['DELETE', `/todos/${id}`],
    ['PATCH', `/todo-lists/${listId}`, { name: 'Mine' }],
    ['POST', `/todo-lists/${listId}/clear-done`, { doneUntil: '2090-01-01T00:00:00Z' }],
    ['DELETE', `/todo-lists/${listId}`],
  ];
  const responses = await Promise.all(requests.map((request) => otherUser.request(...request)));
  expect(responses.map(({ status }) => status)).toEqual(requests.map(() => 404));
});

import { randomUUID } from 'node:crypto';
import { todoKind } from '@daycomb/core/todos';
import { expect, test } from './support/fixtures';

let user;
let phone;
test.beforeEach(async ({ openPhone, stack }) => {
  user = await stack.createUser();
  phone = await openPhone(user, { now: '2027-01-30T10:00:00Z' });
});

function createTodo(title, fields = {}) {
  return user.call('POST', '/todos', { id: randomUUID(), title, ...fields });
}

function getCheckbox(name) {
  return phone.page.getByRole('checkbox', { name });
}

/** By position on screen, because a recycling list does not keep its rows in document order. */
function listTitles() {
  return phone.page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

test('a to-do that repeats monthly from the 30th still happens in February', async () => {
  await phone.tapButton('Add');
  await phone.tapButton('To-do');
  await phone.fillField('Title', 'Pay rent');
  await phone.selectOption('Repeats', /30/);
  await phone.tapButton('Save');

  await getCheckbox('Pay rent').click();
  await phone.tapTab('Lists');
  await expect(phone.getText('Sun 28 Feb')).toBeVisible();
  await getCheckbox('Pay rent').click();

  await expect(phone.getText('Tue 30 Mar')).toBeVisible();
});

test('an overdue to-do shows on Today, and its completion can be undone', async () => {
  await createTodo('Return books', { dueDate: '2026-11-02' });
  await expect(phone.getText('Overdue | Mon 2 Nov 2026')).toBeVisible();

  await getCheckbox('Return books').click();
  await expect(phone.getText('No to-dos due today')).toBeVisible();
  await phone.tapButton('Undo');

  await expect(getCheckbox('Return books')).not.toBeChecked();
});

test('undoing a repeating to-do restores it and leaves no finished copy', async () => {
  const todo = await createTodo('Water plants', {
    dueDate: '2027-01-30',
    rrule: 'FREQ=DAILY;COUNT=5',
  });
  await getCheckbox('Water plants').click();
  await expect.poll(() => user.listRecords(todoKind)).toHaveLength(2);

  await phone.tapButton('Undo');

  await expect.poll(() => user.listRecords(todoKind)).toEqual([todo]);
});

test('a deleted to-do comes back whole with Undo', async () => {
  const todo = await createTodo('Call Mum', { notes: 'About Sunday', priority: 'high' });
  await phone.tapTab('Lists');
  await phone.tapButton(/^Edit Call Mum/);
  await phone.tapButton('Delete');
  await expect.poll(() => user.listRecords(todoKind)).toEqual([]);

  await phone.tapButton('Undo');

  await expect
    .poll(() => user.listRecords(todoKind))
    .toEqual([{ ...todo, id: expect.any(String) }]);
});

test('a list sorts by due date or by priority', async () => {
  await createTodo('Urgent', { priority: 'high', dueDate: '2027-02-20' });
  await createTodo('Soon', { priority: 'low', dueDate: '2027-02-01' });
  await phone.tapTab('Lists');
  await expect.poll(listTitles).toEqual(['Soon', 'Urgent']);

  await phone.tapButton('By due date');

  await expect.poll(listTitles).toEqual(['Urgent', 'Soon']);
});

test('a list is created, renamed, reordered and deleted', async () => {
  const listTabs = phone.page.getByRole('tab', { name: /^(Inbox|Garden)$/ });
  await phone.tapTab('Lists');
  await phone.tapButton('Edit lists');
  await phone.tapButton('New list');
  await phone.fillField('Name', 'Yard');
  await phone.tapButton('Save');
  await phone.tapButton(/^Yard/);
  await phone.fillField('Name', 'Garden');
  await phone.tapButton('Save');
  await phone.tapButton('Move Garden up');
  await phone.tapButton('Back');
  await expect(listTabs).toHaveText(['Garden', 'Inbox']);

  await phone.tapButton('Edit lists');
  await phone.tapButton(/^Garden/);
  await phone.tapButton('Delete');
  await phone.dialog.getByRole('button', { name: 'Delete' }).click();
  await phone.tapButton('Back');

  await expect(listTabs).toHaveText(['Inbox']);
});

test('a to-do typed offline and moved to another list arrives in that list', async () => {
  const list = await user.call('POST', '/todo-lists', { id: randomUUID(), name: 'Shopping' });
  await phone.tapTab('Lists');
  await expect(phone.getText('Shopping')).toBeVisible();
  await phone.goOffline();
  await phone.fillField('Add or search', 'Lemons');
  await phone.page.keyboard.press('Enter');
  await phone.tapButton('Edit Lemons');
  await phone.selectOption('List', 'Shopping');
  await phone.tapButton('Save');

  await phone.goOnline();

  await expect
    .poll(() => user.listRecords(todoKind))
    .toMatchObject([{ title: 'Lemons', listId: list.id }]);
});

test("Done on a to-do's reminder completes it", async () => {
  await phone.tapButton('Add a to-do');
  await phone.fillField('Title', 'Defrost dinner');
  await phone.pickDateOrTime('Reminder', '15:00');
  await phone.tapButton('Save');
  await expect
    .poll(() => phone.listPendingReminders())
    .toMatchObject([{ fireAt: '2027-01-30T15:00:00.000Z' }]);

  await phone.advanceClockTo('2027-01-30T15:01:00Z');
  await phone.notifications.getByRole('button', { name: 'Done' }).click();

  await expect.poll(() => user.listRecords(todoKind)).toMatchObject([{ done: true }]);
});

test('the editor takes initial values from its route and links to their source', async () => {
  const values = {
    title: 'Book a table',
    dueDate: '2027-01-30',
    notes: 'For six',
    sourceLink: '/settings',
  };
  await phone.openLink(`/todos?${new URLSearchParams(values)}`);
  await phone.tapButton('Save');
  await expect.poll(() => user.listRecords(todoKind)).toMatchObject([values]);

  await phone.tapButton('Edit Book a table');
  await phone.tapButton('Open the message');

  await expect(phone.getButton('Delete account')).toBeVisible();
});

test('a long list scrolls to a to-do that arrived while another segment was shown', async () => {
  for (let number = 1; number <= 60; number++) await createTodo(`Errand ${number}`);
  await phone.tapTab('Lists');
  await expect(phone.getText('60 to do')).toBeVisible();
  await phone.tapTab('Habits');
  await createTodo('Newest');
  await phone.tapTab('To-dos');
  await expect(phone.getText('61 to do')).toBeVisible();

  await phone.page.mouse.move(200, 300);

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(getCheckbox('Newest')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a long list mounts no more rows while its tab is hidden', async () => {
  for (let number = 1; number <= 60; number++) await createTodo(`Errand ${number}`);
  await phone.tapTab('Lists');
  await expect(phone.getText('60 to do')).toBeVisible();

  await phone.tapTab('Today');
  await phone.tapTab('Calendar');

  const mountedRows = phone.page.getByRole('checkbox', { name: 'Errand', includeHidden: true });
  expect(await mountedRows.count()).toBeLessThan(30);
});

async function scrollToTodo(title) {
  await phone.page.mouse.move(195, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(getCheckbox(title)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function searchLongList() {
  await createTodo('First errand', { dueDate: '2027-02-01' });
  for (let index = 0; index < 110; index++) await createTodo('Errand', { dueDate: '2027-02-02' });
  await createTodo('Last errand', { dueDate: '2027-02-03' });
  await phone.tapTab('Lists');
  await expect(phone.getText(/^112 /)).toBeVisible();
  await phone.fillField('Add or search', 'err');
}

test('the last of many search results is reached by scrolling', async () => {
  await searchLongList();
  await scrollToTodo('Last errand');
  await expect(getCheckbox('First errand')).not.toBeInViewport();
});

test('a changed search shows its first result', async () => {
  await searchLongList();
  await scrollToTodo('Last errand');
  await phone.fillField('Add or search', 'errand');
  await expect(getCheckbox('First errand')).toBeInViewport();
});

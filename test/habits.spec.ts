import { randomUUID } from 'node:crypto';
import { habitKind, habitLogKind } from '@daycomb/core/habits';
import { signInAs } from '../dev/server/apiClient';
import { expect, test } from './support/fixtures';

const HABIT_LIMIT_MESSAGE = /The Free plan allows up to 5 habits/;

let user;
test.beforeEach(async ({ stack }) => {
  user = await stack.createUser();
});

/** 1 March 2027 is a Monday. */
function toMarchInstant(day, time = '10:00') {
  return `2027-03-${String(day).padStart(2, '0')}T${time}:00Z`;
}

async function createHabit(fields = {}, tickedDates = []) {
  const id = randomUUID();
  await user.call('POST', '/habits', { id, name: 'Read', startDate: '2027-03-01', ...fields });
  for (const date of tickedDates) await user.call('POST', `/habits/${id}/ticks`, { date });
}

async function createNumberedHabits(count) {
  for (let number = 1; number <= count; number++) await createHabit({ name: `Habit ${number}` });
}

function getCheckbox(phone, name = 'Read') {
  return phone.page.getByRole('checkbox', { name });
}

async function openHabitEditor(phone, name) {
  await phone.tapButton('Add');
  await phone.tapButton('Habit');
  await phone.fillField('Name', name);
}

async function openHabitList(phone) {
  await phone.tapTab('Lists');
  await phone.tapTab('Habits');
}

async function tickOnDay(phone, marchDay) {
  await phone.advanceClockTo(toMarchInstant(marchDay, '18:00'));
  await expect(getCheckbox(phone)).not.toBeChecked();
  await getCheckbox(phone).click();
}

test('acceptance 4: three days in a row make a streak of 3, and a missed day resets it to 1', async ({
  openPhone,
}) => {
  const phone = await openPhone(user, { now: toMarchInstant(1) });
  await openHabitEditor(phone, 'Read');
  await phone.tapButton('Save');

  for (const marchDay of [1, 2, 3]) await tickOnDay(phone, marchDay);
  await expect(getCheckbox(phone)).toContainText('3 days');

  await tickOnDay(phone, 5);
  await expect(getCheckbox(phone)).toContainText('1 day');
  await openHabitList(phone);
  await expect(phone.getButton('Open Read: streak 1, best 3')).toBeVisible();
});

test('acceptance 5: a weekday habit ticked on Friday and Monday keeps its streak', async ({
  openPhone,
}) => {
  const phone = await openPhone(user, { now: toMarchInstant(5) });
  await openHabitEditor(phone, 'Read');
  await phone.page.getByRole('radio', { name: 'Mon to Fri' }).click();
  await phone.tapButton('Save');
  await tickOnDay(phone, 5);

  await phone.advanceClockTo(toMarchInstant(6));
  await expect(phone.getText('No habits due today')).toBeVisible();
  await tickOnDay(phone, 8);

  await expect(getCheckbox(phone)).toContainText('2 days');
});

test('acceptance 6: adding a sixth habit on Free opens Plans', async ({ openPhone }) => {
  await createNumberedHabits(4);
  const phone = await openPhone(user);
  await expect(getCheckbox(phone, 'Habit 4')).toBeVisible();
  await openHabitEditor(phone, 'Habit 5');
  await phone.tapButton('Save');

  await phone.tapButton('Add');
  await phone.tapButton('Habit');

  await expect(phone.page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect(phone.getText(HABIT_LIMIT_MESSAGE)).toBeVisible();
});

test('a habit made offline is refused if another device reached the limit first', async ({
  openPhone,
}) => {
  await createNumberedHabits(4);
  const phone = await openPhone(user);
  await expect(getCheckbox(phone, 'Habit 4')).toBeVisible();
  await phone.goOffline();
  await openHabitEditor(phone, 'Made offline');
  await phone.tapButton('Save');
  await createHabit({ name: 'Made elsewhere' });

  await phone.goOnline();

  await expect(phone.getText(HABIT_LIMIT_MESSAGE).first()).toBeVisible();
  expect(await user.listRecords(habitKind)).toHaveLength(5);
});

test('after a downgrade only the habits above the limit are marked read-only', async ({
  openPhone,
  stack,
}) => {
  user = await stack.createUser('pro');
  await createNumberedHabits(6);
  const phone = await openPhone(await signInAs(stack.url, user.session.user.handle, 'free'));

  await expect(getCheckbox(phone, 'Read-only')).toHaveText([/Habit 6/]);
  await getCheckbox(phone, 'Habit 6').click();

  await expect(phone.getText(HABIT_LIMIT_MESSAGE)).toBeVisible();
});

test('Today turns over at midnight while the app is open', async ({ openPhone }) => {
  await createHabit({}, ['2027-03-01']);
  await user.call('POST', '/todos', { id: randomUUID(), title: 'Pack', dueDate: '2027-03-02' });
  const phone = await openPhone(user, { now: toMarchInstant(1, '23:55') });
  await expect(getCheckbox(phone)).toBeChecked();
  await expect(phone.getText('No to-dos due today')).toBeVisible();

  await phone.advanceClockTo(toMarchInstant(2, '00:00'));

  await expect(getCheckbox(phone)).not.toBeChecked();
  await expect(getCheckbox(phone, 'Pack')).toBeVisible();
});

test("Monday's 23:00 reminder answered on Tuesday at 00:10 is logged on Monday", async ({
  openPhone,
}) => {
  await createHabit({ reminderTime: '23:00' });
  const phone = await openPhone(user, { now: toMarchInstant(1, '22:00') });
  await expect.poll(() => phone.listPendingReminders()).not.toEqual([]);

  await phone.advanceClockTo(toMarchInstant(2, '00:10'));
  await phone.notifications.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => user.listRecords(habitLogKind))
    .toMatchObject([{ date: '2027-03-01', count: 1 }]);
});

test('a met habit does not remind until the next day', async ({ openPhone }) => {
  await createHabit({ reminderTime: '20:00' });
  const phone = await openPhone(user, { now: toMarchInstant(1) });
  async function getNextReminderTime() {
    return (await phone.listPendingReminders()).map(({ fireAt }) => fireAt).sort()[0];
  }
  await expect.poll(getNextReminderTime).toBe('2027-03-01T20:00:00.000Z');

  await getCheckbox(phone).click();

  await expect.poll(getNextReminderTime).toBe('2027-03-02T20:00:00.000Z');
});

test("offline ticks survive a restart and add to another device's", async ({ openPhone }) => {
  await createHabit({ targetPerDay: 8 });
  const phone = await openPhone(user, { now: toMarchInstant(1) });
  await expect(getCheckbox(phone)).toContainText('0 of 8');
  await phone.goOffline();
  for (let tapIndex = 0; tapIndex < 3; tapIndex++) await getCheckbox(phone).click();
  await phone.tapButton('Undo');
  await phone.restartApp();
  await expect(getCheckbox(phone)).toContainText('2 of 8');
  const [{ id }] = await user.listRecords(habitKind);
  await user.call('POST', `/habits/${id}/ticks`, { date: '2027-03-01' });

  await phone.goOnline();

  await expect(getCheckbox(phone)).toContainText('3 of 8');
});

test.describe('with Wednesday 3 March missed', () => {
  let phone;
  test.beforeEach(async ({ openPhone }) => {
    await createHabit({}, ['2027-03-01', '2027-03-02', '2027-03-04']);
    phone = await openPhone(user, { now: toMarchInstant(4) });
    await openHabitList(phone);
    await expect(phone.getButton('Open Read: streak 1, best 2')).toBeVisible();
  });

  test('filling it in from the chart joins the streaks', async () => {
    const chart = phone.getButton(/^Choose a day/);
    const { width, height } = await chart.boundingBox();
    // The third of seven rows, in the last of twelve columns.
    await chart.click({ position: { x: 0.91 * width, y: 0.37 * height } });
    await expect(phone.getText('Wednesday 3 March')).toBeVisible();
    await phone.tapButton('Add a tick');
    await phone.tapButton('Back');

    await expect(phone.getButton('Open Read: streak 4, best 4')).toBeVisible();
  });

  test('skipping it keeps the streak', async () => {
    await phone.tapButton(/^Open Read/);
    await phone.page.getByRole('radio', { name: 'Wednesday 3 March: Missed' }).click();
    await phone.tapSwitch('Skip this day');
    await phone.tapButton('Back');

    await expect(phone.getButton('Open Read: streak 3, best 3')).toBeVisible();
  });

  test('a break from that day keeps the streak through the holiday', async () => {
    await phone.tapButton('Take a break');
    await phone.pickDateOrTime('First day', '2027-03-03');
    await phone.pickDateOrTime('Last day', '2027-03-14');
    await phone.tapButton('Save');

    await tickOnDay(phone, 15);

    await expect(phone.getButton('Open Read: streak 4, best 4')).toBeVisible();
  });

  test('the habit returns from a week in the archive with its streaks', async () => {
    await phone.tapButton(/^Open Read/);
    await phone.tapButton('More');
    await phone.tapButton('Archive');
    await phone.advanceClockTo(toMarchInstant(11));

    await phone.tapButton('Archive (1)');
    await phone.tapButton(/^Read/);
    await phone.tapButton('Restore');
    await phone.tapButton('Back');
    await phone.tapButton('Back');

    await expect(phone.getButton('Open Read: streak 1, best 2')).toBeVisible();
  });
});

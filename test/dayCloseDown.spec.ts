import { randomUUID } from 'node:crypto';
import { habitLogKind } from '@daycomb/core/habits';
import { startTimer } from '../server/test/business/support';
import { createTestBusiness, getRelativeDate } from '../server/test/documents/support';
import { addPickUp, getClockOptions, getInstantToday, getInstantTomorrow } from './daySupport';
import { expect, test } from './support/fixtures';

const EVENING = getClockOptions('19:00');

function addHabit(user) {
  const fields = { name: 'Water', targetPerDay: 3, startDate: getRelativeDate(-1) };
  return user.call('POST', '/habits', { id: randomUUID(), ...fields });
}

async function addCompletedJob(business, fields = {}) {
  const job = await business.createJob({ title: 'Fuse board', ...fields });
  await business.logTime(job.id, 90);
  await business.owner.call('PATCH', `/jobs/${job.id}`, { status: 'completed' });
}

test('close-down: each item is one tap from done and clears itself', async ({
  stack,
  openPhone,
}) => {
  const business = await createTestBusiness(stack);
  const { owner, clientEmail } = business;
  await addCompletedJob(business);
  await startTimer(owner, await business.createJob(), getInstantToday('00:00'));
  await business.createSent({ issueDate: getRelativeDate(-20), dueDate: getRelativeDate(-6) });
  await addHabit(owner);
  await addPickUp(owner, {
    title: 'Drop-off',
    start: getInstantTomorrow('08:45'),
    end: getInstantTomorrow('09:00'),
  });
  const phone = await openPhone(owner, EVENING);
  await expect(phone.getText('5 left')).toBeVisible();

  await phone.tapButton('Stop: Rewire');
  await expect(phone.getText('4 left')).toBeVisible();

  await phone.tapButton('Invoice: Fuse board');
  await expect(phone.getText('INV-0002')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('3 left')).toBeVisible();

  await phone.tapButton('Remind about INV-0001');
  await expect(phone.getText('2 left')).toBeVisible();
  await expect.poll(() => stack.standIns.mailbox.listMail(clientEmail)).toHaveLength(1);

  await phone.tapButton('Done: Water');
  await expect(phone.getText('1 left')).toBeVisible();
  await expect.poll(() => owner.listRecords(habitLogKind)).toMatchObject([{ count: 3 }]);

  await expect(phone.getText('Leave by 08:15')).toBeVisible();
  await phone.tapButton('Got it: Drop-off');
  await expect(phone.getText('Close-down')).toHaveCount(0);
});

test('close-down: the card appears at 18:00', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  await addHabit(user);
  const phone = await openPhone(user, getClockOptions('17:50'));
  await expect(phone.getText('Water')).toBeVisible();
  await expect(phone.getText('Close-down')).toHaveCount(0);

  await phone.advanceClockTo(getInstantToday('18:00'));

  await expect(phone.getText('Close-down')).toBeVisible();
});

test('close-down: Undo restores a completed habit', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  await addHabit(user);
  const phone = await openPhone(user, EVENING);
  await phone.tapButton('Done: Water');

  await phone.tapButton('Undo');

  await expect(phone.getText('Habit | 0 of 3')).toBeVisible();
});

test('close-down: a worker is not asked to invoice', async ({ stack, openPhone }) => {
  const business = await createTestBusiness(stack);
  const worker = await business.addMember('worker');
  await addCompletedJob(business, { assigneeIds: [worker.id] });
  await addHabit(worker);

  const phone = await openPhone(worker, EVENING);

  await expect(phone.getText('1 left')).toBeVisible();
  await expect(phone.getButton('Invoice: Fuse board')).toHaveCount(0);
});

import { addPickUp, createTeamWithJob, getClockOptions, getInstantToday } from './daySupport';
import { openJob } from './support/business';
import { expect, test } from './support/fixtures';

async function startTimerBeforePickUp(stack, openPhone, eventFields = {}) {
  const { worker } = await createTeamWithJob(stack);
  const event = await addPickUp(worker, eventFields);
  const phone = await openPhone(worker, getClockOptions('12:35'));
  await openJob(phone, 'Rewire kitchen');
  await phone.tapButton('Start timer');
  return { phone, worker, event };
}

function pollPendingAlerts(phone) {
  return expect.poll(async () =>
    (await phone.listPendingReminders()).map(
      ({ title, fireAt }) => `${fireAt.slice(11, 16)} ${title}`,
    ),
  );
}

test.afterEach(({ stack }) => stack.standIns.travel.setState('up'));

test('pack up: a running timer shows when to stop, and alerts then', async ({
  stack,
  openPhone,
}) => {
  const { phone } = await startTimerBeforePickUp(stack, openPhone);
  await expect(phone.getText('Pack up by 14:45')).toBeVisible();
  await expect(phone.getText('School pick-up is 20 min from here')).toBeVisible();
  await pollPendingAlerts(phone).toEqual(['14:45 Pack up now']);

  await phone.advanceClockTo(getInstantToday('14:45'));

  await expect(phone.notifications).toContainText('School pick-up is 20 min from here');
  await expect(phone.page.getByRole('group', { name: 'timer' })).toContainText('Pack up now');
});

test('pack up: the alert replaces "leave now" until the timer stops', async ({
  stack,
  openPhone,
}) => {
  const { phone } = await startTimerBeforePickUp(stack, openPhone, { travelAlert: true });
  await pollPendingAlerts(phone).toEqual(['14:45 Pack up now']);

  await phone.tapButton('Stop timer');

  await pollPendingAlerts(phone).toEqual(['14:45 Leave now for School pick-up']);
});

test('pack up: the time follows a change to the next entry', async ({ stack, openPhone }) => {
  const { phone, worker, event } = await startTimerBeforePickUp(stack, openPhone);
  await expect(phone.getText('Pack up by 14:45')).toBeVisible();

  await worker.call('PATCH', `/events/${event.id}`, { start: getInstantToday('15:00') });

  await expect(phone.getText('Pack up by 14:30')).toBeVisible();
  await pollPendingAlerts(phone).toEqual(['14:30 Pack up now']);
});

test('pack up: the time and the alert survive an offline restart', async ({ stack, openPhone }) => {
  const { phone } = await startTimerBeforePickUp(stack, openPhone);
  await expect(phone.getText('Pack up by 14:45')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();

  await expect(phone.getText('Pack up by 14:45')).toBeVisible();
  await pollPendingAlerts(phone).toEqual(['14:45 Pack up now']);
});

test('pack up: a routing failure is shown and retried', async ({ stack, openPhone }) => {
  stack.standIns.travel.setState('down');
  const { phone } = await startTimerBeforePickUp(stack, openPhone);
  await expect(phone.getText('Travel time from this job unavailable')).toBeVisible();

  stack.standIns.travel.setState('up');
  await phone.advanceClockTo(getInstantToday('12:45'));

  await expect(phone.getText('Pack up by 14:45')).toBeVisible();
});

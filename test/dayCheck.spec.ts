import { busySharingKind } from '@daycomb/core/day';
import { createCalendarWithMembers } from '../dev/server/sharing/sharingClient';
import {
  addPickUp,
  createTeamWithJob,
  getClockOptions,
  getInstantToday,
  getInstantTomorrow,
} from './daySupport';
import { expect, test } from './support/fixtures';

const MORNING = getClockOptions('08:00');
const LATE_TEXT = '12 minutes late for School pick-up';

async function openEventEditor(phone, event) {
  await phone.openLink(`/events/${event.id}`);
  await phone.tapButton('Edit');
}

async function openNewJobEditor(phone, startTime) {
  await phone.tapTab('Business');
  await phone.tapButton('New job');
  await phone.pickDateOrTime('Starts time', startTime);
}

function moveJob({ owner, job }, time) {
  return owner.call('PATCH', `/jobs/${job.id}`, { scheduledAt: getInstantToday(time) });
}

test.afterEach(({ stack }) => stack.standIns.travel.setState('up'));

test('day check: the event editor shows a short gap and an overlap', async ({
  stack,
  openPhone,
}) => {
  const { worker } = await createTeamWithJob(stack);
  const event = await addPickUp(worker);
  const phone = await openPhone(worker, MORNING);
  await openEventEditor(phone, event);
  await expect(phone.getText(/ \| no clashes$/)).toBeVisible();

  await phone.pickDateOrTime('Starts time', '14:08');
  await expect(phone.getText(LATE_TEXT)).toBeVisible();
  await expect(phone.getText('20 min drive from Rewire kitchen')).toBeVisible();

  await phone.pickDateOrTime('Starts time', '13:30');
  await expect(phone.getText('Rewire kitchen overlaps School pick-up')).toBeVisible();
});

test('day check: without a travel time the editor does not claim "no clashes"', async ({
  stack,
  openPhone,
}) => {
  stack.standIns.travel.setState('down');
  const { worker } = await createTeamWithJob(stack);
  const event = await addPickUp(worker);
  const phone = await openPhone(worker, MORNING);

  await openEventEditor(phone, event);

  await expect(phone.getText(/no overlaps \| travel time unavailable$/)).toBeVisible();
});

test('day check: the job editor checks the day of each assignee', async ({ stack, openPhone }) => {
  const { owner } = await createTeamWithJob(stack);
  await addPickUp(owner, { start: getInstantToday('14:15') });
  const phone = await openPhone(owner, MORNING);

  await openNewJobEditor(phone, '13:30');
  await phone.toggleOptions('Assignees', ['Alex']);

  await expect(phone.getText('New job overlaps School pick-up')).toBeVisible();
  await expect(phone.getText('Rewire kitchen overlaps New job')).toBeVisible();
});

test('day check: private entries count only after an opt-in, and only as "busy"', async ({
  stack,
  openPhone,
}) => {
  const { owner, worker } = await createTeamWithJob(stack);
  await addPickUp(worker);
  const ownerPhone = await openPhone(owner, MORNING);
  await openNewJobEditor(ownerPhone, '15:00');
  await ownerPhone.toggleOptions('Assignees', ['Alex']);
  await expect(ownerPhone.getText('Alex | no clashes | busy times not shared')).toBeVisible();
  await ownerPhone.toggleOptions('Assignees', ['Alex']);

  const workerPhone = await openPhone(worker, MORNING);
  await workerPhone.tapButton('Settings');
  await workerPhone.tapSwitch('Share busy times with Sparks');
  await expect.poll(() => worker.listRecords(busySharingKind)).toMatchObject([{ isShared: true }]);
  await ownerPhone.toggleOptions('Assignees', ['Alex']);

  await expect(ownerPhone.getText('Busy')).toBeVisible();
  await expect(ownerPhone.getText('15:15 – 16:00')).toBeVisible();
  await expect(ownerPhone.page.getByText(/School/)).toHaveCount(0);
});

test('day check: the business menu starts and stops sharing busy times', async ({
  stack,
  openPhone,
}) => {
  const { worker } = await createTeamWithJob(stack);
  const phone = await openPhone(worker, MORNING);
  await phone.tapTab('Business');

  await phone.tapButton('Business menu');
  await phone.tapButton('Share my busy times');
  await phone.tapButton('Share busy times');
  await expect.poll(() => worker.listRecords(busySharingKind)).toMatchObject([{ isShared: true }]);

  await phone.tapButton('Business menu');
  await phone.tapButton('Stop sharing my busy times');
  await expect.poll(() => worker.listRecords(busySharingKind)).toMatchObject([{ isShared: false }]);
});

test('day check: Today shows a clash while a job that the owner moved causes it', async ({
  stack,
  openPhone,
}) => {
  const team = await createTeamWithJob(stack);
  await addPickUp(team.worker);
  const phone = await openPhone(team.worker, MORNING);

  await moveJob(team, '13:07');
  await expect(phone.getText(LATE_TEXT)).toBeVisible();

  await moveJob(team, '12:00');
  await expect(phone.getText('Day check')).toHaveCount(0);
});

test('day check: a dismissed clash returns only when it changes', async ({ stack, openPhone }) => {
  const team = await createTeamWithJob(stack);
  await addPickUp(team.worker);
  await moveJob(team, '13:07');
  const phone = await openPhone(team.worker, MORNING);

  await phone.tapButton(`Got it: ${LATE_TEXT}`);
  await phone.restartApp();
  await expect(phone.getText(/^Leave by/)).toBeVisible();
  await expect(phone.getText('Day check')).toHaveCount(0);

  await moveJob(team, '13:10');
  await expect(phone.getText('15 minutes late for School pick-up')).toBeVisible();
});

test('day check: Today reports a shared series, but not an overlap of own events', async ({
  stack,
  openPhone,
}) => {
  const [user, partner] = [await stack.createUser(), await stack.createUser()];
  await addPickUp(user, { title: 'Dentist' });
  await addPickUp(user, { title: 'Gym' });
  await addPickUp(user, {
    title: 'Yoga',
    start: getInstantTomorrow('09:30'),
    end: getInstantTomorrow('11:00'),
  });
  const calendarId = await createCalendarWithMembers(partner, 'Family', [[user, 'view']]);
  const phone = await openPhone(user, MORNING);

  const timing = { start: getInstantToday('09:00'), end: getInstantToday('10:00') };
  await addPickUp(partner, { ...timing, title: 'Swim', rrule: 'FREQ=DAILY', calendarId });

  await expect(phone.getText(/ overlaps /)).toHaveText(['Swim overlaps Yoga']);
  await expect(phone.getText('Tomorrow | 09:30 – 10:00')).toBeVisible();
});

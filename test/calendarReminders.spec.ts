import { randomUUID } from 'node:crypto';
import { createComponent } from '../server/test/calendar/support';
import { createUserWithEvents, importFile, NOW } from './calendarSupport';
import { expect, test } from './support/fixtures';

async function addEventWithReminder(phone) {
  await phone.tapButton('Add');
  await phone.tapButton('Event');
  await phone.fillField('Title', 'Dentist');
  await phone.pickDateOrTime('Starts time', '15:00');
  await phone.toggleOptions('Reminders', ['10 min before', '30 min before']);
  await phone.tapButton('Save');
}

function expectFireTimes(phone) {
  return expect.poll(async () =>
    (await phone.listPendingReminders()).map(({ fireAt }) => fireAt).sort(),
  );
}

test('acceptance 2: a 30-minute reminder for 15:00 fires at 14:30 and opens its event', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await addEventWithReminder(phone);
  await expectFireTimes(phone).toEqual(['2027-03-02T14:30:00.000Z']);

  await phone.advanceClockTo('2027-03-02T14:29:00Z');
  await expect(phone.notifications).toHaveCount(0);
  await phone.advanceClockTo('2027-03-02T14:30:00Z');
  await phone.notifications.getByRole('button', { name: /^Dentist/ }).click();
  await expect(phone.page.getByRole('heading', { name: 'Dentist' })).toBeVisible();
});

test('acceptance 2: deleting the event cancels its reminder', async ({ openPhone, stack }) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await addEventWithReminder(phone);
  await expectFireTimes(phone).toHaveLength(1);

  await phone.tapButton(/Dentist/);
  await phone.tapButton('More');
  await phone.tapButton('Delete event');
  await phone.tapButton('Delete');
  await expectFireTimes(phone).toEqual([]);
  await expect(phone.getText('Nothing planned today')).toBeVisible();
});

test('a user imports a calendar, adds an event offline, is reminded, and sees it on a second phone', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user, { now: NOW });
  const secondPhone = await openPhone(user, { now: NOW });
  await importFile(
    phone,
    createComponent(
      'VCALENDAR',
      createComponent(
        'VEVENT',
        'SUMMARY:Choir',
        'DTSTART;TZID=GMT Standard Time:20260707T180000',
        'DURATION:PT1H',
        'RRULE:FREQ=WEEKLY',
      ),
      createComponent('VEVENT', 'SUMMARY:Undated'),
    ),
  );
  await expect(phone.getText('1 event imported')).toBeVisible();
  await expect(phone.getText('It has no start.')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getButton(/^18:00.*Choir/)).toBeVisible();
  await phone.tapTab('Calendar');
  await expect(phone.getButton(/^Choir.*Tue 2 Mar/)).toBeVisible();

  await phone.goOffline();
  await phone.tapTab('Today');
  await addEventWithReminder(phone);
  await expectFireTimes(phone).toHaveLength(1);
  await phone.advanceClockTo('2027-03-02T14:30:00Z');
  await expect(phone.notifications).toContainText('Dentist');
  await expect(secondPhone.getText('Dentist')).toBeHidden();
  await phone.goOnline();
  await expect(secondPhone.getText('Dentist')).toBeVisible();
});

test('an event moved on another device has one reminder, at the new time', async ({
  openPhone,
  stack,
}) => {
  const id = randomUUID();
  const user = await createUserWithEvents(stack, {
    id,
    start: '2027-03-02T15:00Z',
    reminders: [30],
  });
  const phone = await openPhone(user, { now: NOW });
  await expectFireTimes(phone).toEqual(['2027-03-02T14:30:00.000Z']);
  await user.call('PATCH', `/events/${id}`, {
    start: '2027-03-02T17:00Z',
    end: '2027-03-02T18:00Z',
  });
  await expectFireTimes(phone).toEqual(['2027-03-02T16:30:00.000Z']);
});

test('of 100 reminders the nearest are scheduled, and more at the next launch', async ({
  openPhone,
  stack,
}) => {
  const user = await createUserWithEvents(stack, { rrule: 'FREQ=DAILY;COUNT=100', reminders: [0] });
  const phone = await openPhone(user, { now: NOW });
  const sixtyFirstFireTime = '2027-05-01T14:15:00.000Z';
  await expectFireTimes(phone).toHaveLength(60);
  await expectFireTimes(phone).not.toContain(sixtyFirstFireTime);

  await phone.advanceClockTo('2027-03-02T16:00:00Z');
  await phone.restartApp();
  await expectFireTimes(phone).toContain(sixtyFirstFireTime);
});

test('a new event starts with the default reminder from Settings', async ({ openPhone, stack }) => {
  const phone = await openPhone(await stack.createUser());
  await phone.tapButton('Settings');
  await phone.selectOption('Default reminder', '1 day before');
  await phone.tapButton('Back');
  await phone.tapButton('Add');
  await phone.tapButton('Event');
  await expect(phone.getButton('Reminders: 1 day before')).toBeVisible();
});

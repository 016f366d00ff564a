import { getSamplePlace } from '../dev/server/travel/gazetteer';
import { createUserWithEvents } from './calendarSupport';
import { expect, test } from './support/fixtures';

const NOW = '2027-03-02T07:05:00Z';
const REMINDER = 'reminder 09:45';
const LEAVE_ALERT = 'leave_now 09:30';
const SCHOOL_PLAY = {
  ...getSamplePlace('school'),
  title: 'School play',
  start: '2027-03-02T10:00:00Z',
  end: '2027-03-02T11:00:00Z',
  travelAlert: true,
  reminders: [15],
};

function pollPendingReminders(phone) {
  return expect.poll(async () =>
    (await phone.listPendingReminders())
      .map(({ kind, fireAt }) => `${kind} ${fireAt.slice(11, 16)}`)
      .sort(),
  );
}

async function searchPlaceForNewEvent(phone, query) {
  await phone.tapButton('Add');
  await phone.tapButton('Event');
  await phone.fillField('Title', 'School play');
  await phone.pickDateOrTime('Starts time', '10:00');
  await phone.openField('Location');
  await phone.fillField('Place or address', query);
}

test.afterEach(({ stack }) => stack.standIns.travel.setState('up'));

test('acceptance 3: an event 20 minutes away at 10:00 alerts "leave now" at 09:30', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await searchPlaceForNewEvent(phone, 'hillside');
  await phone.tapButton(/^Hillside School/);
  await phone.tapSwitch('Travel alerts');
  await phone.tapButton('Save');
  await expect(phone.getText('Leave by 09:30')).toBeVisible();
  await pollPendingReminders(phone).toContain(LEAVE_ALERT);

  await phone.advanceClockTo('2027-03-02T09:29:00Z');
  await expect(phone.notifications).toHaveCount(0);
  await phone.advanceClockTo('2027-03-02T09:30:00Z');

  await expect(phone.notifications).toContainText('Leave now for School play');
  await expect(phone.getText('Leave now')).toBeVisible();
});

test('changing the travel mode moves the alert', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });

  await phone.tapButton(/^Leave by 09:30/);
  await phone.tapButton('Show details');
  await phone.tapButton('Edit');
  await phone.selectOption('Travel by', 'Cycling');
  await phone.tapButton('Save');

  await pollPendingReminders(phone).toEqual(['leave_now 09:10', REMINDER]);
});

test('with travel alerts off the banner shows and no alert is scheduled', async ({
  openPhone,
  stack,
}) => {
  const user = await createUserWithEvents(stack, { ...SCHOOL_PLAY, travelAlert: false });

  const phone = await openPhone(user, { now: NOW });

  await expect(phone.getText('School play | 20 min drive')).toBeVisible();
  await pollPendingReminders(phone).toEqual([REMINDER]);
});

test('the alert follows the position of the device from two hours before', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });
  await pollPendingReminders(phone).toContain(LEAVE_ALERT);

  await phone.page.evaluate(() => localStorage.setItem('position', '{"lat":51.35,"lng":-2.5}'));
  await phone.advanceClockTo('2027-03-02T08:00:00Z');

  await pollPendingReminders(phone).toEqual(['leave_now 09:20', REMINDER]);
});

test('an alert survives a refresh that gets no position fix', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });
  await pollPendingReminders(phone).toContain(LEAVE_ALERT);

  await phone.page.evaluate(() => localStorage.setItem('position', 'null'));
  await phone.restartApp();
  await expect(phone.getText('Leave by 09:30')).toBeVisible();
  await phone.advanceClockTo('2027-03-02T09:30:00Z');

  await expect(phone.notifications).toContainText('Leave now for School play');
});

test('without location permission there are only the normal reminders until it is allowed', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });
  await phone.page.evaluate(() => localStorage.setItem('location-permission', 'denied'));
  await phone.restartApp();
  await expect(phone.getText('Travel time unavailable')).toBeVisible();
  await pollPendingReminders(phone).toEqual([REMINDER]);

  await phone.tapButton(/^Travel time unavailable/);
  await phone.tapButton('Allow location');

  await pollPendingReminders(phone).toEqual([LEAVE_ALERT, REMINDER]);
});

test('offline, travel time is unavailable until the connection returns', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });
  await expect(phone.getText('Leave by 09:30')).toBeVisible();
  await phone.goOffline();
  await phone.restartApp();
  await expect(phone.getText('Travel time unavailable')).toBeVisible();
  await pollPendingReminders(phone).toEqual([REMINDER]);

  await phone.goOnline();

  await expect(phone.getText('Leave by 09:30')).toBeVisible();
});

test('an unresponsive engine gives "travel time unavailable" and the normal reminders', async ({
  openPhone,
  stack,
}) => {
  stack.standIns.travel.setState('unresponsive');

  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });

  await expect(phone.getText('Travel time unavailable')).toBeVisible();
  await pollPendingReminders(phone).toEqual([REMINDER]);
});

test('a place can be typed as plain text while search is down', async ({ openPhone, stack }) => {
  stack.standIns.travel.setState('down');
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await searchPlaceForNewEvent(phone, 'Main hall');
  await expect(phone.getText(/^Search is unavailable/)).toBeVisible();

  await phone.tapButton('Use “Main hall” as typed');

  await expect(phone.getButton('Location: Main hall')).toBeVisible();
});

test('the banner opens the place in the maps app', async ({ openPhone, stack }) => {
  const phone = await openPhone(await createUserWithEvents(stack, SCHOOL_PLAY), { now: NOW });

  await phone.tapButton(/^Leave by 09:30/);
  await phone.tapButton('Open in maps');

  await expect(phone.getText('A phone opens its maps app at Hillside School.')).toBeVisible();
});

test('a recent place can be chosen again offline', async ({ openPhone, stack }) => {
  const phone = await openPhone(await stack.createUser(), { now: NOW });
  await searchPlaceForNewEvent(phone, 'mill lane');
  await phone.tapButton(/^14 Mill Lane/);
  await phone.tapButton('Clear Location');
  await phone.goOffline();

  await phone.openField('Location');
  await phone.tapButton(/^14 Mill Lane/);

  await expect(phone.getButton('Location: 14 Mill Lane, Combeford')).toBeVisible();
});

import { eventKind } from '@daycomb/core/calendar';
import { toInstant } from '@daycomb/core/time';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createComponent, createEventInput, listSummaries, sendCalendar } from './support';

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

async function exportText() {
  return String(await user.call('GET', '/exports/calendar.ics'));
}

async function copyToNewUser() {
  const newUser = await server.createUser();
  await sendCalendar(newUser, await exportText());
  return newUser;
}

test.each([
  { title: 'Tea; cake, \\ 🎂', notes: `${'é'.repeat(90)}\nEND:VEVENT\nBEGIN:VEVENT` },
  { locationName: 'Lido', lat: 51.5, lng: -0.1, travelAlert: true, travelMode: 'cycling' },
  { allDay: true, start: '2027-06-10', end: '2027-06-12', reminders: [0, 540, 1440] },
  { timeZone: 'Asia/Kathmandu', reminders: [0, 90, 40_320] },
  { start: '2027-10-31T01:30:00.000Z', end: '2027-10-31T01:45:00.000Z' },
])('%j survives export and import', async (fields) => {
  await user.call('POST', '/events', createEventInput(fields));
  expect(await (await copyToNewUser()).listRecords(eventKind)).toMatchObject([fields]);
});

test('a series with exceptions survives export and import', async () => {
  const { id } = await user.call(
    'POST',
    '/events',
    createEventInput({ rrule: 'FREQ=WEEKLY;UNTIL=20270406' }),
  );
  await user.call('DELETE', `/events/${id}/occurrences/2027-03-09T15:15:00/this`);
  await user.call('PATCH', `/events/${id}/occurrences/2027-03-30T15:15:00/this`, {
    title: 'Gala',
    start: '2027-03-29T08:00:00Z',
  });
  const expected = await listSummaries(user);
  expect(expected).toHaveLength(5);
  expect(await listSummaries(await copyToNewUser())).toEqual(expected);
});

test('an export of several pages holds every event', async () => {
  const events = Array.from({ length: 2001 }, (_, index) =>
    createComponent('VEVENT', `UID:${index}`, 'DTSTART:20270303T100000Z'),
  );
  await sendCalendar(user, createComponent('VCALENDAR', ...events));
  expect((await sendCalendar(user, await exportText())).body).toMatchObject({
    imported: 0,
    existingCount: 2001,
  });
});

test("an export holds no other user's events", async () => {
  await (await server.createUser()).call('POST', '/events', createEventInput());
  expect(await exportText()).not.toContain('VEVENT');
});

test.each([
  'Europe/London',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Sao_Paulo',
  'Asia/Kolkata',
])('ical.js reads the right offsets from the VTIMEZONE of %s', async (timeZone) => {
  await user.call('POST', '/events', createEventInput({ timeZone, start: '2005-01-01T12:00:00Z' }));
  const zone = new ICAL.Timezone(
    ICAL.Component.fromString(await exportText()).getFirstSubcomponent('vtimezone'),
  );
  for (const date of [
    '2006-03-20',
    '2017-12-01',
    '2027-03-27',
    '2027-03-28',
    '2050-07-01',
    '2050-12-01',
  ]) {
    const localTime = `${date}T12:00:00`;
    const offsetMs = zone.utcOffset(ICAL.Time.fromDateTimeString(localTime)) * 1000;
    expect(new Date(Date.parse(`${localTime}Z`) - offsetMs).toISOString()).toBe(
      toInstant(localTime, timeZone),
    );
  }
});

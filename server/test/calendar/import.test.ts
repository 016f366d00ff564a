import { eventKind, MAX_ICS_BYTES } from '@daycomb/core/calendar';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createComponent, listSummaries, sendCalendar } from './support';

const START = 'DTSTART;TZID=Europe/London:20270303T100000';

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

function createVevent(title, ...lines) {
  return createComponent('VEVENT', `UID:${title}`, `SUMMARY:${title}`, ...lines);
}

async function importComponents(...components) {
  return (await sendCalendar(user, createComponent('VCALENDAR', ...components))).body;
}

test('a Windows zone name needs no VTIMEZONE', async () => {
  await importComponents(
    createVevent('Call', 'DTSTART;TZID=Eastern Standard Time:20260908T140000'),
  );
  expect(await listSummaries(user, 'America/Chicago')).toEqual(['2026-09-08T13:00 Call']);
});

test('a floating time is read in the zone of the import', async () => {
  await sendCalendar(user, createVevent('Call', 'DTSTART:20240628T093000'), 'Europe/Berlin');
  expect(await listSummaries(user, 'Europe/Berlin')).toEqual(['2024-06-28T09:30 Call']);
});

test('a custom zone is matched by its offsets and clock changes', async () => {
  const zone = createComponent(
    'VTIMEZONE',
    'TZID:Head office',
    createComponent(
      'STANDARD',
      'DTSTART:16010101T030000',
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    ),
    createComponent(
      'DAYLIGHT',
      'DTSTART:16010101T020000',
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    ),
  );
  await importComponents(
    createVevent('Call', 'DTSTART;TZID=Head office:20270327T100000', 'RRULE:FREQ=DAILY;COUNT=2'),
    zone,
  );
  expect(await listSummaries(user, 'UTC')).toEqual([
    '2027-03-27T09:00 Call',
    '2027-03-28T08:00 Call',
  ]);
});

test('excluded, moved and extra dates survive', async () => {
  await importComponents(
    createVevent('Yoga', 'RECURRENCE-ID:20270310T100000Z', 'DTSTART:20270311T120000Z'),
    createVevent(
      'Yoga',
      START,
      'RRULE:FREQ=WEEKLY;COUNT=3;',
      'EXDATE:20270317T100000Z',
      'RDATE;VALUE=PERIOD:20270320T080000Z/PT2H',
    ),
  );
  expect(await listSummaries(user)).toEqual([
    '2027-03-03T10:00 Yoga',
    '2027-03-11T12:00 Yoga',
    '2027-03-20T08:00 Yoga',
  ]);
});

test('RANGE=THISANDFUTURE moves the later occurrences', async () => {
  await importComponents(
    createVevent('Yoga', START, 'RRULE:FREQ=DAILY;COUNT=3'),
    createVevent(
      'Yoga',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270304T100000Z',
      'DTSTART:20270304T120000Z',
    ),
  );
  expect(await listSummaries(user)).toEqual([
    '2027-03-03T10:00 Yoga',
    '2027-03-04T12:00 Yoga',
    '2027-03-05T12:00 Yoga',
  ]);
});

test('a date without VALUE=DATE is all-day', async () => {
  await importComponents(createVevent('Fair', 'DTSTART:20270610', 'DTEND:20270612'));
  expect(await user.listRecords(eventKind)).toMatchObject([
    { allDay: true, start: '2027-06-10', end: '2027-06-11' },
  ]);
});

test('alarms outside the limits are counted and the rest are kept', async () => {
  const alarms = ['-PT15M', '-P1D', 'PT5M', '-P5W'].map((trigger) =>
    createComponent('VALARM', `TRIGGER:${trigger}`),
  );
  expect(await importComponents(createVevent('Call', START, ...alarms))).toMatchObject({
    droppedAlarmCount: 2,
  });
  expect(await user.listRecords(eventKind)).toMatchObject([{ reminders: [15, 1440] }]);
});

test('importing twice adds nothing, with or without UIDs', async () => {
  const components = [createVevent('Call', START), createComponent('VEVENT', START)];
  await importComponents(...components);
  expect(await importComponents(...components)).toMatchObject({ imported: 0, existingCount: 2 });
});

test('different events that share a UID all come in', async () => {
  const summary = await importComponents(
    createVevent('Bins', START),
    createVevent('Bins', 'DTSTART:20270401T070000Z'),
  );
  expect(summary.imported).toBe(2);
});

test('a title past the limit is shortened and counted', async () => {
  expect(await importComponents(createVevent('x'.repeat(300), START))).toMatchObject({
    imported: 1,
    truncatedCount: 1,
  });
});

test.each([
  [[], 'It has no start.'],
  [['DTSTART:20270230T100000Z'], 'One of its dates is not a real date.'],
  [[START, 'DTEND:20260101T100000Z'], 'The end cannot be before the start.'],
  [[START, 'RRULE:FREQ=MINUTELY'], 'Repeats can be at most once a day.'],
  [[START, 'stray text'], 'One of its lines is damaged or missing.'],
  [['DTSTART;TZID=Nowhere:20270303T100000'], 'Its time zone, "Nowhere", is not known.'],
])('an event with %j is named and the rest come in', async (lines, reason) => {
  const summary = await importComponents(
    createVevent('Broken', ...lines),
    createVevent('Call', START),
  );
  expect(summary).toMatchObject({ imported: 1, skipped: [{ title: 'Broken', reason }] });
});

test('the last event of a truncated file is named', async () => {
  const { body } = await sendCalendar(
    user,
    `${createVevent('Call', START)}\r\nBEGIN:VEVENT\r\nSUMMARY:Cut`,
  );
  expect(body).toMatchObject({ imported: 1, skipped: [{ title: 'Cut' }] });
});

test('a file that is not a calendar is refused', async () => {
  expect((await sendCalendar(user, 'name,date')).status).toBe(400);
});

test('a file over 25 MB is refused', async () => {
  expect((await sendCalendar(user, Buffer.alloc(MAX_ICS_BYTES + 1, 'x'))).status).toBe(413);
});

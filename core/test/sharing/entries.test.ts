import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { userKind } from '../../src/accounts';
import { eventKind, getDateRange, handoverKind } from '../../src/calendar';
import { createRecord, updateRecord } from '../../src/records';
import { createHandover, listHandoverEntries, setPreference } from '../../src/sharing';
import { addDays } from '../../src/time';
import { createTestCalendar, LONDON } from '../calendar/testCalendar';

const OTHER_USER_ID = randomUUID();
const OCCURRENCE_COUNT = 8;

/** A weekly series that crosses a clock change. Its reminder is 60; the user's default is 10. */
function createDevice() {
  const calendar = createTestCalendar();
  const [{ userId }] = calendar.categories;
  calendar.records.apply([createRecord(userKind, { id: userId, defaultReminder: 10 })]);
  const eventId = calendar.addEvent({
    rrule: `FREQ=WEEKLY;COUNT=${OCCURRENCE_COUNT}`,
    reminders: [60],
  });

  function addHandover(occurrenceIndex, fields) {
    const id = randomUUID();
    const occurrence = `${addDays('2027-03-02', 7 * occurrenceIndex)}T15:15:00`;
    calendar.runCommand(createHandover, { id, eventId, occurrence, conversationId: randomUUID() });
    calendar.records.apply([updateRecord(handoverKind, id, fields)]);
  }
  return { ...calendar, userId, eventId, addHandover };
}

function createAttendeeDevice() {
  const device = createDevice();
  device.records.apply([updateRecord(eventKind, device.eventId, { ownerId: OTHER_USER_ID })]);
  return device;
}

test("another user's event gets the viewer's default reminder", () => {
  expect(createAttendeeDevice().listEntries()[0].reminders).toEqual([10]);
});

test("a preference replaces the owner's personal fields", () => {
  const { runCommand, eventId, categories, listEntries } = createAttendeeDevice();
  const fields = { reminders: [5], travelAlert: true, travelMode: 'cycling' };
  runCommand(setPreference, { targetId: eventId, categoryId: categories[0].id, ...fields });
  expect(listEntries()[0]).toMatchObject({ label: 'Work', ...fields });
});

test('the sender keeps their reminders until someone takes the hand-over', () => {
  const { addHandover, listEntries } = createDevice();
  addHandover(0, { assigneeId: null });
  expect(listEntries()[0].reminders).toEqual([60]);
});

test('a hand-over that is taken silences exactly its own occurrence', () => {
  fc.assert(
    fc.property(fc.nat(OCCURRENCE_COUNT - 1), (occurrenceIndex) => {
      const { addHandover, listEntries } = createDevice();
      addHandover(occurrenceIndex, { assigneeId: OTHER_USER_ID });
      const silentIndexes = listEntries().flatMap(({ reminders }, index) =>
        reminders.length === 0 ? index : [],
      );
      expect(silentIndexes).toEqual([occurrenceIndex]);
    }),
  );
});

test('an assignee who also sees the series gets the occurrence once', () => {
  const { records, userId, addHandover, listEntries } = createDevice();
  addHandover(0, { senderId: OTHER_USER_ID, assigneeId: userId });
  const range = getDateRange('2027-03-02', '2027-03-02', LONDON);
  expect(listEntries('2027-03-02', '2027-03-02')).toEqual([]);
  expect(listHandoverEntries(records, range, LONDON)).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import {
  categoryKind,
  createEvent,
  getDateRange,
  listEventEntries,
  listInitialCategories,
} from '../../src/calendar';
import { createRecord, RecordSet } from '../../src/records';
import { toLocalDateTime } from '../../src/time';
import { validateInput } from '../../src/validation';

export const LONDON = 'Europe/London';

/** One user's calendar in memory. */
export function createTestCalendar() {
  const userId = randomUUID();
  const records = new RecordSet();
  const categories = listInitialCategories(userId);
  records.apply(categories.map((category) => createRecord(categoryKind, category)));

  function runCommand(command, input) {
    const context = { userId, records, now: '2027-01-01T00:00:00.000Z' };
    records.apply(command.getChanges(validateInput(command.schema, input), context));
  }

  /** By default, Tuesday 2 March 2027 from 15:15 to 16:00 in London. */
  function addEvent(fields = {}) {
    const id = randomUUID();
    const timing = { start: '2027-03-02T15:15:00Z', end: '2027-03-02T16:00:00Z', timeZone: LONDON };
    runCommand(createEvent, { id, title: 'Swim', ...timing, ...fields });
    return id;
  }

  function listEntries(firstDate = '2026-12-01', lastDate = '2070-01-01', zone = LONDON) {
    return listEventEntries(records, getDateRange(firstDate, lastDate, zone), zone);
  }

  /** Each entry as `MM-DDTHH:mm Title`, in London time. */
  function listSummaries() {
    return listEntries().map(
      ({ start, title }) => `${toLocalDateTime(start, LONDON).slice(5, 16)} ${title}`,
    );
  }

  return { records, categories, runCommand, addEvent, listEntries, listSummaries };
}

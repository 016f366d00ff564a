import { randomUUID } from 'node:crypto';
import { eventKind, getDateRange, listEventEntries } from '@daycomb/core/calendar';
import { createRecord, RecordSet } from '@daycomb/core/records';
import { toLocalDateTime } from '@daycomb/core/time';

export function createEventInput(fields = {}) {
  const timing = {
    start: '2027-03-02T15:15:00Z',
    end: '2027-03-02T16:00:00Z',
    timeZone: 'Europe/London',
  };
  return { id: randomUUID(), title: 'Swim', ...timing, ...fields };
}

export function createComponent(name, ...lines) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function sendCalendar(user, body, zone = 'Europe/London') {
  return user.request('POST', `/imports/ics?zone=${zone}`, body, {
    'content-type': 'text/calendar',
  });
}

/** The user's entries in 2024 to 2029, each as `YYYY-MM-DDTHH:mm Title` in `zone`. */
export async function listSummaries(user, zone = 'Europe/London') {
  const records = new RecordSet();
  records.apply((await user.listRecords(eventKind)).map((event) => createRecord(eventKind, event)));
  return listEventEntries(records, getDateRange('2024-01-01', '2029-12-31', zone), zone).map(
    ({ start, title }) => `${toLocalDateTime(start, zone).slice(0, 16)} ${title}`,
  );
}

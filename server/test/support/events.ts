import { randomUUID } from 'node:crypto';

export function createEventInput(fields = {}) {
  return {
    id: randomUUID(),
    title: 'Dentist',
    start: '2027-03-10T15:00:00.000Z',
    end: '2027-03-10T16:00:00.000Z',
    timeZone: 'Europe/London',
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';
import { addDays, addMinutes, combineDateAndTime, toLocalDate } from '@daycomb/core/time';
import { createCalendarWithMembers } from '../server/sharing/sharingClient';
import { getSamplePlace } from '../server/travel/gazetteer';
import type { SampleAccounts } from './sampleAccounts';

/** Robin and Sam share a calendar, and Robin has an invitation from Sam to answer. */
export async function seedSharing({ robin, sam, now, zone }: SampleAccounts): Promise<void> {
  function addEveningEvent(title: string, dayOffset: number, fields: object) {
    const start = combineDateAndTime(addDays(toLocalDate(now, zone), dayOffset), '19:30', zone);
    const timing = { start, end: addMinutes(start, 90), timeZone: zone };
    return sam.call('POST', '/events', { id: randomUUID(), title, ...timing, ...fields });
  }

  const calendarId = await createCalendarWithMembers(robin, 'Home', [[sam, 'edit']]);
  await addEveningEvent('Food delivery', 2, { calendarId });
  const quiz = await addEveningEvent('Quiz night', 5, getSamplePlace('cafe'));
  await sam.call('PUT', `/events/${quiz.id}/attendees/${robin.id}`);
}

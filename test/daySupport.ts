import { getSamplePlace } from '../dev/server/travel/gazetteer';
import { createTeam } from '../server/test/business/support';
import { createEventInput } from '../server/test/calendar/support';
import { getRelativeDate } from '../server/test/documents/support';

/** The server's clock is real, and it decides what is overdue and which busy times are past. */
const [TODAY, TOMORROW] = [getRelativeDate(0), getRelativeDate(1)];

export function getInstantToday(time) {
  return `${TODAY}T${time}:00.000Z`;
}

export function getInstantTomorrow(time) {
  return `${TOMORROW}T${time}:00.000Z`;
}

export function getClockOptions(time) {
  return { timezoneId: 'UTC', now: getInstantToday(time) };
}

/** By default from 15:15 to 16:00 today, a 20-minute drive from the job. */
export function addPickUp(user, fields = {}) {
  const input = createEventInput({
    ...getSamplePlace('school'),
    title: 'School pick-up',
    start: getInstantToday('15:15'),
    end: getInstantToday('16:00'),
    timeZone: 'UTC',
    reminders: [],
    ...fields,
  });
  return user.call('POST', '/events', input);
}

/** The worker, Alex, is assigned to "Rewire kitchen" from 12:00 to 14:00 today. */
export async function createTeamWithJob(stack) {
  const { locationName: address, lat, lng } = getSamplePlace('millLane');
  const schedule = { scheduledAt: getInstantToday('12:00'), durationMinutes: 120 };
  const team = await createTeam(stack, { address, lat, lng, ...schedule });
  await team.worker.call('PATCH', '/me', { displayName: 'Alex' });
  return team;
}

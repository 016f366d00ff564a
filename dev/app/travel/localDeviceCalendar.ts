import { getCoveredDates } from '@daycomb/core/calendar';
import {
  addMinutes,
  combineDateAndTime,
  countDaysBetween,
  getWeekday,
  listDates,
  type LocalDate,
} from '@daycomb/core/time';
import type { DeviceEvent } from '@daycomb/core/travel';
import type { DeviceCalendarService } from '@/services/interfaces/travel';

const CALENDARS = [
  { id: 'office', name: 'Office', color: '#0E8FA3' },
  { id: 'club', name: 'Running club', color: '#9256D9' },
];

const WEEKLY_EVENTS = [
  {
    calendarId: 'office',
    title: 'Team check-in',
    locationName: null,
    time: '11:30',
    weekdays: [1, 2, 3, 4, 5],
  },
  {
    calendarId: 'club',
    title: 'Club run',
    locationName: 'Weir Road',
    time: '08:30',
    weekdays: [0, 6],
  },
];

function listEventsOn(date: LocalDate, zone: string): DeviceEvent[] {
  return WEEKLY_EVENTS.filter(({ weekdays }) => weekdays.includes(getWeekday(date))).map(
    ({ calendarId, title, locationName, time }) => {
      const start = combineDateAndTime(date, time, zone);
      const timing = { start, end: addMinutes(start, 45), allDay: false };
      return { ...timing, id: `${calendarId} ${start}`, calendarId, title, locationName };
    },
  );
}

/** A browser has no calendars, so this one invents two. */
export const localDeviceCalendar: DeviceCalendarService = {
  isPermitted: async () => true,
  requestPermission: async () => true,
  listCalendars: async () => CALENDARS,
  async listEvents(calendarIds, range, zone) {
    const { firstDate, lastDate } = getCoveredDates(range, zone);
    return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1)
      .flatMap((date) => listEventsOn(date, zone))
      .filter(({ calendarId }) => calendarIds.includes(calendarId));
  },
};

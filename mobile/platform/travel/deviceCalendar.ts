import { getCoveredDates } from '@daycomb/core/calendar';
import type { DeviceEvent } from '@daycomb/core/travel';
import * as Calendar from 'expo-calendar';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { DeviceCalendarService } from '@/services/interfaces/travel';

const DEFAULT_COLOR = '#6B7280';

function toDeviceEvent(event: Calendar.ExpoCalendarEvent, zone: string): DeviceEvent {
  const start = new Date(event.startDate).toISOString();
  const end = new Date(event.endDate).toISOString();
  const fields = {
    // The occurrences of a series share one id.
    id: `${event.id} ${start}`,
    calendarId: event.calendarId,
    title: event.title || t('travel.deviceCalendar.untitled'),
    locationName: event.location || null,
  };
  if (!event.allDay) return { ...fields, allDay: false, start, end };

  // Android stores an all-day event from midnight UTC, and iOS from local midnight.
  const storedZone = Platform.OS === 'android' ? 'UTC' : zone;
  const { firstDate, lastDate } = getCoveredDates({ start, end }, storedZone);
  return { ...fields, allDay: true, start: firstDate, end: lastDate };
}

export const deviceCalendar: DeviceCalendarService = {
  isPermitted: async () => (await Calendar.getCalendarPermissions()).granted,
  requestPermission: async () => (await Calendar.requestCalendarPermissions()).granted,
  async listCalendars() {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    return calendars.map(({ id, title, color }) => ({
      id,
      name: title,
      color: color ?? DEFAULT_COLOR,
    }));
  },
  async listEvents(calendarIds, { start, end }, zone) {
    // The native query treats an empty list as no filter.
    if (calendarIds.length === 0) return [];
    const events = await Calendar.listEvents(calendarIds, new Date(start), new Date(end));
    return events
      .filter(({ status }) => status !== Calendar.EventStatus.CANCELED)
      .map((event) => toDeviceEvent(event, zone));
  },
};

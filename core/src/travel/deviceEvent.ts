import { getDateRange, type CalendarEntry, type EventTiming } from '../calendar';

/** One of the phone's own calendars. */
export interface DeviceCalendar {
  id: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
}

/** One occurrence in a `DeviceCalendar`. */
export interface DeviceEvent extends Omit<EventTiming, 'timeZone'> {
  /** Unique to the occurrence. */
  id: string;
  calendarId: string;
  title: string;
  locationName: string | null;
}

/** The entry has no reminders, because the phone's calendar app already sends them. */
export function toDeviceEntry(
  { id, title, start, end, allDay, locationName }: DeviceEvent,
  calendar: DeviceCalendar,
  zone: string,
): CalendarEntry {
  const key = `device ${id}`;
  return {
    ...(allDay ? getDateRange(start, end, zone) : { start, end }),
    key,
    title,
    allDay,
    color: calendar.color,
    label: calendar.name,
    link: `/phone-event?entryKey=${encodeURIComponent(key)}`,
    reminders: [],
    locationName,
    lat: null,
    lng: null,
    travelAlert: false,
    travelMode: 'driving',
  };
}

import { getDateRange, type CalendarEntry } from '../calendar';
import type { LocalDate } from '../time';

const HOLIDAY_COLOR = '#8A7A1F';

/** One day of a public holiday. */
export interface Holiday {
  date: LocalDate;
  name: string;
}

/** `code` is a value for `User.holidayCountry`: `GB` for a country, `GB-SCT` for a region. */
export interface HolidayArea {
  code: string;
  name: string;
}

export interface HolidayCountry extends HolidayArea {
  regions: HolidayArea[];
}

export function toHolidayEntry(
  { date, name }: Holiday,
  label: string,
  zone: string,
): CalendarEntry {
  return {
    ...getDateRange(date, date, zone),
    key: `holiday ${date} ${name}`,
    title: name,
    allDay: true,
    color: HOLIDAY_COLOR,
    label,
    link: null,
    reminders: [],
    locationName: null,
    lat: null,
    lng: null,
    travelAlert: false,
    travelMode: 'driving',
  };
}

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Holiday, HolidayArea, HolidayCountry } from '@daycomb/core/holidays';
import { DAY_MS, listDates } from '@daycomb/core/time';
import Holidays from 'date-holidays';
import { LRUCache } from 'lru-cache';

const LANGUAGE = 'en';
/** The longest region code that `User.holidayCountry` accepts. */
const MAX_REGION_CODE_LENGTH = 4;

const holidaysByAreaAndYear = new LRUCache<string, Holiday[]>({ max: 5000 });

function toAreas(namesByCode: Record<string, string> = {}): HolidayArea[] {
  return Object.entries(namesByCode)
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => first.name.localeCompare(second.name, LANGUAGE));
}

function listCountries(): HolidayCountry[] {
  const catalog = new Holidays();
  return toAreas(catalog.getCountries(LANGUAGE)).map((country) => ({
    ...country,
    regions: toAreas(catalog.getStates(country.code, LANGUAGE))
      .filter(({ code }) => code.length <= MAX_REGION_CODE_LENGTH)
      .map(({ code, name }) => ({ code: `${country.code}-${code}`, name })),
  }));
}

export const HOLIDAY_COUNTRIES = listCountries();

function computeHolidays(areaCode: string, year: number): Holiday[] {
  const holidays = new Holidays(areaCode, { types: ['public'] })
    .getHolidays(year, LANGUAGE)
    .flatMap(({ date, start, end, name }) => {
      const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
      return listDates(date.slice(0, 10), dayCount).map((day) => ({ date: day, name }));
    });
  // Two rules can give the same holiday on one date.
  return [...new Map(holidays.map((holiday) => [holiday.date + holiday.name, holiday])).values()];
}

export async function listHolidays(
  areaCode: string,
  firstYear: number,
  yearCount: number,
): Promise<Holiday[]> {
  const holidays: Holiday[] = [];
  for (let year = firstYear; year < firstYear + yearCount; year++) {
    const cacheKey = `${areaCode} ${year}`;
    const holidaysOfYear = holidaysByAreaAndYear.get(cacheKey) ?? computeHolidays(areaCode, year);
    holidaysByAreaAndYear.set(cacheKey, holidaysOfYear);
    holidays.push(...holidaysOfYear);
    // A year of a lunar calendar takes tens of milliseconds to compute.
    await yieldToEventLoop();
  }
  return holidays;
}

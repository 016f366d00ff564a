import { userKind } from '@daycomb/core/accounts';
import { getCoveredDates, type CalendarEntry, type TimeRange } from '@daycomb/core/calendar';
import { toHolidayEntry, type Holiday } from '@daycomb/core/holidays';
import { t } from 'i18next';
import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { invalidateEntries } from '../calendar/entries';
import { useClock } from '../clock';
import { reportError } from '../feedback';
import { useSession } from '../session';

const STORAGE_KEY = 'holidays';
/** Last year, this year and the next five. */
const YEAR_COUNT = 7;

interface HolidayCache {
  areaCode: string;
  /** `YYYY-MM`. The list is fetched again each month, because governments add holidays. */
  fetchedMonth: string;
  holidays: Holiday[];
}

/** The public holidays of the user's holiday country. */
export const useHolidays = create<{ holidays: Holiday[] }>(() => ({ holidays: [] }));

export function listHolidayEntries(range: TimeRange, zone: string): CalendarEntry[] {
  const { firstDate, lastDate } = getCoveredDates(range, zone);
  return useHolidays
    .getState()
    .holidays.filter(({ date }) => date >= firstDate && date <= lastDate)
    .map((holiday) => toHolidayEntry(holiday, t('travel.holidays.label'), zone));
}

function setHolidays(session: Session, holidays: Holiday[]): void {
  if (session !== useSession.getState().session) return;
  useHolidays.setState({ holidays });
  invalidateEntries();
}

async function loadHolidays(session: Session, areaCode: string | null): Promise<void> {
  const storedCache = await session.storage.readJson<HolidayCache>(STORAGE_KEY);
  const cache = storedCache?.areaCode === areaCode ? storedCache : undefined;
  setHolidays(session, cache?.holidays ?? []);

  const { today } = useClock.getState();
  const fetchedMonth = today.slice(0, 7);
  if (areaCode === null || cache?.fetchedMonth === fetchedMonth) return;

  const { holidays } = await session.api.get<{ holidays: Holiday[] }>('/holidays', {
    country: areaCode,
    year: String(Number(today.slice(0, 4)) - 1),
    yearCount: String(YEAR_COUNT),
  });
  setHolidays(session, holidays);
  await session.storage.writeJson(STORAGE_KEY, { areaCode, fetchedMonth, holidays });
}

/** Keeps `useHolidays` in step with the user's holiday country. */
export function monitorHolidays(session: Session): Unsubscribe {
  const { records } = session.sync;
  let areaCode: string | null = null;
  const refreshHolidays = coalesceRuns(() => loadHolidays(session, areaCode).catch(reportError));

  async function refreshIfAreaChanged() {
    const currentAreaCode = records.reader.get(userKind, session.userId)?.holidayCountry ?? null;
    if (currentAreaCode === areaCode) return;
    areaCode = currentAreaCode;
    await refreshHolidays();
  }

  refreshIfAreaChanged().catch(reportError);
  return combineUnsubscribes([
    records.changed.subscribe(refreshIfAreaChanged),
    session.socket.onFrame('ready', () => areaCode !== null && refreshHolidays()),
    () => useHolidays.setState({ holidays: [] }),
  ]);
}

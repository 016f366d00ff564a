import { addDays, DAY_MS, getWeekStart, type LocalDate } from '@daycomb/core/time';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { create } from 'zustand';
import { useClock } from '../clock';
import { openTab } from '../navigation';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface CalendarPage {
  view: CalendarView;
  /** Null follows today. */
  selectedDate: LocalDate | null;
}

export const useCalendarPage = create<CalendarPage>(() => ({ view: 'week', selectedDate: null }));

/** The scroll offset that the hour grids of all pages share. Null until one has been laid out. */
export const useHourGridOffset = create<{ y: number | null }>(() => ({ y: null }));

export function selectView(view: CalendarView): void {
  useCalendarPage.setState({ view });
}

export function selectDate(selectedDate: LocalDate | null): void {
  useCalendarPage.setState({ selectedDate });
}

/** The date that is `pageCount` pages of `view` after `date`. */
export function addPages(view: CalendarView, date: LocalDate, pageCount: number): LocalDate {
  if (view === 'month') return lightFormat(addMonths(parseISO(date), pageCount), 'yyyy-MM-dd');
  return addDays(date, view === 'week' ? 7 * pageCount : pageCount);
}

/** Numbers the pages of `view` consecutively. */
export function getPageIndex(view: CalendarView, date: LocalDate, firstWeekday: number): number {
  if (view === 'month') return 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  if (view === 'day') return Date.parse(date) / DAY_MS;
  return Math.floor(Date.parse(getWeekStart(date, firstWeekday)) / (7 * DAY_MS));
}

export function turnPage(direction: 1 | -1): void {
  const { view, selectedDate } = useCalendarPage.getState();
  selectDate(addPages(view, selectedDate ?? useClock.getState().today, direction));
}

export function openDayView(selectedDate: LocalDate): void {
  useCalendarPage.setState({ view: 'day', selectedDate });
  openTab('Calendar');
}

export function resetCalendarPage(): void {
  useCalendarPage.setState(useCalendarPage.getInitialState());
  useHourGridOffset.setState(useHourGridOffset.getInitialState());
}

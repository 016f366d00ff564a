import { addDays, type LocalDate } from '@daycomb/core/time';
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

export function selectView(view: CalendarView): void {
  useCalendarPage.setState({ view });
}

export function selectDate(selectedDate: LocalDate | null): void {
  useCalendarPage.setState({ selectedDate });
}

export function turnPage(direction: 1 | -1): void {
  const { view, selectedDate } = useCalendarPage.getState();
  const date = selectedDate ?? useClock.getState().today;
  if (view === 'month') selectDate(lightFormat(addMonths(parseISO(date), direction), 'yyyy-MM-dd'));
  else selectDate(addDays(date, view === 'week' ? 7 * direction : direction));
}

export function openDayView(selectedDate: LocalDate): void {
  useCalendarPage.setState({ view: 'day', selectedDate });
  openTab('Calendar');
}

export function resetCalendarPage(): void {
  useCalendarPage.setState(useCalendarPage.getInitialState());
}

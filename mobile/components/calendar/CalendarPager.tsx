import type { LocalDate } from '@daycomb/core/time';
import type { ReactNode } from 'react';
import {
  addPages,
  getPageIndex,
  turnPage,
  useCalendarPage,
  type CalendarView,
} from '@/stores/calendar/page';
import { useClock, useLocale } from '@/stores/clock';
import { MonthView } from './MonthView';
import { SwipePager } from './SwipePager';
import { TimelineView } from './TimelineView';

const PAGE_RENDERERS: Record<CalendarView, (date: LocalDate) => ReactNode> = {
  day: (date) => <TimelineView date={date} isWeek={false} />,
  week: (date) => <TimelineView date={date} isWeek />,
  month: (date) => <MonthView date={date} />,
};

export function CalendarPager() {
  const { view, selectedDate } = useCalendarPage();
  const { firstWeekday } = useLocale();
  const date = useClock((clock) => selectedDate ?? clock.today);
  return (
    <SwipePager
      key={view}
      pageIndex={getPageIndex(view, date, firstWeekday)}
      getPage={(pageOffset) => addPages(view, date, pageOffset)}
      renderPage={PAGE_RENDERERS[view]}
      onTurnPage={turnPage}
    />
  );
}

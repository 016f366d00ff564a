import type { CalendarEntry, EventFields } from '@daycomb/core/calendar';
import type { LocalDate, LocalDateTime } from '@daycomb/core/time';
import { showNotice } from '../feedback';
import { joinDetails } from '../format';
import { openLink } from '../navigation';
import { formatEntryPeriod } from './format';

export interface EventTarget {
  id: string;
  /** The original local start of an occurrence. Without it, a series opens at its next one. */
  occurrence?: LocalDateTime;
}

export interface NewEventParams {
  date?: LocalDate;
  /** `HH:mm`. */
  time?: string;
  /** Initial values, for a duplicate or an event made from text. */
  fields?: Partial<EventFields>;
  sourceLink?: string;
}

declare module '@/stores/navigation' {
  interface ScreenParams {
    EventDetail: EventTarget;
    EditEvent: EventTarget;
    NewEvent: NewEventParams | undefined;
    Categories: undefined;
    CategoryEditor: { id: string } | undefined;
    CalendarTransfer: undefined;
  }
}

/** An entry with no screen of its own is described in a notice. */
export function openEntry(entry: CalendarEntry): void {
  if (entry.link) openLink(entry.link);
  else
    showNotice({
      message: joinDetails(entry.title, formatEntryPeriod(entry), entry.locationName, entry.label),
    });
}

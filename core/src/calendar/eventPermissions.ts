import { createForbiddenError } from '../errors';
import { requireRecord, type CommandContext } from '../records';
import { eventKind, PERSONAL_FIELD_NAMES, type CalendarEvent, type EventFields } from './event';
import { canEditCalendar, canEditEvent } from './participants';

/** Other users keep their personal fields in a `Preference`, and cannot move the event. */
const OWNER_FIELD_NAMES = [...PERSONAL_FIELD_NAMES, 'calendarId'] as const;

export function assertCanAddToCalendar(
  { records, userId }: CommandContext,
  calendarId: string | null | undefined,
): void {
  if (calendarId && !canEditCalendar(records, calendarId, userId)) {
    throw createForbiddenError('You cannot add events to this calendar.');
  }
}

/** Returns the event, or throws a `Refusal` if the user may not change it or these `fields` of it. */
export function requireEditableEvent(
  context: CommandContext,
  eventId: string,
  fields: Partial<EventFields> = {},
): CalendarEvent {
  const { records, userId } = context;
  const event = requireRecord(records, eventKind, eventId);
  if (!canEditEvent(records, event, userId)) {
    throw createForbiddenError('You can see this event, but not change it.');
  }
  if (event.ownerId !== userId && OWNER_FIELD_NAMES.some((name) => fields[name] !== undefined)) {
    throw createForbiddenError('Only the person who added this event can change that.');
  }
  assertCanAddToCalendar(context, fields.calendarId);
  return event;
}

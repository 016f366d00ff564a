import {
  deleteEvent,
  deleteOccurrence,
  EDIT_SCOPES,
  eventKind,
  findCategoryOrDefault,
  findNearestOccurrence,
  findOccurrence,
  isSeries,
  updateEvent,
  updateOccurrence,
  type CalendarEvent,
  type EditScope,
  type EventFields,
  type Occurrence,
} from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import { useClock } from '../clock';
import { askChoice, askConfirmation } from '../dialog';
import { getRecords, runCommand } from '../records';
import { createId } from '../runtime';
import type { EventTarget } from './navigation';

export interface SelectedEvent {
  event: CalendarEvent;
  occurrence: Occurrence;
}

export function findSelectedEvent(
  records: RecordReader,
  target: EventTarget,
): SelectedEvent | undefined {
  const event = records.get(eventKind, target.id);
  if (!event) return undefined;
  const occurrence =
    target.occurrence && isSeries(event)
      ? findOccurrence(event, target.occurrence)
      : findNearestOccurrence(event, useClock.getState().today);
  return occurrence && { event, occurrence };
}

export function getEventFields({ event, occurrence }: SelectedEvent): EventFields {
  const { title, start, end, allDay, timeZone, reminders, notes } = occurrence;
  const { locationName, lat, lng, travelAlert, travelMode } = occurrence;
  const travelFields = { locationName, lat, lng, travelAlert, travelMode };
  const categoryId =
    findCategoryOrDefault(getRecords(), occurrence.categoryId)?.id ?? occurrence.categoryId;
  return {
    title,
    start,
    end,
    allDay,
    timeZone,
    reminders,
    notes,
    categoryId,
    rrule: event.rrule,
    ...travelFields,
  };
}

function askScope(title: string, scopes: readonly EditScope[], isDestructive = false) {
  const options = scopes.map((value) => ({
    value,
    label: t(`calendar.event.scopes.${value}`),
    isDestructive,
  }));
  return askChoice({ title, options });
}

/** Resolves to the scope that was saved, or to undefined if the user cancels. */
export async function saveEventEdits(
  { event, occurrence }: SelectedEvent,
  fields: Partial<EventFields>,
): Promise<EditScope | undefined> {
  if (Object.keys(fields).length === 0) return 'this';
  if (!isSeries(event)) {
    runCommand(updateEvent, { id: event.id, ...fields });
    return 'this';
  }
  const scopes = EDIT_SCOPES.filter((scope) => scope !== 'this' || fields.rrule === undefined);
  const scope = await askScope(t('calendar.event.saveQuestion'), scopes);
  if (!scope) return undefined;
  const newId = scope === 'following' ? createId() : undefined;
  runCommand(updateOccurrence, {
    id: event.id,
    occurrence: occurrence.originalStart,
    scope,
    newId,
    ...fields,
  });
  return scope;
}

/** Resolves to whether the user confirmed. */
export async function confirmEventDeletion({ event, occurrence }: SelectedEvent): Promise<boolean> {
  const title = t('calendar.event.deleteQuestion', { title: occurrence.title });
  if (isSeries(event)) {
    const scope = await askScope(title, EDIT_SCOPES, true);
    if (scope)
      runCommand(deleteOccurrence, { id: event.id, occurrence: occurrence.originalStart, scope });
    return scope !== undefined;
  }
  const isConfirmed = await askConfirmation({
    title,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) runCommand(deleteEvent, { id: event.id });
  return isConfirmed;
}

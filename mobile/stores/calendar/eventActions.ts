import {
  deleteEvent,
  deleteOccurrence,
  EDIT_SCOPES,
  eventKind,
  findCategoryOrDefault,
  findNearestOccurrence,
  findOccurrence,
  isSeries,
  PERSONAL_FIELD_NAMES,
  personalizeOccurrence,
  pickPersonalFields,
  pickSharedFields,
  updateEvent,
  updateOccurrence,
  type CalendarEvent,
  type EditScope,
  type EventFields,
  type Occurrence,
} from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { setPreference } from '@daycomb/core/sharing';
import { t } from 'i18next';
import { useClock } from '../clock';
import { askChoice, confirmDeletion } from '../dialog';
import { getRecords, getUser, runCommand } from '../records';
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
  const personalFields = pickPersonalFields(personalizeOccurrence(getRecords(), event, occurrence));
  const category = findCategoryOrDefault(getRecords(), personalFields.categoryId);
  return {
    ...pickSharedFields(occurrence),
    ...personalFields,
    categoryId: category?.id ?? personalFields.categoryId,
    calendarId: event.calendarId,
    rrule: event.rrule,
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

interface SavedEdit {
  scope: EditScope;
  /** The id of the new series if the edit split one off. */
  eventId: string;
}

async function saveEventFields(
  { event, occurrence }: SelectedEvent,
  fields: Partial<EventFields>,
): Promise<SavedEdit | undefined> {
  const eventId = event.id;
  if (Object.keys(fields).length === 0) return { scope: 'this', eventId };
  if (!isSeries(event)) {
    runCommand(updateEvent, { id: eventId, ...fields });
    return { scope: 'this', eventId };
  }
  const isSeriesEdit = fields.rrule !== undefined || fields.calendarId !== undefined;
  const scopes = EDIT_SCOPES.filter((scope) => scope !== 'this' || !isSeriesEdit);
  const scope = await askScope(t('calendar.event.saveQuestion'), scopes);
  if (!scope) return undefined;
  const newId = scope === 'following' ? createId() : undefined;
  runCommand(updateOccurrence, {
    id: eventId,
    occurrence: occurrence.originalStart,
    scope,
    newId,
    ...fields,
  });
  const isSplit = newId && getRecords().get(eventKind, newId);
  return { scope, eventId: isSplit ? newId : eventId };
}

/** Resolves to undefined if the user cancels. On another user's event, personal fields become a preference. */
export async function saveEventEdits(
  selected: SelectedEvent,
  fields: Partial<EventFields>,
): Promise<SavedEdit | undefined> {
  if (selected.event.ownerId === getUser().id) return saveEventFields(selected, fields);

  const { categoryId, reminders, travelAlert, travelMode, ...sharedFields } = fields;
  const saved = await saveEventFields(selected, sharedFields);
  if (saved && PERSONAL_FIELD_NAMES.some((name) => name in fields)) {
    const personalFields = pickPersonalFields({ ...getEventFields(selected), ...fields });
    runCommand(setPreference, { targetId: saved.eventId, ...personalFields });
  }
  return saved;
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
  const isConfirmed = await confirmDeletion(title);
  if (isConfirmed) runCommand(deleteEvent, { id: event.id });
  return isConfirmed;
}

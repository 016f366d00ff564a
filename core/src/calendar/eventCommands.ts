import Joi from 'joi';
import { createInputError, createNotFoundError } from '../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  getChangedFields,
  updateRecord,
  type Change,
  type CommandContext,
} from '../records';
import { localizeRule } from '../recurrence';
import type { Instant, LocalDateTime } from '../time';
import { idInputSchema, idSchema, sourceLinkSchema } from '../validation';
import { findCategoryOrDefault } from './category';
import { eventKind, type CalendarEvent, type EventFields } from './event';
import { assertCanAddToCalendar, requireEditableEvent } from './eventPermissions';
import {
  EVENT_DEFAULTS,
  eventFieldSchemas,
  getEventErrors,
  occurrenceSchema,
} from './eventSchemas';
import { addDateBounds, findOccurrence, type EventDraft } from './occurrences';
import {
  editAllOccurrences,
  editEvent,
  editOneOccurrence,
  getSeriesBefore,
  getSeriesFrom,
} from './seriesEdits';

export const EDIT_SCOPES = ['this', 'following', 'all'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

export interface OccurrenceTarget {
  id: string;
  /** The original local start of the occurrence. */
  occurrence: LocalDateTime;
  scope: EditScope;
}

const occurrenceTargetSchemas = {
  id: idSchema.required(),
  occurrence: occurrenceSchema.required(),
  scope: Joi.valid(...EDIT_SCOPES).required(),
};

/** A category that another device deleted becomes the default one, so the event is not refused. */
function resolveCategoryId({ records, userId }: CommandContext, categoryId?: string): string {
  const category = findCategoryOrDefault(records, categoryId);
  if (category?.userId !== userId) throw createNotFoundError('This category no longer exists.');
  return category.id;
}

/** Drops undefined fields, which JSON would drop too, and resolves `categoryId`. */
function resolveFields(input: Partial<EventFields>, context: CommandContext): Partial<EventFields> {
  const fields = getChangedFields({}, input);
  if (fields.categoryId) fields.categoryId = resolveCategoryId(context, fields.categoryId);
  return fields;
}

function completeEvent(draft: EventDraft, now: Instant): CalendarEvent {
  const errors = getEventErrors(draft);
  if (errors) throw createInputError(errors);
  return addDateBounds({ ...draft, updatedAt: now });
}

/** Updates `event` to `draft`, or deletes it if `draft` is null. */
function replaceEvent(event: CalendarEvent, draft: EventDraft | null, now: Instant): Change {
  if (!draft) return deleteRecord(eventKind, event.id);
  return updateRecord(eventKind, event.id, getChangedFields(event, completeEvent(draft, now)));
}

export type CreateEventInput = Partial<EventFields & Pick<CalendarEvent, 'sourceLink'>> &
  Pick<CalendarEvent, 'id' | 'title' | 'start' | 'end'>;

export const createEvent = defineCommand<CreateEventInput>({
  method: 'POST',
  path: '/events',
  schema: Joi.object({ id: idSchema, sourceLink: sourceLinkSchema, ...eventFieldSchemas }).fork(
    ['id', 'title', 'start', 'end'],
    (schema) => schema.required(),
  ),
  getChanges({ id, title, start, end, categoryId, sourceLink = null, ...input }, context) {
    assertCanAddToCalendar(context, input.calendarId);
    const fields = { ...EVENT_DEFAULTS, ...resolveFields(input, context), title, start, end };
    const draft: EventDraft = {
      ...fields,
      id,
      uid: id,
      ownerId: context.userId,
      categoryId: resolveCategoryId(context, categoryId),
      rrule: fields.rrule && localizeRule(fields.rrule, fields.timeZone),
      extraStarts: [],
      exceptions: {},
      sourceLink,
      updatedAt: context.now,
    };
    return [createRecord(eventKind, completeEvent(draft, context.now))];
  },
});

/** Edits a single event, or a whole series by the times of its first occurrence. */
export const updateEvent = defineCommand<Partial<EventFields> & { id: string }>({
  method: 'PATCH',
  path: '/events/:id',
  schema: Joi.object({ id: idSchema.required(), ...eventFieldSchemas }),
  getChanges({ id, ...input }, context) {
    const event = requireEditableEvent(context, id, input);
    return [replaceEvent(event, editEvent(event, resolveFields(input, context)), context.now)];
  },
});

export const deleteEvent = defineCommand({
  method: 'DELETE',
  path: '/events/:id',
  schema: idInputSchema,
  getChanges: ({ id }, context) => [deleteRecord(eventKind, requireEditableEvent(context, id).id)],
});

export interface UpdateOccurrenceInput extends OccurrenceTarget, Partial<EventFields> {
  /** The id of the series that scope `following` creates. */
  newId?: string;
}

/**
 * Edits a series from one of its occurrences; times are that occurrence's. The server merges the
 * edit into the stored exceptions, so two devices' edits of different occurrences both survive.
 */
export const updateOccurrence = defineCommand<UpdateOccurrenceInput>({
  method: 'PATCH',
  path: '/events/:id/occurrences/:occurrence/:scope',
  schema: Joi.object({
    ...occurrenceTargetSchemas,
    ...eventFieldSchemas,
    rrule: eventFieldSchemas.rrule.when('scope', { is: 'this', then: Joi.forbidden() }),
    calendarId: eventFieldSchemas.calendarId.when('scope', { is: 'this', then: Joi.forbidden() }),
    newId: idSchema.when('scope', { is: 'following', then: Joi.required() }),
  }),
  getChanges({ id, occurrence: originalStart, scope, newId, ...input }, context) {
    const { now } = context;
    const event = requireEditableEvent(context, id, input);
    const occurrence = findOccurrence(event, originalStart);
    if (!occurrence) throw createNotFoundError('This date is no longer part of the series.');
    const fields = resolveFields(input, context);
    if (scope === 'this')
      return [replaceEvent(event, editOneOccurrence(event, occurrence, fields), now)];

    const head = scope === 'following' ? getSeriesBefore(event, originalStart) : null;
    if (!head || !newId)
      return [replaceEvent(event, editAllOccurrences(event, occurrence, fields), now)];

    const tail = editAllOccurrences(getSeriesFrom(event, originalStart), occurrence, fields);
    return [
      createRecord(eventKind, completeEvent({ ...tail, id: newId, uid: newId }, now)),
      replaceEvent(event, head, now),
    ];
  },
});

export const deleteOccurrence = defineCommand<OccurrenceTarget>({
  method: 'DELETE',
  path: '/events/:id/occurrences/:occurrence/:scope',
  schema: Joi.object(occurrenceTargetSchemas),
  getChanges({ id, occurrence, scope }, context) {
    const { now } = context;
    const event = requireEditableEvent(context, id);
    if (scope === 'all') return [deleteRecord(eventKind, id)];
    if (scope === 'following')
      return [replaceEvent(event, getSeriesBefore(event, occurrence), now)];
    const exceptions = { ...event.exceptions, [occurrence]: null };
    return [replaceEvent(event, { ...event, exceptions }, now)];
  },
});

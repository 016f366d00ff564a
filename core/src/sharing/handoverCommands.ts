import Joi from 'joi';
import {
  findHandover,
  findOccurrence,
  getHandoverTarget,
  getLocalStart,
  handoverKind,
  isSeries,
  occurrenceSchema,
  requireEditableEvent,
} from '../calendar';
import { createConflictError, createForbiddenError, createNotFoundError } from '../errors';
import { createRecord, defineCommand, deleteRecord, requireRecord, updateRecord } from '../records';
import type { LocalDateTime } from '../time';
import { idInputSchema, idSchema } from '../validation';

export interface NewHandover {
  id: string;
  eventId: string;
  /** The original local start of the occurrence. */
  occurrence: LocalDateTime;
  /** Where the server posts the card. */
  conversationId: string;
}

export const createHandover = defineCommand<NewHandover>({
  method: 'POST',
  path: '/handovers',
  schema: Joi.object({
    id: idSchema.required(),
    eventId: idSchema.required(),
    occurrence: occurrenceSchema.required(),
    conversationId: idSchema.required(),
  }),
  getChanges({ id, eventId, occurrence: originalStart }, context) {
    const event = requireEditableEvent(context, eventId);
    const occurrence = findOccurrence(
      event,
      isSeries(event) ? originalStart : getLocalStart(event),
    );
    if (!occurrence) throw createNotFoundError('This date is no longer part of the series.');
    if (findHandover(context.records, event, occurrence)) {
      throw createConflictError('This has already been handed over.');
    }
    const target = getHandoverTarget(event, occurrence);
    return [
      createRecord(handoverKind, { id, senderId: context.userId, assigneeId: null, ...target }),
    ];
  },
});

/** The sender takes the occurrence back, whether or not someone has it. */
export const withdrawHandover = defineCommand({
  method: 'DELETE',
  path: '/handovers/:id',
  schema: idInputSchema,
  getChanges({ id }, { records, userId }) {
    if (requireRecord(records, handoverKind, id).senderId !== userId) {
      throw createForbiddenError('Only the person who asked can take this back.');
    }
    return [deleteRecord(handoverKind, id)];
  },
});

/** The assignee gives the occurrence up, which reopens its card. */
export const releaseHandover = defineCommand({
  method: 'POST',
  path: '/handovers/:id/release',
  schema: idInputSchema,
  getChanges({ id }, { records, userId }) {
    if (requireRecord(records, handoverKind, id).assigneeId !== userId) {
      throw createForbiddenError('Only the person who has this can hand it back.');
    }
    return [updateRecord(handoverKind, id, { assigneeId: null })];
  },
});

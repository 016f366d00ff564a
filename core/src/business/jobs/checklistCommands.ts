import Joi from 'joi';
import { sortBy } from '../../collections';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  requireRecord,
  updateRecord,
  type RecordReader,
} from '../../records';
import { idInputSchema, idSchema, textSchema } from '../../validation';
import { assertAuthorOrAdmin, assertJobWritable, requireChildCapacity } from './jobAccess';
import { checklistItemKind, type ChecklistItem } from './jobRecords';

export const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_CHECKLIST_TEXT_LENGTH = 500;

export const checklistTextSchema = textSchema.max(MAX_CHECKLIST_TEXT_LENGTH).label('Item');

export function listChecklistItems(records: RecordReader, jobId: string): ChecklistItem[] {
  return sortBy(
    records.listBy(checklistItemKind, 'jobId', jobId),
    ({ sortOrder }) => sortOrder,
    ({ id }) => id,
  );
}

export const createChecklistItem = defineCommand<Pick<ChecklistItem, 'id' | 'jobId' | 'text'>>({
  method: 'POST',
  path: '/checklist-items',
  schema: Joi.object({
    id: idSchema.required(),
    jobId: idSchema.required(),
    text: checklistTextSchema.required(),
  }),
  getChanges(input, context) {
    assertJobWritable(context, input.jobId);
    const items = requireChildCapacity(context, input.jobId, {
      kind: checklistItemKind,
      maxCount: MAX_CHECKLIST_ITEM_COUNT,
      pluralNoun: 'checklist items',
    });
    return [
      createRecord(checklistItemKind, {
        ...input,
        authorId: context.userId,
        done: false,
        sortOrder: Math.max(-1, ...items.map((item) => item.sortOrder)) + 1,
        createdAt: context.now,
      }),
    ];
  },
});

/** Anyone on the job sets `done`. Only the author or an admin changes `text`. */
export const updateChecklistItem = defineCommand<{ id: string; text?: string; done?: boolean }>({
  method: 'PATCH',
  path: '/checklist-items/:id',
  schema: Joi.object({ id: idSchema.required(), text: checklistTextSchema, done: Joi.boolean() }),
  getChanges({ id, ...fields }, context) {
    const item = requireRecord(context.records, checklistItemKind, id);
    assertJobWritable(context, item.jobId);
    if (fields.text !== undefined) assertAuthorOrAdmin(context, item);
    return [updateRecord(checklistItemKind, id, fields)];
  },
});

export const deleteChecklistItem = defineCommand({
  method: 'DELETE',
  path: '/checklist-items/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    assertAuthorOrAdmin(context, requireRecord(context.records, checklistItemKind, id));
    return [deleteRecord(checklistItemKind, id)];
  },
});

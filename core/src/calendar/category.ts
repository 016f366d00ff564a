import Joi from 'joi';
import { createConflictError, createNotFoundError } from '../errors';
import {
  createRecord,
  defineCommand,
  defineKind,
  deleteRecord,
  deriveId,
  requireRecord,
  updateRecord,
  type RecordReader,
} from '../records';
import { idInputSchema, idSchema, textSchema } from '../validation';
import { eventKind } from './event';

const MAX_CATEGORY_COUNT = 100;
export const CATEGORY_COLORS = { work: '#1F4FD8', family: '#B81F66', self: '#007054' };

export interface Category {
  id: string;
  userId: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  isDefault: boolean;
}

export type CategoryFields = Pick<Category, 'name' | 'color'>;

export const categoryKind = defineKind<Category>('category');

const categoryFieldSchemas = {
  name: textSchema.max(30).label('Name'),
  color: Joi.string()
    .uppercase()
    .pattern(/^#[0-9A-F]{6}$/)
    .message('{#label} must be a hex colour such as #1F4FD8')
    .label('Colour'),
};

export function listInitialCategories(userId: string): Category[] {
  return [
    { name: 'Work', color: CATEGORY_COLORS.work, isDefault: false },
    { name: 'Family', color: CATEGORY_COLORS.family, isDefault: false },
    { name: 'Self', color: CATEGORY_COLORS.self, isDefault: true },
  ].map((fields) => ({ id: deriveId('category', userId, fields.name), userId, ...fields }));
}

/** The category with `id`, or the default one if `id` is absent or its category was deleted. */
export function findCategoryOrDefault(records: RecordReader, id?: string): Category | undefined {
  const category = id ? records.get(categoryKind, id) : undefined;
  return category ?? records.listBy(categoryKind, 'isDefault', true)[0];
}

export const createCategory = defineCommand<CategoryFields & { id: string }>({
  method: 'POST',
  path: '/categories',
  schema: Joi.object({
    id: idSchema.required(),
    name: categoryFieldSchemas.name.required(),
    color: categoryFieldSchemas.color.required(),
  }),
  getChanges(input, { userId, records }) {
    if (records.list(categoryKind).length >= MAX_CATEGORY_COUNT) {
      throw createConflictError(`You can have up to ${MAX_CATEGORY_COUNT} categories.`);
    }
    return [createRecord(categoryKind, { ...input, userId, isDefault: false })];
  },
});

export const updateCategory = defineCommand<Partial<CategoryFields> & { id: string }>({
  method: 'PATCH',
  path: '/categories/:id',
  schema: Joi.object({ id: idSchema.required(), ...categoryFieldSchemas }),
  getChanges({ id, ...fields }, { records }) {
    requireRecord(records, categoryKind, id);
    return [updateRecord(categoryKind, id, fields)];
  },
});

export const deleteCategory = defineCommand({
  method: 'DELETE',
  path: '/categories/:id',
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    if (requireRecord(records, categoryKind, id).isDefault) {
      throw createConflictError('The default category cannot be deleted.');
    }
    const defaultCategory = findCategoryOrDefault(records);
    if (!defaultCategory) throw createNotFoundError();
    const eventChanges = records
      .listBy(eventKind, 'categoryId', id)
      .map((event) => updateRecord(eventKind, event.id, { categoryId: defaultCategory.id }));
    return [...eventChanges, deleteRecord(categoryKind, id)];
  },
});

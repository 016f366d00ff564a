import Joi from 'joi';
import { amountSchema, decimalSchema, taxRateSchema } from '../money';
import { createOptionalTextSchema, dateSchema, idSchema, textSchema } from '../validation';
import type { DocumentFields } from './document';

export const MAX_LINE_COUNT = 500;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_QUANTITY = 1_000_000_000;
const MAX_TIME_ENTRIES_PER_LINE = 10_000;

const lineSchema = Joi.object({
  description: textSchema.max(MAX_DESCRIPTION_LENGTH).required().label('Description'),
  qty: decimalSchema.min(-MAX_QUANTITY).max(MAX_QUANTITY).required().label('Quantity'),
  unitPrice: amountSchema.required().label('Price'),
  taxRatePct: taxRateSchema.label('Tax rate'),
  timeEntryIds: Joi.array().items(idSchema).max(MAX_TIME_ENTRIES_PER_LINE),
});

/** The upper bound keeps a date within four-digit years once payment terms are added. */
const documentDateSchema = dateSchema
  .pattern(/^(19|2)/)
  .message('{#label} must be between the years 1900 and 2999')
  .allow(null);

export const documentFieldSchemas = {
  clientId: idSchema.label('Client'),
  lines: Joi.array().items(lineSchema).max(MAX_LINE_COUNT).label('Lines'),
  pricesIncludeTax: Joi.boolean(),
  notes: createOptionalTextSchema(5000).label('Notes'),
  issueDate: documentDateSchema.label('Issue date'),
  dueDate: documentDateSchema.label('Due date'),
  validUntil: documentDateSchema.label('Valid until'),
} satisfies Record<keyof DocumentFields, Joi.Schema>;

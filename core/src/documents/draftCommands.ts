import Joi from 'joi';
import { clientKind, jobKind, requireWriteAccess, type Business } from '../business';
import {
  createConflictError,
  createInputError,
  createNotFoundError,
  type FieldErrors,
} from '../errors';
import { MAX_AMOUNT } from '../money';
import { createRecord, defineCommand, updateRecord, type CommandContext } from '../records';
import { idSchema } from '../validation';
import { requireWritableDocument } from './access';
import {
  DOCUMENT_KINDS,
  documentKind,
  type BusinessDocument,
  type DocumentFields,
  type DocumentLine,
} from './document';
import { documentFieldSchemas } from './schemas';
import { calculateLineAmounts, calculateTotals } from './totals';

/** A line without `taxRatePct` takes the business's rate. */
type LineInput = Omit<DocumentLine, 'taxRatePct'> & { taxRatePct?: number };
type DraftInput = Partial<Omit<DocumentFields, 'lines'>> & { id: string; lines?: LineInput[] };
type NewDocument = DraftInput &
  Pick<BusinessDocument, 'businessId' | 'clientId' | 'kind'> & { jobId?: string | null };
type DraftOrigin = Partial<Pick<BusinessDocument, 'quoteId' | 'replacedId'>>;

const DRAFT_DEFAULTS = {
  jobId: null,
  number: null,
  status: 'draft',
  pricesIncludeTax: false,
  amountPaid: 0,
  notes: null,
  issueDate: null,
  dueDate: null,
  validUntil: null,
  quoteId: null,
  replacedId: null,
  mail: null,
  clientAnsweredAt: null,
  externalId: null,
  syncedAt: null,
} satisfies Partial<BusinessDocument>;

function applyDefaultRate(lines: LineInput[], business: Business): DocumentLine[] {
  return lines.map((line) => ({ ...line, taxRatePct: line.taxRatePct ?? business.taxRatePct }));
}

function assertInBusiness(record: { businessId: string } | undefined, business: Business): void {
  if (record?.businessId !== business.id) throw createNotFoundError();
}

function assertValidDraft(draft: BusinessDocument): void {
  const { kind, issueDate, dueDate, validUntil } = draft;
  const errors: FieldErrors = {};
  for (const [field, date] of Object.entries({ dueDate, validUntil })) {
    if (issueDate && date && date < issueDate) {
      errors[field] = 'Choose a date on or after the issue date.';
    }
  }
  if (kind === 'quote' && dueDate) errors.dueDate = 'A quote has a valid-until date instead.';
  if (kind === 'invoice' && validUntil) errors.validUntil = 'An invoice has a due date instead.';

  for (const [index, line] of draft.lines.entries()) {
    if (Math.abs(calculateLineAmounts(line, draft.pricesIncludeTax).amount) > MAX_AMOUNT) {
      errors[`lines.${index}.unitPrice`] = `Line ${index + 1} comes to too large an amount.`;
    }
  }
  if (Math.abs(draft.total) > MAX_AMOUNT) errors.lines = 'The total is too large.';
  if (Object.keys(errors).length > 0) throw createInputError(errors);
}

export function buildDraft(
  input: NewDocument & DraftOrigin,
  context: CommandContext,
): BusinessDocument {
  const { business } = requireWriteAccess(context, input.businessId, 'admin');
  const lines = applyDefaultRate(input.lines ?? [], business);
  const fields = { ...DRAFT_DEFAULTS, ...input, lines, currency: business.currency };
  const draft = { ...fields, ...calculateTotals(fields), createdAt: context.now };
  assertValidDraft(draft);
  return draft;
}

export const createDocument = defineCommand<NewDocument>({
  method: 'POST',
  path: '/documents',
  schema: Joi.object({
    ...documentFieldSchemas,
    id: idSchema.required(),
    businessId: idSchema.required(),
    clientId: documentFieldSchemas.clientId.required(),
    jobId: idSchema.allow(null),
    kind: Joi.valid(...DOCUMENT_KINDS).required(),
  }),
  getChanges(input, context) {
    const { business } = requireWriteAccess(context, input.businessId, 'admin');
    assertInBusiness(context.records.get(clientKind, input.clientId), business);
    if (input.jobId) assertInBusiness(context.records.get(jobKind, input.jobId), business);
    return [createRecord(documentKind, buildDraft(input, context))];
  },
});

export const updateDocument = defineCommand<DraftInput>({
  method: 'PATCH',
  path: '/documents/:id',
  schema: Joi.object({ ...documentFieldSchemas, id: idSchema.required() }),
  getChanges({ id, lines: lineInputs, ...fields }, context) {
    const { document, business } = requireWritableDocument(context, id);
    if (document.status !== 'draft') {
      throw createConflictError(`${document.number} is locked. Void and re-issue it to change it.`);
    }
    if (fields.clientId)
      assertInBusiness(context.records.get(clientKind, fields.clientId), business);

    const lines = lineInputs && applyDefaultRate(lineInputs, business);
    const editedDraft = { ...document, ...fields, lines: lines ?? document.lines };
    const totals = calculateTotals(editedDraft);
    assertValidDraft({ ...editedDraft, ...totals });
    return [updateRecord(documentKind, id, { ...fields, lines, ...totals })];
  },
});

import Big from 'big.js';
import Joi from 'joi';
import { createJob, jobKind, requireWriteAccess, type Business, type Job } from '../business';
import { createConflictError } from '../errors';
import { MAX_DECIMAL_PLACES } from '../money';
import {
  createRecord,
  defineCommand,
  requireRecord,
  updateRecord,
  type CommandContext,
  type RecordReader,
} from '../records';
import { idInputSchema, idSchema, removeUnstorableCharacters } from '../validation';
import { requireWritableDocument } from './access';
import {
  findQuoteInvoice,
  findUninvoicedQuote,
  getBilledTimeEntryIds,
  getQuoteInvoiceId,
  getQuoteJobId,
  getReissueId,
  getUnbilledTime,
} from './billing';
import { documentKind, type BusinessDocument, type DocumentLine } from './document';
import { buildDraft } from './draftCommands';
import { voidDocument } from './statusCommands';
import { convertUnitPrice } from './totals';

const JOB_TITLE_LENGTH = 100;

// Where the result already exists, these commands return it through an update of no fields.

function requireAcceptedQuote(context: CommandContext, id: string): BusinessDocument {
  const { document } = requireWritableDocument(context, id);
  if (document.status !== 'accepted') {
    throw createConflictError('Only an accepted quote becomes a job or an invoice.');
  }
  return document;
}

function copyContent(document: BusinessDocument) {
  const { businessId, clientId, jobId, lines, pricesIncludeTax, notes } = document;
  return { businessId, clientId, jobId, lines, pricesIncludeTax, notes };
}

function getQuoteInvoiceInput(records: RecordReader, quote: BusinessDocument) {
  return { ...copyContent(quote), id: getQuoteInvoiceId(records, quote), quoteId: quote.id };
}

export const convertQuoteToInvoice = defineCommand({
  method: 'POST',
  path: '/documents/:id/invoice',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const { records } = context;
    const input = getQuoteInvoiceInput(records, requireAcceptedQuote(context, id));
    if (records.get(documentKind, input.id)) return [updateRecord(documentKind, input.id, {})];
    return [createRecord(documentKind, buildDraft({ ...input, kind: 'invoice' }, context))];
  },
});

/** The job is named after the quote's first line. It gets no prices, because workers see it. */
export const convertQuoteToJob = defineCommand({
  method: 'POST',
  path: '/documents/:id/job',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const quote = requireAcceptedQuote(context, id);
    if (quote.jobId) return [updateRecord(jobKind, quote.jobId, {})];

    const { businessId, clientId, lines } = quote;
    const [firstTextLine = ''] = lines[0]?.description.split('\n') ?? [];
    const title = removeUnstorableCharacters(firstTextLine.slice(0, JOB_TITLE_LENGTH)).trim();
    const jobId = getQuoteJobId(quote);
    const invoices = context.records.listBy(documentKind, 'quoteId', id);
    return [
      ...createJob.getChanges({ id: jobId, businessId, clientId, title }, context),
      ...[quote, ...invoices].map((document) => updateRecord(documentKind, document.id, { jobId })),
    ];
  },
});

function listLabourLines(
  records: RecordReader,
  job: Job,
  { hourlyRate, taxRatePct }: Business,
  pricesIncludeTax: boolean,
): DocumentLine[] {
  const { timeEntryIds, minuteCount } = getUnbilledTime(records, job.id);
  if (minuteCount === 0) return [];
  const qty = new Big(minuteCount).div(60).round(MAX_DECIMAL_PLACES).toNumber();
  const unitPrice = convertUnitPrice(
    { unitPrice: hourlyRate, taxRatePct },
    false,
    pricesIncludeTax,
  );
  return [{ description: `Labour: ${job.title}`, qty, unitPrice, taxRatePct, timeEntryIds }];
}

/** Bills a job's accepted quote and unbilled hours. With such a quote, its invoice id replaces `id`. */
export const invoiceJob = defineCommand<{ id: string; jobId: string }>({
  method: 'POST',
  path: '/jobs/:jobId/invoice',
  schema: Joi.object({ id: idSchema.required(), jobId: idSchema.required() }),
  getChanges({ id, jobId }, context) {
    const { records } = context;
    const job = requireRecord(records, jobKind, jobId);
    const { businessId, clientId } = job;
    const { business } = requireWriteAccess(context, businessId, 'admin');
    const quote = findUninvoicedQuote(records, jobId);
    const input = quote
      ? getQuoteInvoiceInput(records, quote)
      : { id, businessId, clientId, jobId, lines: [], pricesIncludeTax: false };

    const lines = [
      ...input.lines,
      ...listLabourLines(records, job, business, input.pricesIncludeTax),
    ];
    if (lines.length === 0) throw createConflictError('This job has nothing left to invoice.');
    return [createRecord(documentKind, buildDraft({ ...input, kind: 'invoice', lines }, context))];
  },
});

/** Leaves out hours that another invoice has billed since `document` was voided. */
function listReissuedLines(records: RecordReader, { status, jobId, lines }: BusinessDocument) {
  if (status !== 'void' || !jobId) return lines;
  const billedIds = getBilledTimeEntryIds(records, jobId);
  return lines.filter(({ timeEntryIds = [] }) => !timeEntryIds.some((id) => billedIds.has(id)));
}

/** Online only. Voids the document unless it is void already, and copies it into a new draft. */
export const reissueDocument = defineCommand({
  method: 'POST',
  path: '/documents/:id/reissue',
  schema: idInputSchema,
  getChanges({ id: replacedId }, context) {
    const { records } = context;
    const { document } = requireWritableDocument(context, replacedId);
    const { kind, quoteId } = document;
    const id = getReissueId(document);
    if (records.get(documentKind, id)) return [updateRecord(documentKind, id, {})];

    const quoteInvoice = quoteId ? findQuoteInvoice(records, quoteId) : undefined;
    if (quoteInvoice && quoteInvoice.id !== replacedId) {
      throw createConflictError(`${quoteInvoice.number} already bills the same quote.`);
    }
    const lines = listReissuedLines(records, document);
    const input = { ...copyContent(document), id, kind, lines, quoteId, replacedId };
    return [
      createRecord(documentKind, buildDraft(input, context)),
      ...voidDocument.getChanges({ id: replacedId }, context),
    ];
  },
});

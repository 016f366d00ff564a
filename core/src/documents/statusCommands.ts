import Joi from 'joi';
import { requireMembership, type Business } from '../business';
import { createConflictError } from '../errors';
import { defineCommand, requireRecord, updateRecord } from '../records';
import { addDays, type Instant, type LocalDate } from '../time';
import { createOptionalTextSchema, emailSchema, idInputSchema, idSchema } from '../validation';
import { requireWritableDocument } from './access';
import {
  documentKind,
  type BusinessDocument,
  type DocumentDates,
  type DocumentMail,
} from './document';
import { sumReservedAmounts } from './paymentLedger';
import { getBalance, getDocumentStatus } from './status';

export const DEFAULT_QUOTE_VALIDITY_DAYS = 30;

export type QuoteAnswer = 'accepted' | 'declined';
export const quoteAnswerSchema = Joi.valid('accepted', 'declined').required();

export interface MailInput {
  to: string;
  /** Replaces the mail's standard opening sentence. */
  message?: string | null;
}

const mailSchemas = {
  to: emailSchema.label('Email'),
  message: createOptionalTextSchema(2000).label('Message'),
};

function createQueuedMail(to: string, isReminder: boolean, requestedAt: Instant): DocumentMail {
  return { to, isReminder, status: 'queued', requestedAt };
}

/** The dates that a draft gets if it is sent on `today`. */
export function getDatesOnSending(
  { kind, issueDate, dueDate, validUntil }: BusinessDocument,
  { paymentTermsDays }: Pick<Business, 'paymentTermsDays'>,
  today: LocalDate,
): DocumentDates {
  const dates = { issueDate: issueDate ?? today, dueDate, validUntil };
  if (kind === 'invoice') dates.dueDate ??= addDays(dates.issueDate, paymentTermsDays);
  else dates.validUntil ??= addDays(dates.issueDate, DEFAULT_QUOTE_VALIDITY_DAYS);
  return dates;
}

export function assertSendable({ kind, status, lines, total }: BusinessDocument): void {
  if (status === 'void') throw createConflictError(`This ${kind} is void. Re-issue it to send it.`);
  if (lines.length === 0) throw createConflictError(`Add a line before you send this ${kind}.`);
  if (total < 0) throw createConflictError('The total is below zero. Lower the discount first.');
}

export interface SendInput extends Partial<MailInput> {
  id: string;
  /** Also carries over what was paid on the replaced invoices, before the mail is composed. */
  carryPayments?: boolean;
}

/** Online only. Locks a draft, and with `to` mails the document, also one that was sent before. */
export const sendDocument = defineCommand<SendInput>({
  method: 'POST',
  path: '/documents/:id/send',
  schema: Joi.object({ ...mailSchemas, id: idSchema.required(), carryPayments: Joi.boolean() }),
  getChanges({ id, to }, context) {
    const { document, business, today } = requireWritableDocument(context, id);
    assertSendable(document);
    const mail = to ? createQueuedMail(to, false, context.now) : undefined;
    if (document.status !== 'draft') return [updateRecord(documentKind, id, { mail })];

    const dates = getDatesOnSending(document, business, today);
    const status = getDocumentStatus({ ...document, ...dates, status: 'sent' }, today);
    return [updateRecord(documentKind, id, { ...dates, status, mail })];
  },
});

/** Online only. */
export const sendReminder = defineCommand<{ id: string } & MailInput>({
  method: 'POST',
  path: '/documents/:id/remind',
  schema: Joi.object({ ...mailSchemas, id: idSchema.required(), to: mailSchemas.to.required() }),
  getChanges({ id, to }, context) {
    const { document } = requireWritableDocument(context, id);
    if (getBalance(document) === 0) {
      throw createConflictError(`Nothing is owed on ${document.number}.`);
    }
    return [updateRecord(documentKind, id, { mail: createQueuedMail(to, true, context.now) })];
  },
});

/** A sent quote can be answered. Repeating its answer is allowed, and changes nothing. */
export function assertAnswerable(quote: BusinessDocument, answer: QuoteAnswer, today: LocalDate) {
  if (quote.kind !== 'quote') throw createConflictError('Only a quote is accepted or declined.');
  const status = getDocumentStatus(quote, today);
  if (status === 'draft') throw createConflictError('Send this quote first.');
  if (status !== 'sent' && status !== answer) {
    throw createConflictError(`This quote is ${status}, so it can no longer be ${answer}.`);
  }
}

export const answerQuote = defineCommand<{ id: string; status: QuoteAnswer }>({
  method: 'POST',
  path: '/documents/:id/answer',
  schema: Joi.object({ id: idSchema.required(), status: quoteAnswerSchema }),
  getChanges({ id, status }, context) {
    const { document, today } = requireWritableDocument(context, id);
    assertAnswerable(document, status, today);
    return [updateRecord(documentKind, id, { status })];
  },
});

/** Online only. Documents are never deleted, so like a deletion this works on any plan. */
export const voidDocument = defineCommand({
  method: 'POST',
  path: '/documents/:id/void',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const document = requireRecord(context.records, documentKind, id);
    requireMembership(context, document.businessId, 'admin');
    if (document.status === 'paid') throw createConflictError('A paid invoice cannot be voided.');
    if (sumReservedAmounts(context.records, id) > 0) {
      throw createConflictError('A card payment is in progress. Wait for its result first.');
    }
    return [updateRecord(documentKind, id, { status: 'void' })];
  },
});

import Joi from 'joi';
import { groupBy, sumBy } from '../collections';
import { createConflictError, createInputError, Refusal } from '../errors';
import { amountSchema, formatMoney } from '../money';
import {
  createRecord,
  defineCommand,
  deriveId,
  requireRecord,
  updateRecord,
  type RecordReader,
} from '../records';
import { addDays, type LocalDate } from '../time';
import { dateSchema, idInputSchema, idSchema } from '../validation';
import { requireWritableDocument } from './access';
import { documentKind, type BusinessDocument } from './document';
import {
  getCreditedAmount,
  PAYMENT_METHODS,
  paymentKind,
  REVERSAL_REASONS,
  type Payment,
  type ReversalReason,
} from './payment';
import {
  creditInvoice,
  getCarriableAmount,
  getPayableAmount,
  listCarriablePayments,
  sumReservedAmounts,
} from './paymentLedger';

export interface NewPayment extends Pick<Payment, 'id' | 'documentId' | 'amount' | 'method'> {
  /** By default today, in the business's zone. */
  date?: LocalDate;
  /** The enrolled phone that takes a `card_tap` payment. */
  terminalId?: string;
}

function assertPayable(records: RecordReader, invoice: BusinessDocument, amount: number): void {
  const { id, kind, status, currency } = invoice;
  if (kind !== 'invoice') throw createConflictError('Only an invoice can be paid.');
  if (status === 'draft') throw createConflictError('Send this invoice before it is paid.');
  if (status === 'void') throw createConflictError('This invoice is void, so it cannot be paid.');

  const payableAmount = getPayableAmount(records, invoice);
  if (amount <= payableAmount) return;
  const reservation =
    sumReservedAmounts(records, id) > 0 ? ' after the card payment in progress' : '';
  const message = `This is more than the ${formatMoney(payableAmount, currency)} still to pay${reservation}.`;
  throw new Refusal(409, 'overpayment', message, { amount: message });
}

function assertSamePayment(stored: Payment, input: NewPayment, currency: string): void {
  // A partial approval lowers the stored amount of a card payment.
  const isSameAmount = stored.amount === input.amount || stored.method === 'card_tap';
  if (stored.method === input.method && isSameAmount) return;
  throw createConflictError(
    `This payment is already recorded, for ${formatMoney(stored.amount, currency)}.`,
  );
}

/** Online only. A card payment starts as pending, and a repeated `id` returns the stored payment. */
export const createPayment = defineCommand<NewPayment>({
  method: 'POST',
  path: '/payments',
  schema: Joi.object({
    id: idSchema.required(),
    documentId: idSchema.required(),
    amount: amountSchema.min(1).message('{#label} must be above zero').required().label('Amount'),
    method: Joi.valid(...PAYMENT_METHODS).required(),
    date: dateSchema.label('Date'),
    terminalId: idSchema,
  }),
  getChanges(input, context) {
    const { records, now } = context;
    const { document: invoice, today } = requireWritableDocument(context, input.documentId);
    const { id, documentId, amount, method, date = today } = input;
    const storedPayment = records.get(paymentKind, id);
    if (storedPayment) {
      assertSamePayment(storedPayment, input, invoice.currency);
      return [updateRecord(paymentKind, id, {})];
    }

    assertPayable(records, invoice, amount);
    // The phone can be in a zone whose date is one day ahead of the business's.
    if (date > addDays(today, 1)) {
      throw createInputError({ date: 'A payment cannot be dated in the future.' });
    }
    const payment: Payment = {
      id,
      businessId: invoice.businessId,
      documentId,
      amount,
      method,
      status: method === 'card_tap' ? 'pending' : 'succeeded',
      date,
      processorRef: null,
      reversalReason: null,
      reversedAt: null,
      carriedAmount: 0,
      sourcePaymentId: null,
      createdAt: now,
    };
    const credits = payment.status === 'succeeded' ? [creditInvoice(invoice, amount, today)] : [];
    return [createRecord(paymentKind, payment), ...credits];
  },
});

/** Online only. It moves no money: it records a mistake, or a refund that was made elsewhere. */
export const reversePayment = defineCommand<{ id: string; reason: ReversalReason }, 'reason'>({
  method: 'POST',
  path: '/payments/:id/reverse',
  schema: Joi.object({
    id: idSchema.required(),
    reason: Joi.valid(...REVERSAL_REASONS).default('mistake'),
  }),
  getChanges({ id, reason }, context) {
    const payment = requireRecord(context.records, paymentKind, id);
    const { document: invoice, today } = requireWritableDocument(context, payment.documentId);
    if (payment.reversalReason === reason) return [updateRecord(paymentKind, id, {})];

    const creditedAmount = getCreditedAmount(payment);
    if (creditedAmount === 0) {
      throw createConflictError('This payment does not count towards the invoice.');
    }
    if (payment.method === 'card_tap' && reason === 'mistake') {
      throw createConflictError('The card was charged. Refund it, then mark it as refunded.');
    }
    return [
      updateRecord(paymentKind, id, { reversalReason: reason, reversedAt: context.now }),
      creditInvoice(invoice, -creditedAmount, today),
    ];
  },
});

/** Divides `totalAmount` among `sources` in order, each up to its credited amount. */
function allocateAmount(sources: Payment[], totalAmount: number) {
  const allocations: { source: Payment; amount: number }[] = [];
  let remainingAmount = totalAmount;
  for (const source of sources) {
    const amount = Math.min(getCreditedAmount(source), remainingAmount);
    if (amount > 0) allocations.push({ source, amount });
    remainingAmount -= amount;
  }
  return allocations;
}

/** Online only. Moves what was paid on the void invoices that `id` replaces, up to its balance. */
export const carryPayments = defineCommand({
  method: 'POST',
  path: '/documents/:id/carry-payments',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const { records, now } = context;
    const { document: invoice, today } = requireWritableDocument(context, id);
    const totalAmount = getCarriableAmount(records, invoice);
    assertPayable(records, invoice, totalAmount);

    const allocations = allocateAmount(listCarriablePayments(records, invoice), totalAmount);
    const paymentChanges = allocations.flatMap(({ source, amount }) => [
      updateRecord(paymentKind, source.id, { carriedAmount: source.carriedAmount + amount }),
      createRecord(paymentKind, {
        ...source,
        id: deriveId('carriedPayment', source.id, String(source.carriedAmount)),
        documentId: id,
        amount,
        carriedAmount: 0,
        sourcePaymentId: source.id,
        createdAt: now,
      }),
    ]);
    const debits = [...groupBy(allocations, ({ source }) => source.documentId)].map(
      ([voidInvoiceId, group]) => {
        const voidInvoice = requireRecord(records, documentKind, voidInvoiceId);
        return creditInvoice(voidInvoice, -sumBy(group, ({ amount }) => amount), today);
      },
    );
    return [creditInvoice(invoice, totalAmount, today), ...paymentChanges, ...debits];
  },
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { userKind } from '../../src/accounts';
import { createBusiness, createClient } from '../../src/business';
import { sumBy } from '../../src/collections';
import * as documents from '../../src/documents';
import { Refusal } from '../../src/errors';
import { createRecord, deriveId, RecordSet } from '../../src/records';
import { addMinutes, MINUTES_PER_DAY } from '../../src/time';
import { validateInput } from '../../src/validation';

const { documentKind, paymentKind, getCreditedAmount } = documents;
const [userId, businessId, clientId] = ['user', 'business', 'client'].map((name) => deriveId(name));

const linesArbitrary = fc.array(
  fc.record({
    description: fc.constant('Work'),
    qty: fc.constantFrom(0.5, 1, 4.1),
    unitPrice: fc.integer({ min: -500, max: 5000 }),
    taxRatePct: fc.constantFrom(0, 5, 17.5),
  }),
  { minLength: 1, maxLength: 3 },
);

function createPaymentInput({ document, newId, share }, method) {
  const amount = Math.round(share * (document.total - document.amountPaid));
  return { id: newId, documentId: document.id, amount, method };
}

/** Each action maps random parameters to a command and its input. */
const ACTIONS = {
  edit: ({ id, lines, flag }) => [documents.updateDocument, { id, lines, pricesIncludeTax: flag }],
  send: ({ id }) => [documents.sendDocument, { id }],
  answer: ({ id, flag }) => [documents.answerQuote, { id, status: flag ? 'accepted' : 'declined' }],
  convert: ({ id }) => [documents.convertQuoteToInvoice, { id }],
  void: ({ id, share }) => [
    share < 0.5 ? documents.voidDocument : documents.reissueDocument,
    { id },
  ],
  carry: ({ id }) => [documents.carryPayments, { id }],
  payCash: (step) => [documents.createPayment, createPaymentInput(step, 'cash')],
  payOther: (step) => [
    documents.createPayment,
    createPaymentInput(step, step.flag ? 'bank' : 'card_tap'),
  ],
  reverse: ({ paymentId, flag }) => [
    documents.reversePayment,
    { id: paymentId, reason: flag ? 'refund' : 'mistake' },
  ],
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  targetIndex: fc.nat(20),
  lines: linesArbitrary,
  share: fc.constantFrom(0.3, 0.6, 1, 1.1),
  flag: fc.boolean(),
  elapsedDayCount: fc.nat(4),
});

function applyCommand(context, command, input) {
  context.records.apply(command.getChanges(validateInput(command.schema, input), context));
}

function createContext(lines) {
  const context = { userId, now: '2027-01-01T12:00:00.000Z', records: new RecordSet() };
  context.records.apply([createRecord(userKind, { id: userId, plan: 'max', planExpiresAt: null })]);
  applyCommand(context, createBusiness, { id: businessId, name: 'Business', currency: 'GBP' });
  applyCommand(context, createClient, { id: clientId, businessId, name: 'Client' });
  for (const kind of documents.DOCUMENT_KINDS) {
    applyCommand(context, documents.createDocument, {
      id: deriveId(kind),
      businessId,
      clientId,
      kind,
      lines,
    });
  }
  return context;
}

function runStep(context, step, newId) {
  const [document, payment] = [documentKind, paymentKind]
    .map((kind) => context.records.list(kind))
    .map((records) => records[step.targetIndex % records.length]);
  context.now = addMinutes(context.now, step.elapsedDayCount * MINUTES_PER_DAY);
  try {
    applyCommand(
      context,
      ...ACTIONS[step.action]({
        ...step,
        document,
        id: document.id,
        paymentId: payment?.id,
        newId,
      }),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

function expectConsistentDocument(records, document, previous) {
  const { id, kind, status, total, amountPaid } = document;
  expect(document).toMatchObject(documents.calculateTotals(document));
  expect(amountPaid).toBe(sumBy(documents.listPayments(records, id), getCreditedAmount));
  expect(amountPaid + documents.sumReservedAmounts(records, id)).toBeLessThanOrEqual(
    Math.max(total, 0),
  );
  if (kind === 'invoice' && status !== 'draft' && status !== 'void') {
    expect(status === 'paid').toBe(amountPaid === total);
    expect(status === 'partially_paid').toBe(amountPaid > 0 && amountPaid < total);
  }
  if (previous && previous.status !== 'draft') expect(document.lines).toBe(previous.lines);
  if (previous?.status === 'void') expect(status).toBe('void');
}

/** Every amount that was received is on exactly one invoice, or was reversed. */
function expectMoneyConserved(records) {
  const payments = records.list(paymentKind);
  const received = sumBy(payments, ({ status, sourcePaymentId, amount }) =>
    status === 'succeeded' && !sourcePaymentId ? amount : 0,
  );
  const reversed = sumBy(payments, ({ reversedAt, amount, carriedAmount }) =>
    reversedAt ? amount - carriedAmount : 0,
  );
  expect(sumBy(records.list(documentKind), ({ amountPaid }) => amountPaid)).toBe(
    received - reversed,
  );
}

test('random actions keep totals, payments and statuses consistent', () => {
  const reachedStates = new Set();
  fc.assert(
    fc.property(
      linesArbitrary,
      fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }),
      (lines, steps) => {
        const context = createContext(lines);
        const { records } = context;
        for (const [index, step] of steps.entries()) {
          const previousDocuments = records.list(documentKind);
          runStep(context, step, deriveId(String(index)));
          for (const document of records.list(documentKind)) {
            expectConsistentDocument(
              records,
              document,
              previousDocuments.find(({ id }) => id === document.id),
            );
            reachedStates.add(documents.getDocumentStatus(document, context.now.slice(0, 10)));
          }
          expectMoneyConserved(records);
        }
        if (records.list(paymentKind).some(({ sourcePaymentId }) => sourcePaymentId))
          reachedStates.add('carried');
      },
    ),
    { numRuns: 100 },
  );
  // Guards against a generator whose actions are all refused.
  expect(reachedStates).toEqual(new Set([...documents.DOCUMENT_STATUSES, 'carried']));
});

import { randomUUID } from 'node:crypto';
import {
  createPayment,
  getBalance,
  matchesStatus,
  sumBalancesByAge,
} from '@daycomb/core/documents';
import { beforeEach, describe, expect, test } from 'vitest';
import { loadDocumentWithPayments } from '../../src/documents/loadDocument';
import { settlePayment } from '../../src/documents/settlePayment';
import { runSystemWrite, runUserWrite } from '../../src/sync/runWrite';
import { setUpTestServer } from '../support/testServer';
import { createLine, createTestBusiness, getRelativeDate } from './support';

const server = setUpTestServer();
let business;
/** Sent, for 100.00. */
let invoice;
beforeEach(async () => {
  business = await createTestBusiness(server);
  invoice = await business.createSent();
});

function reversePayment({ id }, reason) {
  return business.owner.request('POST', `/payments/${id}/reverse`, { reason });
}

test.each([
  [4000, 'partially_paid'],
  [10000, 'paid'],
])('a payment of %i makes the invoice %s', async (amount, status) => {
  await business.postPayment(invoice, amount);
  expect(await business.getDocument(invoice)).toMatchObject({ status, amountPaid: amount });
});

test('a payment above the balance is refused, and the balance is named', async () => {
  await business.postPayment(invoice, 4000);
  const { body } = await business.postPayment(invoice, 7000);
  expect(body.error.fields).toEqual({ amount: 'This is more than the £60.00 still to pay.' });
});

test('a payment that arrives twice counts once', async () => {
  const id = randomUUID();
  const responses = await Promise.all(
    [1, 2].map(() => business.postPayment(invoice, 4000, { id })),
  );
  expect(await business.listPayments()).toEqual([responses[0].body]);
  expect(responses[1].body).toEqual(responses[0].body);
  expect(getBalance(await business.getDocument(invoice))).toBe(6000);
});

test('a repeated id with another amount is refused', async () => {
  const {
    body: { id },
  } = await business.postPayment(invoice, 4000);
  expect((await business.postPayment(invoice, 5000, { id })).status).toBe(409);
});

test('simultaneous payments by different users cannot overpay', async () => {
  const admins = [];
  for (let index = 0; index < 6; index++) admins.push(await business.addMember('admin'));
  const responses = await Promise.all(
    admins.map((admin) => business.postPayment(invoice, 3000, {}, admin)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
  expect((await business.getDocument(invoice)).amountPaid).toBe(9000);
});

test.each([
  { amount: 0 },
  { amount: -100 },
  { amount: 10.5 },
  { method: 'cheque' },
  { date: getRelativeDate(3) },
])('%j is invalid', async (fields) => {
  expect((await business.postPayment(invoice, 100, fields)).status).toBe(400);
});

test.each([
  ['a draft', () => business.createDraft()],
  ['a quote', () => business.createAcceptedQuote()],
  ['a void invoice', async () => (await business.postAction(invoice, 'void')).body],
])('%s cannot be paid', async (_name, createDocument) => {
  expect((await business.postPayment(await createDocument(), 100)).status).toBe(409);
});

test('a part-paid invoice past its date is listed as overdue for its balance', async () => {
  const sent = await business.createSent({
    lines: [createLine(200000)],
    dueDate: getRelativeDate(-5),
  });
  await business.postPayment(sent, 100000);
  const document = await business.getDocument(sent);
  const today = getRelativeDate(0);
  expect(document.status).toBe('partially_paid');
  expect(matchesStatus(document, 'overdue', today)).toBe(true);
  expect(sumBalancesByAge([document], today)).toEqual({
    notDue: 0,
    upTo30: 100000,
    upTo60: 0,
    over60: 0,
  });
});

describe('a reversed payment', () => {
  let payment;
  beforeEach(async () => {
    await business.postPayment(invoice, 6000);
    payment = (await business.postPayment(invoice, 4000)).body;
    await reversePayment(payment, 'mistake');
  });

  test('reopens a paid invoice', async () => {
    expect(await business.getDocument(invoice)).toMatchObject({
      status: 'partially_paid',
      amountPaid: 6000,
    });
  });

  test('stays in the log', async () => {
    expect(await business.listPayments()).toContainEqual(
      expect.objectContaining({ amount: 4000, reversalReason: 'mistake' }),
    );
  });

  test('is subtracted once when it is reversed again', async () => {
    await reversePayment(payment, 'mistake');
    await reversePayment(payment, 'refund');
    expect((await business.getDocument(invoice)).amountPaid).toBe(6000);
  });
});

describe('a pending card payment of 70.00', () => {
  let id;
  // The command is applied directly, so that no terminal settles the payment.
  beforeEach(async () => {
    id = randomUUID();
    await runUserWrite(server.context, business.owner.id, async (write) => {
      await loadDocumentWithPayments(write, invoice.id);
      await write.applyCommand(createPayment, {
        id,
        documentId: invoice.id,
        amount: 7000,
        method: 'card_tap',
      });
    });
  });

  function settleAs(outcome) {
    return runSystemWrite(server.context, (write) => settlePayment(write, id, outcome));
  }

  test('reserves its amount', async () => {
    expect((await business.postPayment(invoice, 3001)).status).toBe(409);
    expect((await business.postPayment(invoice, 3000)).status).toBe(200);
  });

  test('prevents voiding', async () => {
    expect((await business.postAction(invoice, 'void')).status).toBe(409);
  });

  test('leaves the invoice unchanged and payable when it fails', async () => {
    await settleAs({ status: 'failed' });
    expect(await business.getDocument(invoice)).toEqual(invoice);
    expect((await business.postPayment(invoice, 10000)).status).toBe(200);
  });

  test('credits a partial approval once when two processes settle it', async () => {
    await Promise.all(
      [1, 2].map(() => settleAs({ status: 'succeeded', amount: 2500, processorRef: 'A1' })),
    );
    expect((await business.getDocument(invoice)).amountPaid).toBe(2500);
  });

  test('can be refunded once approved, but not reversed as a mistake', async () => {
    await settleAs({ status: 'succeeded', amount: 7000, processorRef: 'A1' });
    expect((await reversePayment({ id }, 'mistake')).status).toBe(409);
    expect((await reversePayment({ id }, 'refund')).status).toBe(200);
  });
});

describe('60.00 paid on a void invoice', () => {
  let payment;
  let reissue;
  beforeEach(async () => {
    payment = (await business.postPayment(invoice, 6000)).body;
    reissue = (await business.postAction(invoice, 'reissue')).body;
  });

  test('is carried to the re-issue once', async () => {
    await business.postAction(reissue, 'send');
    await business.postAction(reissue, 'carry-payments');
    expect((await business.postAction(reissue, 'carry-payments')).body.amountPaid).toBe(6000);
    expect((await business.getDocument(invoice)).amountPaid).toBe(0);
  });

  test("is carried only up to the re-issue's balance", async () => {
    await business.owner.call('PATCH', `/documents/${reissue.id}`, { lines: [createLine(5000)] });
    const { body } = await business.postAction(reissue, 'send', { carryPayments: true });
    expect(body).toMatchObject({ status: 'paid', amountPaid: 5000 });
    expect((await business.getDocument(invoice)).amountPaid).toBe(1000);
  });

  test('is carried past a re-issue that was voided too', async () => {
    const { body: secondReissue } = await business.postAction(reissue, 'reissue');
    expect(
      (await business.postAction(secondReissue, 'send', { carryPayments: true })).body.amountPaid,
    ).toBe(6000);
  });

  test('is not carried after it is marked as refunded', async () => {
    await reversePayment(payment, 'refund');
    expect(
      (await business.postAction(reissue, 'send', { carryPayments: true })).body.amountPaid,
    ).toBe(0);
  });
});

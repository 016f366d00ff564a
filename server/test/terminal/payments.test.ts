import { randomUUID } from 'node:crypto';
import { paymentKind } from '@daycomb/core/documents';
import { expect, test } from 'vitest';
import { DELIVERY_TIMEOUT_MS } from '../../src/terminal/chargeJob';
import { MANUAL_RESOLUTION_DELAY_MS } from '../../src/terminal/chargeRoutes';
import { setUpTestServer } from '../support/testServer';
import { prepareCardPayment } from './support';

const server = setUpTestServer();

test('an approved tap pays the invoice', async () => {
  const { owner, terminal, startPayment, waitForCharge, getInvoice } =
    await prepareCardPayment(server);
  await startPayment();
  await waitForCharge({ state: 'waiting' });

  terminal.finishPayment('approve');

  await waitForCharge({ state: 'approved', amount: 10000 });
  expect(await getInvoice()).toMatchObject({ status: 'paid', amountPaid: 10000 });
  expect(await owner.listRecords(paymentKind)).toMatchObject([
    { status: 'succeeded', processorRef: expect.any(String) },
  ]);
});

test.each([
  ['decline', 'declined'],
  ['cancel', 'cancelled'],
] as const)('%s fails the payment and leaves the invoice unchanged', async (outcome, state) => {
  const tap = await prepareCardPayment(server);
  const originalInvoice = await tap.getInvoice();
  await tap.startPayment();

  tap.terminal.finishPayment(outcome);

  await tap.waitForCharge({ state });
  expect(await tap.getInvoice()).toEqual(originalInvoice);
  expect(await tap.owner.listRecords(paymentKind)).toMatchObject([{ status: 'failed' }]);
});

test('a partial approval credits only the authorised amount', async () => {
  const tap = await prepareCardPayment(server);
  await tap.startPayment();

  tap.terminal.finishPayment('approveHalf');

  await tap.waitForCharge({ state: 'approved', requestedAmount: 10000, amount: 5000 });
  expect(await tap.getInvoice()).toMatchObject({ status: 'partially_paid', amountPaid: 5000 });
});

test.each([
  ['GBP', 100],
  ['JPY', 10000],
  ['KWD', 10],
])('10000 minor units of %s are requested as %d', async (currency, RequestedAmount) => {
  const { terminal, startPayment } = await prepareCardPayment(server, { currency });
  await startPayment();

  expect(terminal.waitingTransaction?.request.PaymentTransaction).toEqual({
    AmountsReq: { Currency: currency, RequestedAmount },
  });
});

test('cancelling in the app aborts the payment on the terminal', async () => {
  const tap = await prepareCardPayment(server);
  await tap.startPayment();

  await tap.owner.call('POST', `${tap.chargePath}/cancel`);

  await tap.waitForCharge({ state: 'cancelled' });
  expect(tap.terminal.transactions).toMatchObject([{ outcome: 'abort' }]);
});

test('a cancellation that arrives after the approval changes nothing', async () => {
  const tap = await prepareCardPayment(server);
  await tap.startPayment();

  tap.terminal.finishPayment('loseReply');
  await tap.owner.call('POST', `${tap.chargePath}/cancel`);

  await tap.waitForCharge({ state: 'approved' });
});

test('a repeated POST /payments charges once', async () => {
  const tap = await prepareCardPayment(server);
  await Promise.all([tap.startPayment(), tap.startPayment()]);
  tap.terminal.finishPayment('approve');
  await tap.waitForCharge({ state: 'approved' });

  const repeated = await tap.owner.call('POST', '/payments', tap.payment);

  expect(repeated).toMatchObject({ status: 'succeeded' });
  expect(tap.terminal.transactions).toHaveLength(1);
});

test('a busy terminal does not take a second payment', async () => {
  const { business, owner, payment, startPayment } = await prepareCardPayment(server);
  await startPayment();

  const second = { ...payment, id: randomUUID(), documentId: await business.createSentInvoice() };
  await owner.call('POST', '/payments', second);

  await expect
    .poll(() => owner.call('GET', `/payments/${second.id}/charge`))
    .toMatchObject({ state: 'not_charged' });
});

test('an offline terminal fails the payment without a request being sent', async () => {
  const tap = await prepareCardPayment(server);
  tap.terminal.isOffline = true;

  await tap.owner.call('POST', '/payments', tap.payment);

  await tap.waitForCharge({ state: 'not_charged' });
});

test('a lost reply is settled by a status request, without a second charge', async () => {
  const tap = await prepareCardPayment(server);
  await tap.startPayment();

  tap.terminal.finishPayment('loseReply');

  await tap.waitForCharge({ state: 'approved' });
  expect(tap.terminal.transactions).toHaveLength(1);
});

test('a request that never arrives fails only after the delivery timeout', async () => {
  const tap = await prepareCardPayment(server);
  tap.terminal.losesPaymentRequests = true;
  await tap.owner.call('POST', '/payments', tap.payment);
  await tap.waitForCharge({ state: 'checking' });

  server.advanceClock(DELIVERY_TIMEOUT_MS);

  await tap.waitForCharge({ state: 'not_charged' });
});

async function startUnansweredPayment() {
  const tap = await prepareCardPayment(server);
  await tap.startPayment();
  tap.terminal.isOffline = true;
  tap.terminal.finishPayment('loseReply');
  await tap.waitForCharge({ state: 'checking', canResolve: false });
  return tap;
}

test('a payment stays open while the terminal is down, and settles when it returns', async () => {
  const tap = await startUnansweredPayment();
  server.advanceClock(MANUAL_RESOLUTION_DELAY_MS);
  await tap.waitForCharge({ state: 'checking', canResolve: true });

  tap.terminal.isOffline = false;
  server.advanceClock(10_000);

  await tap.waitForCharge({ state: 'approved' });
});

test('a person cannot enter the outcome within the first 90 seconds', async () => {
  const { owner, chargePath } = await startUnansweredPayment();

  const response = await owner.request('POST', `${chargePath}/resolve`, { isCharged: false });

  expect(response.status).toBe(409);
});

test.each([
  [true, 10000],
  [false, 0],
])('entering isCharged %s for a silent terminal credits %d', async (isCharged, amountPaid) => {
  const tap = await startUnansweredPayment();
  server.advanceClock(MANUAL_RESOLUTION_DELAY_MS);

  await tap.owner.call('POST', `${tap.chargePath}/resolve`, { isCharged });

  await tap.waitForCharge({ state: isCharged ? 'approved' : 'not_charged' });
  expect(await tap.getInvoice()).toMatchObject({ amountPaid });
});

test("the answer of a terminal that has come back overrides a person's entry", async () => {
  const tap = await startUnansweredPayment();
  server.advanceClock(MANUAL_RESOLUTION_DELAY_MS);
  tap.terminal.isOffline = false;

  await tap.owner.request('POST', `${tap.chargePath}/resolve`, { isCharged: false });

  await tap.waitForCharge({ state: 'approved' });
});

test('more taps than there are database connections can wait at once', async () => {
  const taps = [];
  for (let index = 0; index < 15; index++) taps.push(await prepareCardPayment(server));
  await Promise.all(taps.map((tap) => tap.startPayment()));

  for (const tap of taps) tap.terminal.finishPayment('approve');

  await Promise.all(taps.map((tap) => tap.waitForCharge({ state: 'approved' })));
});

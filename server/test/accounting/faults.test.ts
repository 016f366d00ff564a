import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { XeroUser } from '../../../dev/server/accounting/organisation';
import { setUpTestServer } from '../support/testServer';
import { startPeerServer } from '../terminal/serverProcesses';
import { createConnectedBusiness, prepareXero } from './support';

const server = setUpTestServer();

test.each(['PUT /Contacts', 'PUT /Invoices', 'PUT /Payments'])(
  'a lost reply to %s makes no duplicate, even after the idempotency key is forgotten',
  async (route) => {
    const business = await createConnectedBusiness(server);
    business.organisation.idempotencyLifetimeMs = 0;
    business.organisation.faults.push({ route, type: 'loseReply' });

    const clientId = await business.createClient('Mill House');
    await business.recordPayment(await business.createSentInvoice({ clientId }), 4000);
    await business.waitForConnection({ lastError: 'Xero is not answering.' });
    server.advanceClock(5000);

    await business.waitForConnection({ lastError: null, pendingCount: 0 });
    await business.waitForInvoices([{ AmountDue: 60 }]);
    expect(business.countRequests(route)).toBe(route === 'PUT /Contacts' ? 2 : 1);
    await business.waitForErrors([]);
  },
);

test('no request is sent before Retry-After has passed, not even for Sync now', async () => {
  const business = await createConnectedBusiness(server);
  const { faults, requests } = business.organisation;
  faults.push({ route: 'GET /Invoices', type: 'status', status: 429, retryAfterSeconds: 120 });
  await business.createDraft();
  await business.waitForConnection({ lastError: 'Xero has asked us to slow down.' });
  const requestCount = requests.length;

  server.advanceClock(60_000);
  await business.retry();
  await sleep(1500);
  expect(requests).toHaveLength(requestCount);

  server.advanceClock(60_000);
  await business.waitForInvoices([{ Status: 'DRAFT' }]);
});

test('an outage is stored as lastError, and cleared by the next success', async () => {
  const business = await createConnectedBusiness(server);
  business.organisation.faults.push({ route: 'PUT /Invoices', type: 'status', status: 503 });

  await business.createDraft();
  await business.waitForConnection({ lastError: 'Xero is not answering.', pendingCount: 1 });
  server.advanceClock(5000);

  await business.waitForConnection({ lastError: null, retryAt: null, pendingCount: 0 });
});

test('a batch that Xero refuses as a whole is sent again one record at a time', async () => {
  const business = await prepareXero(server);
  const fault = { route: 'PUT /Invoices', type: 'status', status: 400 } as const;
  business.organisation.faults.push(fault, fault);
  const refusedId = await business.createDraft();
  await business.createDraft();

  await business.connect();

  await business.waitForErrors([{ id: refusedId }]);
  await business.waitForInvoices([{ InvoiceNumber: 'INV-0002' }]);
});

test('unanswered requests of more businesses than there are connections delay no other', async () => {
  for (let index = 0; index < 12; index++) {
    const stalled = await createConnectedBusiness(server);
    stalled.organisation.faults.push({ route: 'GET /Invoices', type: 'neverReply' });
    await stalled.createDraft();
    await expect.poll(() => stalled.countRequests('GET /Invoices')).toBe(1);
  }
  const business = await createConnectedBusiness(server);

  await business.createDraft();

  await business.waitForInvoices([{ Status: 'DRAFT' }]);
});

test('two syncs that meet an expired token share one saved refresh, and both succeed', async () => {
  await startPeerServer(server);
  const xeroUser = new XeroUser();
  const first = await createConnectedBusiness(server, { xeroUser });
  const second = await createConnectedBusiness(server, { xeroUser });
  xeroUser.accessTokens.clear();

  await Promise.all([first.createDraft(), second.createDraft()]);
  await first.waitForInvoices([{ Total: 100 }]);
  await second.waitForInvoices([{ Total: 100 }]);
  await first.createDraft();
  await first.waitForInvoices([{ Total: 100 }, { Total: 100 }]);

  expect(xeroUser.refreshCount).toBe(1);
});

test('a revoked connection asks to reconnect, and then sends what was waiting', async () => {
  const business = await createConnectedBusiness(server);
  business.organisation.user.accessTokens.clear();
  business.organisation.user.refreshTokens.clear();
  await business.createDraft();
  await business.waitForConnection({ status: 'expired' });

  await business.connect();

  await business.waitForInvoices([{ Status: 'DRAFT' }]);
});

import { randomUUID } from 'node:crypto';
import { timeEntryKind } from '@daycomb/core/business';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createErrorShape } from './shapes';

const server = setUpTestServer();

const EARLIER_START = '2026-05-04T08:00:00.000Z';
const LATER_START = '2026-05-04T09:30:00.000Z';

/** One record of each kind, created from its minimal body. The invoice is a draft for 100.00. */
async function createRecords() {
  const owner = await server.createUser('pro');
  const [businessId, clientId, jobId, documentId] = Array.from({ length: 4 }, () => randomUUID());
  const lines = [{ description: 'Tiling', qty: 2.5, unitPrice: 3200, taxRatePct: 25 }];
  const inputs = {
    '/businesses': { id: businessId, name: 'Tiles', currency: 'GBP', taxRatePct: 17.5 },
    '/clients': { id: clientId, businessId, name: 'Lido' },
    '/jobs': { id: jobId, businessId, clientId, title: 'Showers' },
    '/documents': { id: documentId, businessId, clientId, kind: 'invoice', lines },
  };
  const records = {};
  for (const [path, input] of Object.entries(inputs)) {
    records[path] = await owner.call('POST', path, input);
  }
  inputs['/time-entries'] = { jobId, startedAt: EARLIER_START };
  inputs['/payments'] = { documentId, amount: 4000, method: 'cash' };

  return {
    owner,
    inputs,
    records,
    documentPath: `/documents/${documentId}`,
    postRecord: (path, fields = {}, user = owner) =>
      user.request('POST', path, { ...inputs[path], id: randomUUID(), ...fields }),
  };
}

test.each(['/businesses', '/clients', '/jobs', '/documents'])(
  'POST %s returns the record',
  async (path) => {
    const { inputs, records } = await createRecords();

    expect(records[path]).toMatchObject(inputs[path]);
  },
);

test('POST /businesses on the Free plan is a 403 with the code plan_limit', async () => {
  const { postRecord } = await createRecords();

  const response = await postRecord('/businesses', {}, await server.createUser());

  expect(response).toMatchObject(createErrorShape(403, { code: 'plan_limit' }));
});

test.each(['/clients', '/jobs', '/time-entries', '/documents', '/payments'])(
  "POST %s into another user's business is a 404",
  async (path) => {
    const { postRecord } = await createRecords();

    const response = await postRecord(path, {}, await server.createUser('pro'));

    expect(response).toMatchObject(createErrorShape(404));
  },
);

test.each([
  ['in order', [EARLIER_START, LATER_START]],
  ['out of order', [LATER_START, EARLIER_START]],
])('of two timers that arrive %s, the earlier ends at the later start', async (_name, starts) => {
  const { owner, postRecord } = await createRecords();

  for (const startedAt of starts) {
    const jobId = (await postRecord('/jobs')).body.id;
    const { body } = await postRecord('/time-entries', { jobId, startedAt });
    expect(body).toMatchObject({ jobId, startedAt, userId: owner.id });
  }

  const entries = await owner.listRecords(timeEntryKind);
  expect(entries.map(({ startedAt, endedAt }) => [startedAt, endedAt]).sort()).toEqual([
    [EARLIER_START, LATER_START],
    [LATER_START, null],
  ]);
});

test('GET /documents/:id returns what POST returned, with a number and totals', async () => {
  const { owner, records, documentPath } = await createRecords();

  expect(await owner.call('GET', documentPath)).toEqual({
    ...records['/documents'],
    number: 'INV-0001',
    status: 'draft',
    subtotal: 8000,
    tax: 2000,
    total: 10000,
    amountPaid: 0,
  });
});

test('PATCH /documents/:id returns new totals', async () => {
  const { owner, documentPath } = await createRecords();
  const lines = [{ description: 'Grout', qty: 3, unitPrice: 500, taxRatePct: 0 }];

  expect(await owner.call('PATCH', documentPath, { lines })).toMatchObject({ lines, total: 1500 });
});

test('POST /documents/:id/send without a body requests no mail', async () => {
  const { owner, documentPath } = await createRecords();

  const document = await owner.call('POST', `${documentPath}/send`);

  expect(document).toMatchObject({ status: 'sent', mail: null });
});

test('PATCH of a sent document is a 409', async () => {
  const { owner, documentPath } = await createRecords();
  await owner.call('POST', `${documentPath}/send`);

  const response = await owner.request('PATCH', documentPath, { lines: [] });

  expect(response).toMatchObject(createErrorShape(409));
});

test('GET /documents/:id/pdf returns a PDF', async () => {
  const { owner, documentPath } = await createRecords();

  const { headers, body } = await owner.request('GET', `${documentPath}/pdf`);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(String(body)).toMatch(/^%PDF-/);
});

test.each([
  ['GET', ''],
  ['PATCH', ''],
  ['POST', '/send'],
  ['GET', '/pdf'],
])("%s /documents/:id%s of another user's document is a 404", async (method, suffix) => {
  const { documentPath } = await createRecords();
  const stranger = await server.createUser('pro');

  const response = await stranger.request(method, documentPath + suffix);

  expect(response).toMatchObject(createErrorShape(404));
});

test('POST /payments returns the payment', async () => {
  const { owner, inputs, documentPath, postRecord } = await createRecords();
  await owner.call('POST', `${documentPath}/send`);

  const { body } = await postRecord('/payments');

  expect(body).toMatchObject({ ...inputs['/payments'], status: 'succeeded' });
});

test('a payment of 40.00 that is repeated with its Idempotency-Key counts once', async () => {
  const { owner, inputs, documentPath } = await createRecords();
  await owner.call('POST', `${documentPath}/send`);
  const payment = { ...inputs['/payments'], id: randomUUID() };
  const request = ['POST', '/payments', payment, { 'Idempotency-Key': randomUUID() }];

  await Promise.all([owner.call(...request), owner.call(...request)]);

  expect(await owner.call('GET', documentPath)).toMatchObject({
    status: 'partially_paid',
    amountPaid: 4000,
  });
});

test('70.00 after 40.00 on an invoice of 100.00 is a 409', async () => {
  const { owner, documentPath, postRecord } = await createRecords();
  await owner.call('POST', `${documentPath}/send`);
  await postRecord('/payments');

  expect(await postRecord('/payments', { amount: 7000 })).toMatchObject(createErrorShape(409));
});

import { randomUUID } from 'node:crypto';
import { documentKind, paymentKind } from '@daycomb/core/documents';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTestBusiness } from './support';

const server = setUpTestServer();
const ALLOWED_ROLES = ['owner', 'admin'];
const REFUSED_ROLES = ['worker', 'invited', 'removed', 'stranger'];

let business;
let users;
let loggedDayCount = 0;
beforeAll(async () => {
  business = await createTestBusiness(server);
  await business.postPayment(await business.createSent(), 100);
  users = {
    owner: business.owner,
    admin: await business.addMember('admin'),
    worker: await business.addMember('worker'),
    invited: await business.addMember('admin', 'invited'),
    removed: await business.addMember('admin', 'removed'),
    stranger: (await createTestBusiness(server)).owner,
  };
});

const RECORD_FACTORIES = {
  none: async () => ({}),
  draft: () => business.createDraft(),
  invoice: () => business.createSent(),
  quote: () => business.createAcceptedQuote(),
  payment: async () => (await business.postPayment(await business.createSent(), 100)).body,
  async job() {
    const job = await business.createJob({ assigneeIds: [users.worker.id] });
    await business.logTime(job.id, 60, ++loggedDayCount);
    return job;
  },
};

/** Each route, the record that it acts on, and a function from that record to the request's body. */
const ROUTES = [
  [
    'POST /documents',
    'none',
    () => ({
      id: randomUUID(),
      businessId: business.businessId,
      clientId: business.clientId,
      kind: 'quote',
    }),
  ],
  ['GET /documents/:id', 'invoice'],
  ['GET /documents/:id/pdf', 'invoice'],
  ['GET /documents/:id/link', 'invoice'],
  ['PATCH /documents/:id', 'draft', () => ({ notes: 'Changed' })],
  ['POST /documents/:id/send', 'draft'],
  ['POST /documents/:id/remind', 'invoice', () => ({ to: business.clientEmail })],
  ['POST /documents/:id/answer', 'quote', () => ({ status: 'accepted' })],
  ['POST /documents/:id/job', 'quote'],
  ['POST /documents/:id/invoice', 'quote'],
  ['POST /documents/:id/void', 'invoice'],
  ['POST /documents/:id/reissue', 'invoice'],
  ['POST /documents/:id/carry-payments', 'invoice'],
  ['POST /jobs/:id/invoice', 'job', () => ({ id: randomUUID() })],
  [
    'POST /payments',
    'invoice',
    ({ id }) => ({ id: randomUUID(), documentId: id, amount: 100, method: 'bank' }),
  ],
  ['POST /payments/:id/reverse', 'payment'],
];

describe.each(ROUTES)('%s', (route, recordType, createBody) => {
  async function getStatus(role) {
    const record = await RECORD_FACTORIES[recordType]();
    const [method, path] = route.replace(':id', record.id).split(' ');
    return (await users[role].request(method, path, createBody?.(record))).status;
  }

  test.each(ALLOWED_ROLES)('allows %s', async (role) => {
    expect(await getStatus(role)).toBe(200);
  });

  test.each(REFUSED_ROLES)('refuses %s', async (role) => {
    expect(await getStatus(role)).toBeOneOf(role === 'worker' ? [403, 404] : [404]);
  });
});

describe.each([documentKind, paymentKind])('records of kind $name', (kind) => {
  test.each(ALLOWED_ROLES)('are synced to %s', async (role) => {
    expect(await users[role].listRecords(kind)).not.toEqual([]);
  });

  test.each(REFUSED_ROLES)('are not synced to %s', async (role) => {
    expect(await users[role].listRecords(kind)).toEqual([]);
  });

  test('are removed from the device of an admin who becomes a worker', async () => {
    const admin = await business.addMember('admin');
    const { cursor } = await admin.pullChanges();
    const recordCount = (await admin.listRecords(kind)).length;
    await business.owner.call('PATCH', `/team-members/${admin.memberId}`, { role: 'worker' });
    const { changes } = await admin.pullChanges(cursor);
    const records = changes
      .filter((change) => change.kind === kind.name)
      .map(({ record }) => record);
    expect(records).toEqual(Array(recordCount).fill(null));
  });
});

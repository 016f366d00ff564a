import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { issueDocumentNumber } from '../../src/business/documentNumbers';
import { runSystemWrite } from '../../src/sync/runWrite';
import { setUpTestServer } from '../support/testServer';
import { addMember, createTeam, setPlan, startTimer } from './support';

const server = setUpTestServer();

function issueInvoiceNumber(business) {
  return runSystemWrite(server.context, (write) =>
    issueDocumentNumber(write, business.id, 'invoice'),
  );
}

describe('document numbers', () => {
  test('simultaneous requests continue from the configured number without repeats', async () => {
    const { owner, business } = await createTeam(server);
    await owner.call('PATCH', `/businesses/${business.id}`, { nextInvoiceNo: 500 });
    const numbers = await Promise.all([business, business, business].map(issueInvoiceNumber));
    expect(numbers.sort()).toEqual([500, 501, 502]);
  });

  test('issuing one syncs only the counter', async () => {
    const { owner, business } = await createTeam(server);
    const { cursor } = await owner.pullChanges();
    await issueInvoiceNumber(business);
    expect((await owner.pullChanges(cursor)).changes).toMatchObject([{ kind: 'documentNumbers' }]);
  });

  test.each([
    ['nextInvoiceNo', 1],
    ['currency', 'JPY'],
  ])('once one is issued, %s cannot be set to %j', async (fieldName, value) => {
    const { owner, business } = await createTeam(server);
    await issueInvoiceNumber(business);
    const response = await owner.request('PATCH', `/businesses/${business.id}`, {
      [fieldName]: value,
    });
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });
});

describe('after a downgrade to Free', () => {
  async function createDowngradedTeam() {
    const team = await createTeam(server);
    const entry = await startTimer(team.worker, team.job);
    await setPlan(team.owner, 'free');
    return { ...team, entry };
  }

  test("the owner's write is refused as a plan limit", async () => {
    const { owner, business } = await createDowngradedTeam();
    const response = await owner.request('POST', '/clients', {
      id: randomUUID(),
      businessId: business.id,
      name: 'New',
    });
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'plan_limit' } } });
  });

  test("a worker's write is refused, even if the worker has a paid plan", async () => {
    const { worker, job } = await createDowngradedTeam();
    await setPlan(worker, 'max');
    const response = await worker.request('PATCH', `/jobs/${job.id}`, { status: 'completed' });
    expect(response.body.error.code).toBe('owner_plan_limit');
  });

  test('a timer can still be stopped', async () => {
    const { worker, entry } = await createDowngradedTeam();
    expect((await worker.call('POST', `/time-entries/${entry.id}/stop`)).endedAt).not.toBeNull();
  });

  test.each([
    ['time-entries', 'entry'],
    ['jobs', 'job'],
    ['team-members', 'member'],
    ['businesses', 'business'],
  ])('DELETE /%s still works', async (collection, recordName) => {
    const team = await createDowngradedTeam();
    const response = await team.owner.request('DELETE', `/${collection}/${team[recordName].id}`);
    expect(response.status).toBe(200);
  });
});

test('after a downgrade from Max to Pro, only the three oldest members can write', async () => {
  const { owner, business, client } = await createTeam(server);
  await setPlan(owner, 'max');
  const admins = await Promise.all(Array.from({ length: 3 }, () => server.createUser()));
  for (const admin of admins) await addMember(owner, business, admin, 'admin');
  await setPlan(owner, 'pro');

  const responses = await Promise.all(
    admins.map((admin) => admin.request('PATCH', `/clients/${client.id}`, { name: 'Renamed' })),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 403]);
});

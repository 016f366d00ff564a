import { accountingConnectionKind, accountingErrorKind } from '@daycomb/core/accounting';
import { MINUTE_MS } from '@daycomb/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  chooseOrganisation,
  connectXero,
  startAuthorization,
} from '../../../dev/server/accounting/consent';
import { XeroUser } from '../../../dev/server/accounting/organisation';
import { pruneGrantsTask } from '../../src/accounting/releaseGrants';
import { AUTHORIZATION_LIFETIME_MS } from '../../src/accounting/routes';
import { accountingGrants } from '../../src/accounting/tables';
import { getInstant } from '../../src/leasedJobs/leasedJob';
import { leasedJobs } from '../../src/leasedJobs/tables';
import { enqueueTask } from '../../src/tasks/task';
import { addMember } from '../business/support';
import { setUpTestServer } from '../support/testServer';
import { createConnectedBusiness, prepareXero } from './support';

const server = setUpTestServer();

function countGrants({ id }: XeroUser) {
  return server.context.db.$count(accountingGrants, eq(accountingGrants.id, id));
}

test('the polled authorization is pending until the organisation is confirmed', async () => {
  const { id, owner, organisation } = await prepareXero(server);
  const authorization = await startAuthorization(owner, id);
  const statusPath = `/accounting/connect/${authorization.id}`;

  const confirmationPage = await chooseOrganisation(authorization.url, organisation);
  expect(await owner.call('GET', statusPath)).toMatchObject({ status: 'pending' });
  await chooseOrganisation(confirmationPage.url, organisation);
  expect(await owner.call('GET', statusPath)).toMatchObject({ status: 'connected' });
});

test('refusing consent fails the authorization', async () => {
  const { id, owner } = await prepareXero(server);
  const authorization = await startAuthorization(owner, id);

  await fetch(authorization.url, { method: 'POST' });

  const result = await owner.call('GET', `/accounting/connect/${authorization.id}`);
  expect(result).toMatchObject({ status: 'failed' });
});

test('an expired consent link connects nothing', async () => {
  const { id, owner, organisation } = await prepareXero(server);
  const { url } = await startAuthorization(owner, id);
  server.advanceClock(AUTHORIZATION_LIFETIME_MS);

  expect(await (await chooseOrganisation(url, organisation)).text()).toContain('has expired');
});

test('only the browser that gave consent can confirm the organisation', async () => {
  const { id, owner, organisation } = await prepareXero(server);
  const { url } = await startAuthorization(owner, id);
  const confirmationUrl = new URL((await chooseOrganisation(url, organisation)).url);
  confirmationUrl.searchParams.set('signature', 'wrong');

  expect((await chooseOrganisation(confirmationUrl.href, organisation)).status).toBe(404);
});

test('tokens are neither stored as text nor sent to the app', async () => {
  const { owner, organisation } = await createConnectedBusiness(server);
  const { accessTokens, refreshTokens } = organisation.user;
  const tokens = [...accessTokens.keys(), ...refreshTokens.keys()];

  const grants = await server.context.db.select().from(accountingGrants);
  const text = JSON.stringify([grants, await owner.pullChanges()]);

  expect(tokens.map((token) => text.includes(token))).toEqual([false, false]);
});

test.each([
  ['admin', [403, 200, 200, 403]],
  ['worker', [403, 403, 403, 403]],
  ['stranger', [404, 404, 404, 404]],
] as const)('the accounting routes answer the role %s with %j', async (role, expectedStatuses) => {
  const { id, connectionPath, createUser } = await createConnectedBusiness(server);
  const user = await createUser(role);

  const responses = [
    await user.request('POST', '/accounting/connect', { businessId: id }),
    await user.request('PATCH', connectionPath, { taxTypes: { 0: 'NONE' } }),
    await user.request('POST', `${connectionPath}/retry`),
    await user.request('DELETE', connectionPath),
  ];

  expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
});

test("a worker's device receives neither the connection nor its errors", async () => {
  const business = await createConnectedBusiness(server);
  await business.waitForErrors([{ id: await business.createClient('Harbour Bakery') }]);

  const worker = await business.createUser('worker');

  expect(await worker.listRecords(accountingConnectionKind)).toEqual([]);
  expect(await worker.listRecords(accountingErrorKind)).toEqual([]);
});

test('the Pro plan cannot connect', async () => {
  const { id, owner, changePlan } = await prepareXero(server);
  await changePlan('pro');

  const { body } = await owner.request('POST', '/accounting/connect', { businessId: id });

  expect(body).toMatchObject({ error: { code: 'plan_limit' } });
});

test('a downgrade pauses the sync, and an upgrade sends what was waiting', async () => {
  const business = await createConnectedBusiness(server);
  await business.changePlan('pro');
  await business.createDraft();
  const isPostponed = and(
    eq(leasedJobs.subjectId, business.id),
    gt(leasedJobs.dueAt, getInstant(server.context, MINUTE_MS)),
  );
  await expect.poll(() => server.context.db.$count(leasedJobs, isPostponed)).toBe(1);
  expect(business.books.listInvoices()).toEqual([]);

  await business.changePlan('max');
  server.advanceClock(10 * MINUTE_MS);

  await business.waitForInvoices([{ Status: 'DRAFT' }]);
});

test('disconnecting removes the access at Xero and deletes the tokens', async () => {
  const { owner, connectionPath, organisation } = await createConnectedBusiness(server);

  await owner.call('DELETE', connectionPath);

  await expect.poll(() => countGrants(organisation.user)).toBe(0);
  expect(organisation.isConnected).toBe(false);
});

test("transferring the business deletes the previous owner's tokens", async () => {
  const { id, owner, organisation } = await createConnectedBusiness(server);
  const newOwner = await server.createUser('max');
  await addMember(owner, { id }, newOwner, 'admin');

  await owner.call('POST', `/businesses/${id}/transfer`, { userId: newOwner.id });

  await expect.poll(() => countGrants(organisation.user)).toBe(0);
});

test("disconnecting one business leaves the same Xero user's other business syncing", async () => {
  const xeroUser = new XeroUser();
  const first = await createConnectedBusiness(server, { xeroUser });
  const second = await createConnectedBusiness(server, { xeroUser });

  await first.owner.call('DELETE', first.connectionPath);
  await expect.poll(() => first.organisation.isConnected).toBe(false);
  await second.createDraft();

  await second.waitForInvoices([{ Status: 'DRAFT' }]);
});

test("a deleted account's tokens are released", async () => {
  const { owner, organisation } = await createConnectedBusiness(server);
  await owner.call('DELETE', '/account');

  await enqueueTask(server.context.db, pruneGrantsTask, {});

  await expect.poll(() => countGrants(organisation.user)).toBe(0);
});

test('reconnecting the same organisation sends only what changed meanwhile', async () => {
  const business = await createConnectedBusiness(server);
  const id = await business.createSentInvoice();
  await business.waitForInvoices([{ Status: 'AUTHORISED' }]);
  await business.owner.call('DELETE', business.connectionPath);
  await expect.poll(() => countGrants(business.organisation.user)).toBe(0);
  await business.recordPayment(id, 4000);

  await business.connect();

  await business.waitForInvoices([{ AmountDue: 60 }]);
  expect(business.countRequests('POST /Contacts')).toBe(0);
});

test('connecting another organisation sends everything again', async () => {
  const business = await createConnectedBusiness(server);
  await business.recordPayment(await business.createSentInvoice(), 4000);
  await business.waitForInvoices([{ AmountDue: 60 }]);
  const otherOrganisation = server.standIns.accounting.createOrganisation('New Books');

  await connectXero(business.owner, business.id, otherOrganisation);

  await expect
    .poll(() => otherOrganisation.books.listInvoices())
    .toMatchObject([{ AmountDue: 60 }]);
});

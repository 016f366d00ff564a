import { randomUUID } from 'node:crypto';
import { paymentKind } from '@daycomb/core/documents';
import { cardAccountKind, cardTerminalKind } from '@daycomb/core/terminal';
import { expect, test } from 'vitest';
import { decryptValue, encryptValue } from '../../src/encryption';
import { cardAccounts } from '../../src/terminal/tables';
import { setUpTestServer } from '../support/testServer';
import { CREDENTIALS, prepareCardPayment } from './support';

const server = setUpTestServer();

test.each([
  ['admin', [403, 403, 200, 200, 409, 200, 200, 200]],
  ['worker', [403, 403, 403, 404, 404, 404, 404, 403]],
  ['stranger', [404, 404, 404, 404, 404, 404, 404, 404]],
] as const)('the card routes answer the role %s with %j', async (role, expectedStatuses) => {
  const { business, payment, chargePath, startPayment } = await prepareCardPayment(server);
  await startPayment();
  const user = await business.createUser(role);
  const documentId = await business.createSentInvoice();

  const responses = [
    await user.request('PUT', `/card-accounts/${business.id}`, CREDENTIALS),
    await user.request('DELETE', `/card-accounts/${business.id}`),
    await user.request('POST', '/card-terminals', { businessId: business.id, poiId: 'second' }),
    await user.request('GET', chargePath),
    await user.request('POST', `${chargePath}/resolve`, { isCharged: true }),
    await user.request('POST', `${chargePath}/cancel`),
    await user.request('POST', '/payments', { ...payment, id: randomUUID(), documentId }),
    await user.request('DELETE', `/card-terminals/${payment.terminalId}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
});

test("a worker's device receives neither the account nor the terminals", async () => {
  const worker = await (await prepareCardPayment(server)).business.createUser('worker');

  expect(await worker.listRecords(cardAccountKind)).toEqual([]);
  expect(await worker.listRecords(cardTerminalKind)).toEqual([]);
});

test('the API key is neither stored as text nor sent to the app', async () => {
  const { owner } = await prepareCardPayment(server);

  for (const data of [
    await owner.pullChanges(),
    await server.context.db.select().from(cardAccounts),
  ]) {
    expect(JSON.stringify(data)).toContain(CREDENTIALS.merchantAccount);
    expect(JSON.stringify(data)).not.toContain(CREDENTIALS.apiKey);
  }
});

test("an encrypted value cannot be read as another row's", async () => {
  const { secret } = server.context.settings;
  const ciphertext = await encryptValue(secret, 'first', 'key');

  await expect(decryptValue(secret, 'second', ciphertext)).rejects.toThrow('"sub"');
});

test('the Free plan cannot take a card', async () => {
  const { business, owner, payment } = await prepareCardPayment(server);
  await business.changePlan('free');

  const { body } = await owner.request('POST', '/payments', payment);

  expect(body).toMatchObject({ error: { code: 'plan_limit' } });
});

test("a payment without this business's terminal is refused and reserves nothing", async () => {
  const { owner, payment } = await prepareCardPayment(server);
  const otherTap = await prepareCardPayment(server);

  for (const terminalId of [undefined, otherTap.payment.terminalId]) {
    const { body } = await owner.request('POST', '/payments', { ...payment, terminalId });
    expect(body).toMatchObject({ error: { code: 'not_enrolled' } });
  }
  expect(await owner.listRecords(paymentKind)).toEqual([]);
});

test('enrolment reports a wrong API key', async () => {
  const { business, owner } = await prepareCardPayment(server);
  await owner.call('PUT', `/card-accounts/${business.id}`, { ...CREDENTIALS, apiKey: 'wrong' });

  const enrolment = { businessId: business.id, poiId: 'second' };
  const { body } = await owner.request('POST', '/card-terminals', enrolment);

  expect(body).toMatchObject({ error: { code: 'credentials_refused' } });
});

test('enrolment reports an unreachable terminal beside its field', async () => {
  const { business, owner } = await prepareCardPayment(server);
  server.standIns.terminal.getTerminal('switched-off').isOffline = true;

  const enrolment = { businessId: business.id, poiId: 'switched-off' };
  const { body } = await owner.request('POST', '/card-terminals', enrolment);

  expect(body).toMatchObject({ error: { fields: { poiId: expect.stringContaining('No card') } } });
});

test('deactivation is refused while a payment is in progress', async () => {
  const { business, owner, startPayment } = await prepareCardPayment(server);
  await startPayment();

  expect((await owner.request('DELETE', `/card-accounts/${business.id}`)).status).toBe(409);
});

test('deactivation removes every enrolled phone', async () => {
  const { business, owner } = await prepareCardPayment(server);

  await owner.call('DELETE', `/card-accounts/${business.id}`);

  expect(await owner.listRecords(cardTerminalKind)).toEqual([]);
});

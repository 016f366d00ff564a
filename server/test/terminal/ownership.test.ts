import { cardAccountKind } from '@daycomb/core/terminal';
import { expect, test } from 'vitest';
import { addMember } from '../business/support';
import { setUpTestServer } from '../support/testServer';
import { prepareCardPayment } from './support';

const server = setUpTestServer();

test("transferring the business removes the previous owner's merchant account", async () => {
  const { business, owner } = await prepareCardPayment(server);
  const newOwner = await server.createUser('pro');
  await addMember(owner, business, newOwner, 'admin');

  await owner.call('POST', `/businesses/${business.id}/transfer`, { userId: newOwner.id });

  expect(await newOwner.listRecords(cardAccountKind)).toEqual([]);
});

test('a business cannot be closed during a card payment', async () => {
  const { business, owner, startPayment } = await prepareCardPayment(server);
  await startPayment();

  expect((await owner.request('DELETE', `/businesses/${business.id}`)).status).toBe(409);
});

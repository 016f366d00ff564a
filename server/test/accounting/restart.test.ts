import { expect, test } from 'vitest';
import { LEASE_DURATION_MS } from '../../src/leasedJobs/worker';
import { setUpTestServer } from '../support/testServer';
import { spawnPeerServer, startPeerServer } from '../terminal/serverProcesses';
import { createConnectedBusiness } from './support';

// This server has no Xero settings, so only the servers that a test starts run the sync.
const server = setUpTestServer({ environment: { XERO_CLIENT_ID: '', XERO_CLIENT_SECRET: '' } });

test('a sync whose process is killed mid-request is finished by another, without a duplicate', async () => {
  const firstServer = await spawnPeerServer(server);
  const business = await createConnectedBusiness(server, firstServer);
  business.organisation.idempotencyLifetimeMs = 0;
  business.organisation.faults.push({ route: 'PUT /Payments', type: 'neverReply' });
  const id = await business.createSentInvoice();
  await business.recordPayment(id, 4000);
  await business.waitForInvoices([{ AmountDue: 60 }]);

  await firstServer.kill('SIGKILL');
  await business.recordPayment(id, 500);
  await startPeerServer(server, LEASE_DURATION_MS);

  await business.waitForInvoices([{ Payments: [{ Amount: 40 }, { Amount: 5 }] }]);
});

test('a server without Xero settings tells the app that accounting is off', async () => {
  const user = await server.createUser();

  expect(await user.call('GET', '/capabilities')).toMatchObject({ accounting: false });
});

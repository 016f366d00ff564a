import { expect, test } from 'vitest';
import { LEASE_DURATION_MS } from '../../src/leasedJobs/worker';
import { setUpTestServer } from '../support/testServer';
import { spawnPeerServer, startPeerServer } from './serverProcesses';
import { prepareCardPayment } from './support';

// This server has no card processor, so only the servers that a test starts run the charges.
const server = setUpTestServer({ environment: { CARD_TERMINAL_URL: '' } });

test.each(['SIGKILL', 'SIGTERM'] as const)(
  'after %s during a tap, another server checks the payment and does not charge again',
  async (signal) => {
    const firstServer = await spawnPeerServer(server);
    const tap = await prepareCardPayment(server, firstServer);
    await tap.startPayment();

    await firstServer.kill(signal);
    await startPeerServer(server, LEASE_DURATION_MS);
    await tap.waitForCharge({ state: 'checking' });
    tap.terminal.finishPayment('approve');

    await tap.waitForCharge({ state: 'approved' });
    expect(tap.terminal.transactions).toHaveLength(1);
  },
);

test('with two servers running, a tap is sent once', async () => {
  await startPeerServer(server);
  const tap = await prepareCardPayment(server, await startPeerServer(server));
  await tap.startPayment();
  await tap.waitForCharge({ state: 'waiting' });

  tap.terminal.finishPayment('approve');

  await tap.waitForCharge({ state: 'approved' });
  expect(tap.terminal.transactions).toHaveLength(1);
});

test('a server without CARD_TERMINAL_URL tells the app that cards are off', async () => {
  const user = await server.createUser();

  expect(await user.call('GET', '/capabilities')).toMatchObject({ cardPayments: false });
});

import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import {
  createDatabaseIfMissing,
  createScratchDatabaseUrl,
  dropDatabase,
} from '../../../dev/server/database';
import { startMailbox } from '../../../dev/server/mailbox';
import { findFreePort } from '../../../dev/server/standIn';
import packageJson from '../../package.json';
import { spawnServer } from '../support/serverProcess';
import { createSignInFlow } from '../support/signInFlow';

const BUNDLE_PATH = 'server/dist/main.js';
const databaseUrl = createScratchDatabaseUrl();
let mailbox;

beforeAll(async () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'server']);
  await createDatabaseIfMissing(databaseUrl);
  mailbox = await startMailbox();
});

afterAll(async () => {
  await mailbox.stop();
  await dropDatabase(databaseUrl);
});

async function createEnvironment(overrides = {}) {
  return {
    ...mailbox.environment,
    DATABASE_URL: databaseUrl,
    PORT: await findFreePort(),
    PUBLIC_URL: 'https://daycomb.test',
    SECRET: 'a-test-secret-of-at-least-32-characters',
    ...overrides,
  };
}

async function startReleaseServer(overrides = {}) {
  return spawnServer([BUNDLE_PATH], await createEnvironment(overrides));
}

test('three processes can start together on an empty database', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => startReleaseServer()));

  expect(await Promise.all(servers.map((server) => server.kill('SIGTERM')))).toEqual([0, 0, 0]);
});

test('a user signs in with a code sent by SMTP', async () => {
  const { url } = await startReleaseServer();
  const flow = createSignInFlow(url, mailbox);

  const { accessToken } = await flow.signIn();

  expect(await new ApiClient(url, accessToken).call('GET', '/me')).toMatchObject({
    email: flow.email,
  });
});

test('there is no dev route', async () => {
  const { url } = await startReleaseServer();
  const { accessToken } = await createSignInFlow(url, mailbox).signIn();

  const response = await new ApiClient(url, accessToken).request('POST', '/dev/session', {
    handle: 'robin',
  });

  expect(response.status).toBe(404);
});

test('optional services are off when their settings are missing', async () => {
  const { url } = await startReleaseServer();

  const capabilities = await new ApiClient(url).call('GET', '/capabilities');

  expect(new Set(Object.values(capabilities))).toEqual(new Set([false]));
});

test.each(['DATABASE_URL', 'SMTP_URL', 'SECRET'])(
  'it refuses to start without %s',
  async (name) => {
    const env = await createEnvironment({ [name]: '' });

    const { status, stderr } = spawnSync(process.execPath, [BUNDLE_PATH], {
      env,
      encoding: 'utf8',
    });

    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: `Invalid settings: "${name}" is required\n`,
    });
  },
);

test('the limit on mailed codes holds across processes', async () => {
  const servers = [await startReleaseServer(), await startReleaseServer()];

  const statuses = [];
  for (let index = 0; index < 6; index++) {
    const flow = createSignInFlow(servers[index % 2].url, mailbox, 'limited@example.com');
    statuses.push((await flow.requestCode()).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('with SMTP down, sign-in says so and the log omits the address', async () => {
  const server = await startReleaseServer({ SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` });
  const flow = createSignInFlow(server.url, mailbox);

  const { html } = await flow.requestCode();

  expect(html).toContain('We could not send the code');
  await expect.poll(() => server.output).toContain('email code delivery failed');
  expect(server.output).not.toContain(flow.email);
});

test('with SMTP unresponsive, sign-in says so after the timeout', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1').unref();
  await once(silentServer, 'listening');
  const { url } = await startReleaseServer({
    SMTP_URL: `smtp://127.0.0.1:${silentServer.address().port}`,
  });

  const { html } = await createSignInFlow(url, mailbox).requestCode();

  expect(html).toContain('We could not send the code');
});

test('a request past the rate limit gets a 429 with Retry-After', async () => {
  const { url } = await startReleaseServer();
  const client = new ApiClient(url, (await createSignInFlow(url, mailbox).signIn()).accessToken);
  for (let index = 0; index < 60; index++) await client.call('GET', '/exports/calendar.ics');

  const { status, headers } = await client.request('GET', '/exports/calendar.ics');

  expect([status, headers.get('retry-after')]).toEqual([429, expect.stringMatching(/^[56]\d\d$/)]);
});

test('the bundle imports only production dependencies', () => {
  const imports = readFileSync(BUNDLE_PATH, 'utf8').matchAll(
    /^(?:import .*|\}) from "((?:@[^/]+\/)?[^/"]+)/gm,
  );
  const packageNames = [...imports].map(([, name]) => name).filter((name) => !isBuiltin(name));

  expect(packageNames).toContain('express');
  expect(packageNames.filter((name) => !(name in packageJson.dependencies))).toEqual([]);
});

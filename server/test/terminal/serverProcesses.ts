import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { ScratchServer } from '../../../dev/server/scratchServer';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/server/standIn';
import { createAdapters } from '../../src/adapters';
import { features } from '../../src/features';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { spawnServer } from '../support/serverProcess';

/** Settings for another server on the same database and stand-ins as `server`. */
async function createEnvironment({ context: { settings }, standIns }: ScratchServer) {
  const port = await findFreePort();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'daycomb-media-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  return {
    ...standIns.mailbox.environment,
    ...standIns.terminal.environment,
    ...standIns.accounting.environment,
    DATABASE_URL: settings.databaseUrl,
    SECRET: settings.secret,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'warn',
  };
}

/** Runs the release entry in a child process, which a test can kill. */
export async function spawnPeerServer(server: ScratchServer) {
  return spawnServer(['--import', 'tsx', 'server/src/main.ts'], await createEnvironment(server));
}

/** Starts another server in this process, with its clock `clockOffsetMs` ahead. */
export async function startPeerServer(server: ScratchServer, clockOffsetMs = 0) {
  const environment = await createEnvironment(server);
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const adapters = { ...createAdapters(environment), clock };
  const peer = await startServer(readSettings(environment), adapters, features);
  onTestFinished(peer.stop);
  return { url: environment.PUBLIC_URL };
}

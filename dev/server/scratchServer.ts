import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Plan } from '@daycomb/core/accounts';
import { signInAs, type UserClient } from './apiClient';
import { createScratchDatabaseUrl, dropDatabase } from './database';
import {
  startDevServer,
  unlimitedRateLimiter,
  type DevServer,
  type DevServerOptions,
} from './devServer';
import { findFreePort } from './standIn';

export type ScratchServerOptions = Pick<DevServerOptions, 'appUrl' | 'environment' | 'adapters'>;

export interface ScratchServer extends DevServer {
  /** Signs in a new user with a random handle. */
  createUser(plan?: Plan): Promise<UserClient>;
}

/** A dev server without rate limits, on a database of its own that `stop` drops. */
export async function startScratchServer(
  options: ScratchServerOptions = {},
): Promise<ScratchServer> {
  const databaseUrl = createScratchDatabaseUrl();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'daycomb-media-'));
  const server = await startDevServer({
    ...options,
    databaseUrl,
    mediaDirectory,
    port: await findFreePort(),
    adapters: { rateLimiter: unlimitedRateLimiter, ...options.adapters },
  });

  return {
    ...server,
    createUser: (plan) => signInAs(server.url, `user_${randomUUID().slice(0, 8)}`, plan),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

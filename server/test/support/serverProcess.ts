import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { createScratchDatabaseUrl, dropDatabase } from '../../../dev/server/database';
import { findFreePort } from '../../../dev/server/standIn';

function isHealthy(url) {
  return fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Runs Node with `nodeArguments` until the test ends, and waits until its server is healthy. */
export async function spawnServer(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const server = {
    url: `http://127.0.0.1:${environment.PORT}`,
    output: '',
    /** Resolves to the exit code. */
    async kill(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  child.stdout.on('data', (chunk) => (server.output += chunk));
  onTestFinished(() => server.kill('SIGKILL'));

  while (!(await isHealthy(server.url))) {
    if (child.exitCode !== null || child.killed)
      throw new Error(`Server exited with code ${child.exitCode}`);
    await setTimeout(100);
  }
  return server;
}

/** Returns a function that starts the dev entry, each time on the same port and database. */
export async function prepareDevProcess() {
  const environment = {
    DATABASE_URL: createScratchDatabaseUrl(),
    PORT: await findFreePort(),
    RATE_LIMITS: 'off',
  };
  onTestFinished(() => dropDatabase(environment.DATABASE_URL));
  return (overrides = {}) =>
    spawnServer(['--import', 'tsx', 'dev/server/main.ts'], { ...environment, ...overrides });
}

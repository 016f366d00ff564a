import { afterAll, afterEach, beforeAll } from 'vitest';
import {
  startScratchServer,
  type ScratchServer,
  type ScratchServerOptions,
} from '../../../dev/server/scratchServer';

/** Starts one server for the test file. Its properties are set before the first test runs. */
export function setUpTestServer(options: ScratchServerOptions = {}) {
  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const server = {
    /** Moves the server's clock until the test ends. Access tokens expire after 15 minutes. */
    advanceClock(milliseconds: number) {
      clockOffsetMs += milliseconds;
    },
  } as ScratchServer & { advanceClock(milliseconds: number): void };

  beforeAll(async () => {
    Object.assign(
      server,
      await startScratchServer({ ...options, adapters: { clock, ...options.adapters } }),
    );
  });
  afterEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(() => server.stop());
  return server;
}

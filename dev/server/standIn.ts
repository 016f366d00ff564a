import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Environment } from '@daycomb/server/settings';
import type { Router } from 'express';

export const LOOPBACK_HOST = '127.0.0.1';

/** A local server that speaks an outside service's protocol to the real adapter. */
export interface StandIn {
  /** The settings that point the real adapter at this stand-in. */
  environment: Environment;
  /** Adds routes under `/dev` through which a developer controls the stand-in. */
  addRoutes?(router: Router): void;
  stop?(): Promise<void>;
}

export interface LocalServer {
  url: string;
  port: number;
  stop(): Promise<void>;
}

export async function listenOnFreePort(listener?: RequestListener): Promise<LocalServer> {
  const server = createServer(listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://${LOOPBACK_HOST}:${port}`, port, stop };
}

/** A port to listen on later. It is below the ephemeral range, so the system will not assign it. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import type { ServerFeature } from './feature';
import { createApp } from './http/app';
import { createLogger } from './logger';
import type { Adapters } from './ports';
import { MessageBus } from './realtime/messageBus';
import { SocketRegistry } from './realtime/socketRegistry';
import { attachSocketServer } from './realtime/socketServer';
import type { Settings } from './settings';
import { TableRegistry } from './sync/tableRegistry';
import { startWorker } from './tasks/worker';

// The same relative path holds from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../drizzle', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  context: ServerContext;
  /** Finishes the requests and tasks in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  adapters: Adapters,
  features: ServerFeature[],
): Promise<RunningServer> {
  const logger = createLogger(settings.logLevel);
  const db = connectDatabase(settings, logger);
  const bus = new MessageBus(settings.databaseUrl, logger);
  const tables = new TableRegistry(features.flatMap((feature) => feature.syncedTables ?? []));
  const sockets = new SocketRegistry();
  const context: ServerContext = { settings, adapters, features, db, tables, bus, sockets, logger };

  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  for (const feature of features) feature.onStart?.(context);
  await bus.start();
  const stopWorker = await startWorker(context);

  const httpServer = createServer(createApp(context));
  const closeSocketServer = attachSocketServer(httpServer, context);
  await once(httpServer.listen(settings.port, settings.host), 'listening');

  async function stop() {
    const closed = once(httpServer.close(), 'close');
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await closeSocketServer();
    await Promise.all([
      closed,
      stopWorker(),
      ...features.map((feature) => feature.onStop?.(context)),
    ]);
    clearTimeout(deadline);
    await Promise.all([bus.stop(), adapters.rateLimiter.close(), db.$client.end()]);
  }

  return { context, stop };
}

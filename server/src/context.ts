import type { Logger } from 'pino';
import type { Database } from './db/connect';
import type { ServerFeature } from './feature';
import type { Adapters } from './ports';
import type { MessageBus } from './realtime/messageBus';
import type { SocketRegistry } from './realtime/socketRegistry';
import type { Settings } from './settings';
import type { TableRegistry } from './sync/tableRegistry';

export interface ServerContext {
  settings: Settings;
  adapters: Adapters;
  features: ServerFeature[];
  db: Database;
  tables: TableRegistry;
  bus: MessageBus;
  sockets: SocketRegistry;
  logger: Logger;
}

/** Builds a value, such as a prepared statement or a cache, once for each running server. */
export function memoizePerServer<Value extends object>(
  createValue: (context: ServerContext) => Value,
): (context: ServerContext) => Value {
  const values = new WeakMap<ServerContext, Value>();
  return (context) => {
    const value = values.get(context) ?? createValue(context);
    values.set(context, value);
    return value;
  };
}

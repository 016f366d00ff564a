import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, type Queryable } from '../db/connect';

const CHANNEL = 'daycomb';
const RECONNECT_DELAY_MS = 500;
/** With the system's default, a connection that dies silently is noticed after two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const LISTENER_RETRY_DELAYS_MS = [100, 1000];
const MESSAGES_LOST = Symbol('messagesLost');

/** A NOTIFY payload is at most 8,000 bytes, so topics carry ids rather than content. */
export interface Topic<Payload> {
  name: string;
  /** Never set: carries the payload type. */
  payload?: Payload;
}

export function defineTopic<Payload>(name: string): Topic<Payload> {
  return { name };
}

/** A SQL expression that publishes the value of `payload` when its transaction commits. */
export function publishExpression(topic: Topic<unknown>, payload: SQL): SQL {
  return sql`pg_notify(${CHANNEL}, json_build_array(${topic.name}::text, ${payload})::text)`;
}

/** Delivers `payload` to the subscribers in every server process, this one included. */
export async function publishMessage<Payload>(
  db: Queryable,
  topic: Topic<Payload>,
  payload: Payload,
) {
  await db.execute(sql`select ${publishExpression(topic, sql`${JSON.stringify(payload)}::json`)}`);
}

async function callWithRetries(action: () => unknown): Promise<unknown> {
  for (const delayMs of LISTENER_RETRY_DELAYS_MS) {
    try {
      return await action();
    } catch {
      await sleep(delayMs);
    }
  }
  return action();
}

/** Receives what any server process publishes, through LISTEN on a dedicated connection. */
export class MessageBus {
  isConnected = false;
  private readonly emitter = new EventEmitter({ captureRejections: true });
  private client?: pg.Client;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly connectionString: string,
    private readonly logger: Logger,
  ) {
    this.emitter.on('error', (error) => {
      logger.error({ err: error }, 'bus subscriber failed');
      this.emitter.emit(MESSAGES_LOST);
    });
  }

  /** A `listener` that throws is called again, so it must be idempotent. */
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void {
    this.emitter.on(topic.name, (payload) => callWithRetries(() => listener(payload)));
  }

  /** Called when the bus is disconnected, or a subscriber has failed on every attempt. */
  onMessagesLost(listener: () => void): void {
    this.emitter.on(MESSAGES_LOST, listener);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload = '[]' }) => {
      const [topicName, topicPayload] = JSON.parse(payload) as [string, unknown];
      this.emitter.emit(topicName, topicPayload);
    });
    client.on('error', (error) => this.logger.warn({ err: error }, 'bus connection lost'));
    client.once('end', () => this.scheduleReconnect());
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    this.isConnected = true;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    this.isConnected = false;
    if (this.isStopped) return;
    this.emitter.emit(MESSAGES_LOST);
    this.reconnectTimer = setTimeout(() => {
      // A failed attempt also ends its client, which schedules the next one.
      this.start().catch((error) => this.logger.warn({ err: error }, 'bus reconnect failed'));
    }, RECONNECT_DELAY_MS);
  }
}

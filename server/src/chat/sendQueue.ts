import { randomUUID } from 'node:crypto';
import {
  createMessage,
  decideSend,
  listReaderIds,
  type Message,
  type NewMessage,
} from '@daycomb/core/chat';
import { getOrCreate } from '@daycomb/core/collections';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import type { Connection } from '../realtime/socketRegistry';
import { runUserWrite } from '../sync/runWrite';
import { verifyContent } from './content';
import { getOrigin, MAX_IDS_PER_NOTIFICATION } from './delivery';
import type { VersionedFacts } from './facts';
import { prepareMessageInserter, type MessageInserter } from './insertMessages';
import { storeMessage } from './postMessage';

const MAX_CACHED_MEMBER_COUNT = 100_000;
/** With one, PostgreSQL idles while its result is read and the next batch is serialised. */
const MAX_RUNNING_BATCH_COUNT = 2;
/** Up to this many conversations share one batch, because a statement has a fixed cost. */
const BATCH_SPLIT_THRESHOLD = 16;

interface Send {
  input: NewMessage;
  connection: Connection;
  resolve(message: Message): void;
  reject(error: unknown): void;
}

/** Consecutive sends to one conversation that its cached facts allow. */
interface SendGroup {
  conversationId: string;
  facts: VersionedFacts;
  sends: Send[];
}

/** A committed message that its readers and its sender have not been told of yet. */
interface Delivery {
  message: Message;
  facts: VersionedFacts;
  send: Send;
}

function canBatch(facts: VersionedFacts, sends: Send[]): boolean {
  const clientIds = new Set(sends.map(({ input }) => input.clientId));
  return (
    clientIds.size === sends.length &&
    sends.every(
      ({ input: { kind }, connection }) =>
        kind === 'text' && decideSend(facts, connection.userId, kind) === 'deliver',
    )
  );
}

/**
 * Commits the messages that arrive on sockets, in order within each conversation. Text that cached
 * facts allow is batched into one statement. Everything else, and whatever that statement skips,
 * gets a transaction with fresh facts, so a stale cache never decides an outcome.
 */
export class SendQueue {
  private readonly waitingSends = new Map<string, Send[]>();
  /** A conversation is in one batch or transaction at a time, which keeps its sends in order. */
  private readonly busyConversationIds = new Set<string>();
  private readonly factsCache = new LRUCache<string, VersionedFacts>({
    maxSize: MAX_CACHED_MEMBER_COUNT,
    sizeCalculation: ({ members }) => members.length + 1,
  });
  private readonly insertMessages: MessageInserter;
  private isBatchScheduled = false;
  private runningBatchCount = 0;

  constructor(private readonly context: ServerContext) {
    this.insertMessages = prepareMessageInserter(context.db);
  }

  /** Resolves after the commit. A repeated `clientId` resolves to the original message. */
  send(input: NewMessage, connection: Connection): Promise<Message> {
    return new Promise((resolve, reject) => {
      const sends = getOrCreate(this.waitingSends, input.conversationId, () => []);
      sends.push({ input, connection, resolve, reject });
      this.scheduleBatch();
    });
  }

  private scheduleBatch(): void {
    if (this.isBatchScheduled || this.runningBatchCount === MAX_RUNNING_BATCH_COUNT) return;
    this.isBatchScheduled = true;
    // The delay lets every frame of this event loop iteration join the batch.
    setImmediate(() => {
      this.isBatchScheduled = false;
      const groups = this.takeGroups();
      if (groups.length > 0) void this.runBatch(groups);
    });
  }

  private async runBatch(groups: SendGroup[]): Promise<void> {
    this.runningBatchCount++;
    if (this.waitingSends.size > 0) this.scheduleBatch();
    const deliveries = await this.commitBatch(groups);
    this.runningBatchCount--;
    // The next batch is sent first, so that PostgreSQL stores it while this one is delivered.
    this.scheduleBatch();
    setImmediate(() => deliveries.forEach((delivery) => this.deliver(delivery)));
  }

  /** Takes the next batch, and starts the transactions of the sends that cannot be in it. */
  private takeGroups(): SendGroup[] {
    const groups: SendGroup[] = [];
    const maxGroupCount = Math.max(
      BATCH_SPLIT_THRESHOLD,
      this.waitingSends.size / MAX_RUNNING_BATCH_COUNT,
    );
    let capacity = MAX_IDS_PER_NOTIFICATION;
    for (const [conversationId, waiting] of this.waitingSends) {
      if (capacity === 0 || groups.length >= maxGroupCount) break;
      if (this.busyConversationIds.has(conversationId)) continue;
      const sends = waiting.splice(0, capacity);
      if (waiting.length === 0) this.waitingSends.delete(conversationId);

      const facts = this.factsCache.get(conversationId);
      if (facts && canBatch(facts, sends)) {
        this.busyConversationIds.add(conversationId);
        groups.push({ conversationId, facts, sends });
        capacity -= sends.length;
      } else {
        void this.commitSeparately(conversationId, sends);
      }
    }
    return groups;
  }

  private async commitBatch(groups: SendGroup[]): Promise<Delivery[]> {
    const sentAt = this.context.adapters.clock.now().toISOString();
    const batch = groups.map(({ conversationId, facts, sends }) => ({
      conversationId,
      facts,
      sends,
      version: facts.version,
      messages: sends.map(({ input, connection }) =>
        createMessage(input, { id: randomUUID(), seq: 0, senderId: connection.userId, sentAt }),
      ),
    }));
    const seqs = await this.insertMessages(batch, getOrigin(this.context).id).catch((error) => {
      this.context.logger.warn({ err: error?.cause }, 'message batch failed; retrying separately');
      return new Map<string, number>();
    });

    const deliveries: Delivery[] = [];
    for (const { conversationId, facts, sends, messages } of batch) {
      this.busyConversationIds.delete(conversationId);
      const skippedSends: Send[] = [];
      for (const [index, send] of sends.entries()) {
        const message = messages[index];
        const seq = message && seqs.get(message.id);
        if (seq) deliveries.push({ message: Object.assign(message, { seq }), facts, send });
        else skippedSends.push(send);
      }
      if (skippedSends.length > 0) void this.commitSeparately(conversationId, skippedSends);
    }
    return deliveries;
  }

  /** Commits the first send in a transaction, and puts the others back at the front of the queue. */
  private async commitSeparately(conversationId: string, [send, ...laterSends]: Send[]) {
    this.busyConversationIds.add(conversationId);
    if (send) await this.commitInTransaction(send).catch(send.reject);
    const waiting = [...laterSends, ...(this.waitingSends.get(conversationId) ?? [])];
    if (waiting.length > 0) this.waitingSends.set(conversationId, waiting);
    this.busyConversationIds.delete(conversationId);
    this.scheduleBatch();
  }

  private async commitInTransaction(send: Send): Promise<void> {
    const { input, connection } = send;
    const { result } = await runUserWrite(this.context, connection.userId, (write) =>
      storeMessage(write, write.userId, input, {
        originId: getOrigin(this.context).id,
        verifyContent: () => verifyContent(write, input),
      }),
    );
    this.factsCache.set(input.conversationId, result.facts);
    if (result.isDuplicate) send.resolve(result.message);
    else this.deliver({ ...result, send });
  }

  private deliver({ message, facts, send: { connection, resolve } }: Delivery): void {
    this.context.sockets.send(listReaderIds(facts), { type: 'message.new', message }, connection);
    resolve(message);
  }
}

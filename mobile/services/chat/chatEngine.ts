import {
  blockKind,
  conversationKind,
  createMessage,
  getConversationLane,
  getLastSeq,
  membershipKind,
  validateNewMessage,
  type ConversationChangedFrame,
  type Message,
  type MessageContent,
  type MessageFrame,
  type NewMessage,
  type ReadFrame,
} from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { combineUnsubscribes, createEmitter } from '../emitter';
import type { DeviceServices, Unsubscribe } from '../interfaces/device';
import { coalesceRuns } from '../scheduling';
import type { Session } from '../session';
import {
  EDIT_TRANSPORT,
  MESSAGE_TRANSPORT,
  sendEdit,
  sendMessageFrame,
  type EditPayload,
} from './senders';
import { Summaries, type SummaryListeners } from './summaries';
import { Timelines } from './timelines';

/** This many of the most recent conversations are readable offline without having been opened. */
const PREFETCHED_CONVERSATION_COUNT = 20;
/** Holds the feed epoch of the stored messages. */
const EPOCH_KEY = 'chat/epoch';

type ChatEngineOptions = SummaryListeners & Pick<DeviceServices, 'clock' | 'createId'>;

/** Changes when the user gains or loses a conversation, or their unread messages count differently. */
function getAccessSignature(records: RecordReader): string {
  const memberships = records.list(membershipKind).map(({ id, status }) => id + status);
  return [...memberships, ...records.list(blockKind).map(({ id }) => id)].sort().join();
}

/** Connects one account's messages to its socket, its outbox and its records. */
export class ChatEngine {
  readonly summaries: Summaries;
  readonly timelines: Timelines;
  /** Emits the id of a conversation that the user can no longer read. */
  readonly removed = createEmitter<string>();
  /** Fetches the chat list, and then what its most recent conversations have missed. */
  readonly refresh = coalesceRuns(() => this.fetchUpdates());

  constructor(
    private readonly session: Session,
    private readonly options: ChatEngineOptions,
  ) {
    this.summaries = new Summaries(session, options);
    this.timelines = new Timelines(session, options.onError);
  }

  start(): Unsubscribe {
    const { socket, sync } = this.session;
    const { onError } = this.options;
    let accessSignature = getAccessSignature(sync.records.reader);
    let { epoch } = sync;

    this.registerSenders();
    return combineUnsubscribes([
      socket.onFrame('ready', () => this.refresh().catch(onError)),
      socket.onFrame<MessageFrame>('message.new', ({ message }) =>
        this.receive(message).catch(onError),
      ),
      socket.onFrame<MessageFrame>('message.changed', ({ message }) =>
        this.receive(message).catch(onError),
      ),
      socket.onFrame<ReadFrame>('read', (frame) => this.receiveRead(frame).catch(onError)),
      socket.onFrame<ConversationChangedFrame>('conversation.changed', ({ conversationId }) =>
        this.timelines.catchUp(conversationId).then(this.refresh).catch(onError),
      ),
      sync.pullStatusChanged.subscribe((status) => {
        if (status !== 'idle') return;
        const previousSignature = accessSignature;
        accessSignature = getAccessSignature(sync.records.reader);
        const isStale = accessSignature !== previousSignature || epoch !== sync.epoch;
        epoch = sync.epoch;
        if (isStale) this.refresh().catch(onError);
      }),
    ]);
  }

  /** Throws a `Refusal` for invalid content. */
  queueMessage(conversationId: string, content: MessageContent): void {
    const input = { ...content, conversationId, clientId: this.options.createId() };
    this.enqueue(input.clientId, MESSAGE_TRANSPORT, validateNewMessage(input));
  }

  queueEdit(payload: EditPayload): void {
    this.enqueue(this.options.createId(), EDIT_TRANSPORT, payload);
  }

  private enqueue(id: string, transport: string, payload: NewMessage | EditPayload): void {
    const lane = getConversationLane({ id: payload.conversationId });
    const createdAt = this.options.clock.now().toISOString();
    this.session.sync.outbox.add({ id, transport, lane, payload, createdIds: [], createdAt });
  }

  /** Each sender stores its result before its entry is dropped, so that nothing flickers. */
  private registerSenders(): void {
    const { api, socket, sync, userId } = this.session;
    sync.outbox.setSender<NewMessage>(MESSAGE_TRANSPORT, async ({ payload }) => {
      const receipt = await sendMessageFrame(socket, payload);
      await this.receive(createMessage(payload, { ...receipt, senderId: userId }));
      return 0;
    });
    sync.outbox.setSender<EditPayload>(EDIT_TRANSPORT, async (entry) => {
      await this.receive(await sendEdit(api, entry));
      return 0;
    });
  }

  private async receive(message: Message): Promise<void> {
    this.summaries
      .receive(message)
      .then((isApplied) => (isApplied ? undefined : this.refresh()))
      .catch(this.options.onError);
    await this.timelines.receive(message);
  }

  private async receiveRead(frame: ReadFrame): Promise<void> {
    if (frame.userId === this.session.userId)
      this.summaries.setReadSeq(frame.conversationId, frame.seq);
    else await this.timelines.receiveRead(frame);
  }

  /** A server restored from a backup issues `seq` and `rev` values again, for other content. */
  private async removeMessagesOfOldEpoch(): Promise<void> {
    const { storage, sync } = this.session;
    const { epoch } = sync;
    const storedEpoch = await storage.readJson<string>(EPOCH_KEY);
    if (!epoch || epoch === storedEpoch) return;

    if (storedEpoch) {
      await this.summaries.loaded;
      for (const id of await this.timelines.listStoredIds()) await this.timelines.remove(id);
      for (const id of this.summaries.all.keys()) await this.summaries.remove(id);
    }
    await storage.writeJson(EPOCH_KEY, epoch).catch(this.options.onError);
  }

  private async fetchUpdates(): Promise<void> {
    await this.removeMessagesOfOldEpoch();
    const listedIds = await this.summaries.fetchAll();
    const records = this.session.sync.records.reader;
    for (const id of this.summaries.all.keys()) {
      if (records.get(conversationKind, id) || listedIds.includes(id)) continue;
      await this.timelines.remove(id);
      await this.summaries.remove(id);
      this.removed.emit(id);
    }
    const storedIds = new Set(await this.timelines.listStoredIds());
    for (const [index, id] of listedIds.entries()) {
      // An older conversation's stored text may have been edited or deleted.
      const mayBeStale = storedIds.has(id) && this.summaries.all.get(id)?.rev !== 0;
      if (index < PREFETCHED_CONVERSATION_COUNT || mayBeStale) await this.prefetch(id);
    }
  }

  private async prefetch(conversationId: string): Promise<void> {
    const { messages, rev } = await this.timelines.load(conversationId);
    const summary = this.summaries.all.get(conversationId);
    if (summary && (summary.lastMessage.seq > getLastSeq(messages) || summary.rev > (rev ?? 0))) {
      await this.timelines.catchUp(conversationId);
    }
  }
}

import {
  getLastSeq,
  mergeMessages,
  type ConversationChanges,
  type Message,
  type MessagePage,
  type ReadFrame,
} from '@daycomb/core/chat';
import { getOrCreate } from '@daycomb/core/collections';
import { createEmitter } from '../emitter';
import { coalesceRuns } from '../scheduling';
import type { Session } from '../session';
import { ConversationStorage } from './conversationStorage';

const MAX_STORED_MESSAGE_COUNT = 300;
/** Keeps a storage entry far below Android's 2 MB. */
const MAX_STORED_BODY_LENGTH = 200_000;
const CATCH_UP_PAGE_SIZE = 200;

/** The messages of one conversation that the device holds. */
export interface Timeline {
  /** In rising `seq`, possibly with gaps. */
  messages: Message[];
  /** Every change up to this `rev` is in `messages`. Null before the first catch-up. */
  rev: number | null;
  readSeqs: ConversationChanges['readSeqs'];
}

export type PageQuery = Partial<Record<'after' | 'before' | 'limit', number>>;

const EMPTY_TIMELINE: Timeline = { messages: [], rev: null, readSeqs: {} };

function selectStoredMessages(messages: Message[]): Message[] {
  let bodyLength = 0;
  return messages
    .slice(-MAX_STORED_MESSAGE_COUNT)
    .reverse()
    .filter(({ body }) => (bodyLength += body?.length ?? 0) <= MAX_STORED_BODY_LENGTH)
    .reverse();
}

/** Keeps each conversation's messages in step with the server, and the recent ones in storage. */
export class Timelines {
  readonly changed = createEmitter();
  private readonly storage: ConversationStorage<Timeline>;
  private readonly timelines = new Map<string, Timeline>();
  private readonly catchUps = new Map<string, () => Promise<void>>();

  constructor(
    private readonly session: Session,
    private readonly onError: (error: unknown) => void,
  ) {
    this.storage = new ConversationStorage(session.storage, 'messages');
  }

  /** Undefined until `load` has finished. */
  get(conversationId: string): Timeline | undefined {
    return this.timelines.get(conversationId);
  }

  async load(conversationId: string): Promise<Timeline> {
    const loaded = this.get(conversationId) ?? (await this.storage.read(conversationId));
    if (!this.timelines.has(conversationId)) {
      this.timelines.set(conversationId, loaded ?? EMPTY_TIMELINE);
      this.changed.emit();
    }
    return this.getOrEmpty(conversationId);
  }

  listStoredIds(): Promise<string[]> {
    return this.storage.listIds();
  }

  /** Every message that is readable offline, in all conversations. */
  async listStoredMessages(): Promise<Message[]> {
    return (await this.storage.readAll()).flatMap(([, { messages }]) => messages);
  }

  /** Fetches the messages, changes and receipts that the device has missed. */
  catchUp(conversationId: string): Promise<void> {
    const runCatchUp = getOrCreate(this.catchUps, conversationId, () =>
      coalesceRuns(() => this.fetchMissedUpdates(conversationId)),
    );
    return runCatchUp();
  }

  async loadPage(conversationId: string, query: PageQuery): Promise<void> {
    if ((await this.load(conversationId)).rev === null) await this.catchUp(conversationId);
    this.merge(conversationId, (await this.fetchPage(conversationId, query)).messages);
  }

  /** Takes a new or changed message. A gap in `seq` or `rev` means that others were missed. */
  async receive(message: Message): Promise<void> {
    const { conversationId } = message;
    await this.load(conversationId);
    const { messages, rev } = this.getOrEmpty(conversationId);
    if (rev === null || message.rev > rev + 1 || message.seq > getLastSeq(messages) + 1) {
      await this.catchUp(conversationId);
    } else {
      this.merge(conversationId, [message], { rev: Math.max(rev, message.rev) });
    }
  }

  async receiveRead({ conversationId, userId, seq }: ReadFrame): Promise<void> {
    await this.load(conversationId);
    const { readSeqs } = this.getOrEmpty(conversationId);
    if (seq <= (readSeqs[userId] ?? 0)) return;
    this.merge(conversationId, [], { readSeqs: { ...readSeqs, [userId]: seq } });
  }

  remove(conversationId: string): Promise<void> {
    this.timelines.delete(conversationId);
    return this.storage.write(conversationId, undefined);
  }

  private getOrEmpty(conversationId: string): Timeline {
    return this.get(conversationId) ?? EMPTY_TIMELINE;
  }

  private merge(conversationId: string, received: Message[], fields?: Partial<Timeline>): void {
    const timeline = { ...this.getOrEmpty(conversationId), ...fields };
    timeline.messages = mergeMessages(timeline.messages, received);
    this.timelines.set(conversationId, timeline);
    this.changed.emit();
    this.storage
      .write(conversationId, { ...timeline, messages: selectStoredMessages(timeline.messages) })
      .catch(this.onError);
  }

  private fetchPage(conversationId: string, query: PageQuery): Promise<MessagePage> {
    const entries = Object.entries(query).map(([name, value]) => [name, String(value)]);
    return this.session.api.get(
      `/conversations/${conversationId}/messages`,
      Object.fromEntries(entries),
    );
  }

  /** After a long absence, skips to the latest page. The gap is filled as the user scrolls back. */
  private async fetchMessagesAfter(conversationId: string, after: number): Promise<Message[]> {
    const page =
      after > 0 && (await this.fetchPage(conversationId, { after, limit: CATCH_UP_PAGE_SIZE }));
    return page && !page.more ? page.messages : (await this.fetchPage(conversationId, {})).messages;
  }

  private async fetchMissedUpdates(conversationId: string): Promise<void> {
    const initial = await this.load(conversationId);
    const lastSeq = getLastSeq(initial.messages);
    // Changes come first, so that the messages fetched next are at least as new as `changes.rev`.
    const changes = await this.session.api.get<ConversationChanges>(
      `/conversations/${conversationId}/changes`,
      initial.rev === null ? undefined : { after: String(initial.rev) },
    );
    this.merge(conversationId, [], { readSeqs: changes.readSeqs });
    const newMessages = await this.fetchMessagesAfter(conversationId, changes.more ? 0 : lastSeq);

    const { messages, rev } = this.getOrEmpty(conversationId);
    this.merge(conversationId, [...changes.messages, ...newMessages], {
      messages: changes.more ? messages.filter(({ seq }) => seq > lastSeq) : messages,
      rev: Math.max(rev ?? 0, changes.rev),
    });
  }
}

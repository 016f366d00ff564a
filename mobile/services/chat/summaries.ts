import {
  isBlocked,
  type ConversationSummary,
  type Message,
  type SummaryPage,
} from '@daycomb/core/chat';
import { createEmitter } from '../emitter';
import type { Session } from '../session';
import { ConversationStorage } from './conversationStorage';

/** Set after the first complete fetch. What was unread before then raises no notification. */
const BASELINE_KEY = 'chat/hasBaseline';

export interface SummaryListeners {
  /** Called once for a new unread message. Of several that arrived together, only for the last. */
  onUnreadMessage(summary: ConversationSummary): Promise<void>;
  onError(error: unknown): void;
}

function applyReadSeq(summary: ConversationSummary, readSeq: number): ConversationSummary {
  if (readSeq <= summary.readSeq) return summary;
  const laterCount = Math.max(summary.lastMessage.seq - readSeq, 0);
  return { ...summary, readSeq, unreadCount: Math.min(summary.unreadCount, laterCount) };
}

/** The last message and the unread count of each conversation. */
export class Summaries {
  /** By conversation id. Replaced, never mutated. */
  all: ReadonlyMap<string, ConversationSummary> = new Map();
  readonly changed = createEmitter();
  /** Emits the id of a conversation whose unread count has dropped to 0, on any device. */
  readonly read = createEmitter<string>();
  readonly loaded: Promise<void>;
  private readonly storage: ConversationStorage<ConversationSummary>;

  constructor(
    private readonly session: Session,
    private readonly listeners: SummaryListeners,
  ) {
    this.storage = new ConversationStorage(session.storage, 'summaries');
    this.loaded = this.storage.readAll().then((entries) => {
      this.all = new Map(entries);
      this.changed.emit();
    }, listeners.onError);
  }

  /** Returns the ids of the conversations that the server listed. */
  async fetchAll(): Promise<string[]> {
    await this.loaded;
    const { api, storage } = this.session;
    const hasBaseline = await storage.readJson<boolean>(BASELINE_KEY);
    const ids: string[] = [];
    for (let more = true; more;) {
      const page = await api.get<SummaryPage>('/conversations', { offset: String(ids.length) });
      more = page.more;
      ids.push(...page.summaries.map(({ lastMessage }) => lastMessage.conversationId));
      const unreadSummaries = this.update(page.summaries.map((summary) => this.reconcile(summary)));
      if (hasBaseline) await this.announce(unreadSummaries);
    }
    if (!hasBaseline) await storage.writeJson(BASELINE_KEY, true);
    return ids;
  }

  /** Takes a new or changed message. Resolves to false if only the server can count the unread. */
  async receive(message: Message): Promise<boolean> {
    await this.loaded;
    const summary = this.all.get(message.conversationId);
    const { lastMessage, rev = 0, readSeq = 0, unreadCount = 0 } = summary ?? {};
    const lastSeq = lastMessage?.seq ?? 0;
    if (message.seq > lastSeq + 1 || (message.deletedAt && message.seq > readSeq)) return false;

    const isNew = message.seq > lastSeq;
    if (isNew || (message.seq === lastSeq && message.rev > (lastMessage?.rev ?? 0))) {
      const addedCount = isNew && this.countsAsUnread(message) ? 1 : 0;
      const updated = { lastMessage: message, rev, readSeq, unreadCount: unreadCount + addedCount };
      await this.announce(this.update([updated]));
    }
    return true;
  }

  /** Works offline: the next fetch tells the server what it missed. */
  markRead(conversationId: string): void {
    const summary = this.all.get(conversationId);
    if (!summary || summary.readSeq >= summary.lastMessage.seq) return;
    this.setReadSeq(conversationId, summary.lastMessage.seq);
    this.sendRead(conversationId, summary.lastMessage.seq);
  }

  setReadSeq(conversationId: string, readSeq: number): void {
    const summary = this.all.get(conversationId);
    if (summary) this.update([applyReadSeq(summary, readSeq)]);
  }

  remove(conversationId: string): Promise<void> {
    this.all = new Map([...this.all].filter(([id]) => id !== conversationId));
    this.changed.emit();
    return this.storage.write(conversationId, undefined);
  }

  private countsAsUnread({ senderId, deletedAt }: Message): boolean {
    const { userId, sync } = this.session;
    return senderId !== userId && !deletedAt && !isBlocked(sync.records.reader, senderId);
  }

  private sendRead(conversationId: string, seq: number): void {
    const { socket } = this.session;
    if (socket.isReady) socket.send({ type: 'read', conversationId, seq });
  }

  /** Keeps whatever the device learned, or the user read, after the server made `fetched`. */
  private reconcile(fetched: ConversationSummary): ConversationSummary {
    const { conversationId, seq, rev } = fetched.lastMessage;
    const local = this.all.get(conversationId);
    if (!local) return fetched;
    if (local.readSeq > fetched.readSeq) this.sendRead(conversationId, local.readSeq);
    const isLocalNewer =
      local.lastMessage.seq === seq ? local.lastMessage.rev > rev : local.lastMessage.seq > seq;
    return isLocalNewer ? local : applyReadSeq(fetched, local.readSeq);
  }

  /** Returns those of `summaries` that end in a new unread message. */
  private update(summaries: ConversationSummary[]): ConversationSummary[] {
    const all = new Map(this.all);
    const unreadSummaries: ConversationSummary[] = [];
    let hasChanged = false;
    for (const summary of summaries) {
      const { lastMessage, unreadCount } = summary;
      const previous = all.get(lastMessage.conversationId);
      if (JSON.stringify(previous) === JSON.stringify(summary)) continue;
      hasChanged = true;
      all.set(lastMessage.conversationId, summary);
      this.storage.write(lastMessage.conversationId, summary).catch(this.listeners.onError);
      if (previous?.unreadCount && unreadCount === 0) this.read.emit(lastMessage.conversationId);
      const isNew = lastMessage.seq > (previous?.lastMessage.seq ?? 0);
      if (isNew && unreadCount > 0 && this.countsAsUnread(lastMessage))
        unreadSummaries.push(summary);
    }
    if (hasChanged) {
      this.all = all;
      this.changed.emit();
    }
    return unreadSummaries;
  }

  private async announce(summaries: ConversationSummary[]): Promise<void> {
    const { onUnreadMessage, onError } = this.listeners;
    await Promise.all(summaries.map((summary) => onUnreadMessage(summary).catch(onError)));
  }
}

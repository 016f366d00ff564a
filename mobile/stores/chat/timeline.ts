import {
  applyMessageEdit,
  createMessage,
  getContiguousRange,
  getLastSeq,
  isBlocked,
  type Message,
  type NewMessage,
} from '@daycomb/core/chat';
import { getOrCreate, groupBy } from '@daycomb/core/collections';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { EDIT_TRANSPORT, MESSAGE_TRANSPORT, type EditPayload } from '@/services/chat/senders';
import type { Timeline } from '@/services/chat/timelines';
import type { OutboxEntry } from '@/services/sync/outboxEntry';
import { reportError } from '../feedback';
import { getRecords, getUser, useOutboxEntries } from '../records';
import { useRemoteData } from '../remoteData';
import { getSession } from '../session';
import { getChatEngine } from './engine';

/** The page around a target message starts this many messages before it. */
const CONTEXT_MESSAGE_COUNT = 20;
const NO_MESSAGES: Message[] = [];

export interface DisplayedMessage extends Message {
  /** Set until the server acknowledges the message, whose `seq` is 0 until then. */
  outboxEntry?: OutboxEntry<NewMessage>;
}

function selectEntries<Payload extends { conversationId: string }>(
  entries: readonly OutboxEntry[],
  transport: string,
  conversationId: string,
): OutboxEntry<Payload>[] {
  const transportEntries = entries.filter((entry) => entry.transport === transport);
  return (transportEntries as OutboxEntry<Payload>[]).filter(
    ({ payload }) => payload.conversationId === conversationId,
  );
}

function overlayEdits(messages: Message[], entries: OutboxEntry<EditPayload>[]): Message[] {
  if (entries.length === 0) return messages;
  const { userId } = getSession();
  const entriesByMessageId = groupBy(entries, ({ payload }) => payload.messageId);
  return messages.map((original) => {
    let message = original;
    for (const { payload, createdAt } of entriesByMessageId.get(original.id) ?? []) {
      if (!message.deletedAt) message = applyMessageEdit(message, payload.edit, userId, createdAt);
    }
    return message;
  });
}

const unsentMessages = new WeakMap<OutboxEntry, DisplayedMessage>();

/** The same object while `outboxEntry` is unchanged, so that a send renders only its own row. */
function getUnsentMessage(outboxEntry: OutboxEntry<NewMessage>): DisplayedMessage {
  const { id, payload, createdAt: sentAt } = outboxEntry;
  return getOrCreate(unsentMessages, outboxEntry, () => ({
    ...createMessage(payload, { id, seq: 0, senderId: getSession().userId, sentAt }),
    outboxEntry,
  }));
}

/** Leaves out a message whose ack was lost but which a catch-up has since fetched. */
function listUnsentMessages(
  held: Message[],
  entries: OutboxEntry<NewMessage>[],
): DisplayedMessage[] {
  return entries
    .filter(({ id }) => !held.some(({ clientId }) => clientId === id))
    .map(getUnsentMessage);
}

function useTimeline<Value>(conversationId: string, select: (timeline?: Timeline) => Value): Value {
  const { timelines } = getChatEngine();
  return useSyncExternalStore(timelines.changed.subscribe, () =>
    select(timelines.get(conversationId)),
  );
}

/** The gapless messages around `targetSeq`, or else the latest, with the outbox laid over them. */
export function useMessageRange(conversationId: string, targetSeq?: number) {
  const { timelines } = getChatEngine();
  const timeline = useTimeline(conversationId, (value) => value);
  const entries = useOutboxEntries();

  const load = useCallback(async () => {
    await timelines.catchUp(conversationId);
    if (targetSeq) await loadMessagesAround(conversationId, targetSeq);
  }, [timelines, conversationId, targetSeq]);
  const remote = useRemoteData(load);
  useEffect(() => getSession().socket.onFrame('ready', remote.reload), [remote.reload]);

  const held = timeline?.messages ?? NO_MESSAGES;
  const lastSeq = getLastSeq(held);
  // A target that could not be loaded gives way to the latest messages.
  const isTargetUsed = remote.isLoading || held.some(({ seq }) => seq === targetSeq);
  const anchorSeq = targetSeq && isTargetUsed ? targetSeq : lastSeq;
  const range = useMemo(() => getContiguousRange(held, anchorSeq), [held, anchorSeq]);
  const hasNewer = getLastSeq(range) < lastSeq;

  const messages: DisplayedMessage[] = useMemo(() => {
    const edited = overlayEdits(range, selectEntries(entries, EDIT_TRANSPORT, conversationId));
    if (hasNewer) return edited;
    return [
      ...edited,
      ...listUnsentMessages(held, selectEntries(entries, MESSAGE_TRANSPORT, conversationId)),
    ];
  }, [range, held, hasNewer, entries, conversationId]);

  const firstSeq = range[0]?.seq ?? 0;
  return {
    messages,
    remote,
    hasOlder: firstSeq > 1,
    hasNewer,
    isSynced: typeof timeline?.rev === 'number',
    loadOlder: () => timelines.loadPage(conversationId, { before: firstSeq }),
    loadNewer: () => timelines.loadPage(conversationId, { after: getLastSeq(range) }),
  };
}

/** Needs no connection if the device holds the message together with a neighbour. */
export async function loadMessagesAround(conversationId: string, seq: number): Promise<void> {
  const { timelines } = getChatEngine();
  const { messages } = await timelines.load(conversationId);
  if (getContiguousRange(messages, seq).length > 1) return;
  await timelines.loadPage(conversationId, { after: Math.max(seq - CONTEXT_MESSAGE_COUNT, 0) });
}

/** Fetches the message if the device does not hold it. */
export function useMessageAt(conversationId: string, seq: number): Message | undefined {
  const message = useTimeline(conversationId, (timeline) =>
    timeline?.messages.find((candidate) => candidate.seq === seq),
  );
  const isMissing = !message;
  useEffect(() => {
    if (!isMissing) return;
    getChatEngine()
      .timelines.loadPage(conversationId, { after: seq - 1, limit: 1 })
      .catch(reportError);
  }, [conversationId, seq, isMissing]);
  return message;
}

/** `refused` if any of the conversation's unsent messages is; undefined if there are none. */
export function useUnsentStatus(conversationId: string): OutboxEntry['status'] | undefined {
  const { outbox } = getSession().sync;
  return useSyncExternalStore(outbox.changed.subscribe, () => {
    const entries = selectEntries(outbox.entries, MESSAGE_TRANSPORT, conversationId);
    return (entries.find(({ refusal }) => refusal) ?? entries[0])?.status;
  });
}

/** The members whose receipts show that they have read `message`. */
export function listReceiptUserIds({ conversationId, seq, senderId }: Message): string[] {
  const { id, readReceipts } = getUser();
  if (!readReceipts || senderId !== id || seq === 0) return [];
  const readSeqs = getChatEngine().timelines.get(conversationId)?.readSeqs ?? {};
  return Object.keys(readSeqs).filter((userId) => (readSeqs[userId] ?? 0) >= seq);
}

/** The messages that are readable offline, less the deleted and those of blocked users. */
export async function listStoredMessages(): Promise<Message[]> {
  const messages = await getChatEngine().timelines.listStoredMessages();
  const records = getRecords();
  return messages.filter(({ deletedAt, senderId }) => !deletedAt && !isBlocked(records, senderId));
}

import type { Message } from './message';

/** Both lists in one, in rising `seq`. Of two copies of a message, the higher `rev` is kept. */
export function mergeMessages(held: readonly Message[], received: readonly Message[]): Message[] {
  const messagesBySeq = new Map(held.map((message) => [message.seq, message]));
  for (const message of received) {
    const heldRev = messagesBySeq.get(message.seq)?.rev ?? -1;
    if (message.rev > heldRev) messagesBySeq.set(message.seq, message);
  }
  return [...messagesBySeq.values()].sort((first, second) => first.seq - second.seq);
}

/** The messages around `seq` that have no gap between them. Empty if `seq` is not among them. */
export function getContiguousRange(sortedMessages: readonly Message[], seq: number): Message[] {
  const anchorIndex = sortedMessages.findIndex((message) => message.seq === seq);
  if (anchorIndex < 0) return [];
  return sortedMessages.filter((message, index) => message.seq - index === seq - anchorIndex);
}

export function getLastSeq(sortedMessages: readonly Message[]): number {
  return sortedMessages.at(-1)?.seq ?? 0;
}

import type { MessageFrame, TypingFrame } from '@daycomb/core/chat';
import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import { getSession } from '../session';

const SIGNAL_INTERVAL_MS = 3000;
const SIGNAL_LIFETIME_MS = 5000;
const NO_USER_IDS: string[] = [];

const useTyping = create<Record<string, string[]>>(() => ({}));
const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
const throttledConversationIds = new Set<string>();

function clearTyping(conversationId: string, userId: string | null): void {
  const userIds = useTyping.getState()[conversationId];
  if (!userId || !userIds?.includes(userId)) return;
  useTyping.setState({ [conversationId]: userIds.filter((id) => id !== userId) });
}

function setTyping({ conversationId, userId }: TypingFrame): void {
  const userIds = useTyping.getState()[conversationId] ?? NO_USER_IDS;
  if (!userIds.includes(userId)) useTyping.setState({ [conversationId]: [...userIds, userId] });
  const key = conversationId + userId;
  clearTimeout(expiryTimers.get(key));
  expiryTimers.set(
    key,
    setTimeout(() => clearTyping(conversationId, userId), SIGNAL_LIFETIME_MS),
  );
}

export function monitorTyping({ socket }: Session): Unsubscribe {
  return combineUnsubscribes([
    socket.onFrame<TypingFrame>('typing', setTyping),
    socket.onFrame<MessageFrame>('message.new', ({ message }) =>
      clearTyping(message.conversationId, message.senderId),
    ),
  ]);
}

export function useTypingUserIds(conversationId: string): string[] {
  return useTyping((userIds) => userIds[conversationId] ?? NO_USER_IDS);
}

export function signalTyping(conversationId: string): void {
  const { socket } = getSession();
  if (!socket.isReady || throttledConversationIds.has(conversationId)) return;
  socket.send({ type: 'typing', conversationId });
  throttledConversationIds.add(conversationId);
  setTimeout(() => throttledConversationIds.delete(conversationId), SIGNAL_INTERVAL_MS);
}

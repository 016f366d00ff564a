import type { ConversationSummary } from '@daycomb/core/chat';
import { useSyncExternalStore } from 'react';
import type { ChatEngine } from '@/services/chat/chatEngine';

let chatEngine: ChatEngine | undefined;

export function setChatEngine(engine: ChatEngine): void {
  chatEngine = engine;
}

export function getChatEngine(): ChatEngine {
  if (!chatEngine) throw new Error('getChatEngine was called before a session started');
  return chatEngine;
}

export function useSummaries(): ReadonlyMap<string, ConversationSummary> {
  const { summaries } = getChatEngine();
  return useSyncExternalStore(summaries.changed.subscribe, () => summaries.all);
}

import type { ConversationSummary } from '@daycomb/core/chat';
import type { ChatEngine } from '@/services/chat/chatEngine';
import { useFocusedStore } from '../focusedStore';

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
  return useFocusedStore(summaries.changed, () => summaries.all);
}

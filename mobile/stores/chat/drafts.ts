import { create } from 'zustand';
import { ConversationStorage } from '@/services/chat/conversationStorage';
import type { Session } from '@/services/session';
import { reportError } from '../feedback';

export interface Draft {
  text: string;
  replyToSeq: number | null;
  /** The message being edited. `text` returns to the composer afterwards. */
  edit: { messageId: string; text: string } | null;
}

export const EMPTY_DRAFT: Draft = { text: '', replyToSeq: null, edit: null };

const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

let storage: ConversationStorage<Draft> | undefined;

export async function loadDrafts(session: Session): Promise<void> {
  useDrafts.setState({}, true);
  storage = new ConversationStorage(session.storage, 'drafts');
  const storedDrafts = Object.fromEntries(await storage.readAll());
  useDrafts.setState((drafts) => ({ ...storedDrafts, ...drafts }));
}

export function useDraft(conversationId: string): Draft {
  return useDrafts((drafts) => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function getDraft(conversationId: string): Draft {
  return useDrafts.getState()[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(conversationId: string, fields: Partial<Draft>): void {
  const updated = { ...getDraft(conversationId), ...fields };
  const draft = updated.text || updated.replyToSeq || updated.edit ? updated : undefined;
  useDrafts.setState({ [conversationId]: draft });
  storage?.write(conversationId, draft).catch(reportError);
}

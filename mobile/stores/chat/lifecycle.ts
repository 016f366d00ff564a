import type { NewMessage } from '@daycomb/core/chat';
import { ChatEngine } from '@/services/chat/chatEngine';
import { EDIT_TRANSPORT, MESSAGE_TRANSPORT, type EditPayload } from '@/services/chat/senders';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import type { Outbox } from '@/services/sync/outbox';
import { reportError } from '../feedback';
import { getServices } from '../runtime';
import { EMPTY_DRAFT, loadDrafts, updateDraft } from './drafts';
import { setChatEngine } from './engine';
import { discardUnsentMessage } from './messageActions';
import { dismissChatNotification, monitorGroupInvitations, notifyOfMessage } from './notifications';
import { monitorTyping } from './typing';

/** Returns the text of a refused edit to the composer, and drops every refused edit. */
function recoverRefusedEdits(outbox: Outbox): void {
  for (const { id, status, payload } of outbox.listEntries<EditPayload>(EDIT_TRANSPORT)) {
    if (status !== 'refused') continue;
    const { conversationId, messageId, edit } = payload;
    if (edit.type === 'edit') updateDraft(conversationId, { edit: { messageId, text: edit.body } });
    outbox.discard(id);
  }
}

function discardUnsentContent(outbox: Outbox, conversationId: string): void {
  updateDraft(conversationId, EMPTY_DRAFT);
  for (const { payload } of outbox.listEntries<NewMessage>(MESSAGE_TRANSPORT)) {
    if (payload.conversationId === conversationId) discardUnsentMessage(payload);
  }
}

export function startChat(session: Session): Unsubscribe {
  const { clock, createId } = getServices();
  const { outbox } = session.sync;
  const engine = new ChatEngine(session, {
    clock,
    createId,
    onUnreadMessage: (summary) => notifyOfMessage(session, summary),
    onError: reportError,
  });
  setChatEngine(engine);
  loadDrafts(session).catch(reportError);

  return combineUnsubscribes([
    engine.start(),
    engine.removed.subscribe((conversationId) => discardUnsentContent(outbox, conversationId)),
    engine.removed.subscribe(dismissChatNotification),
    engine.summaries.read.subscribe(dismissChatNotification),
    outbox.refused.subscribe(() => recoverRefusedEdits(outbox)),
    monitorTyping(session),
    monitorGroupInvitations(session),
  ]);
}

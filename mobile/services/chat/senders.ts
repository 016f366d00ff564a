import type {
  AckFrame,
  Message,
  MessageEdit,
  MessageReceipt,
  NewMessage,
} from '@daycomb/core/chat';
import { Refusal } from '@daycomb/core/errors';
import type { ApiClient } from '../api/apiClient';
import { ConnectionError } from '../api/http';
import type { SocketClient } from '../api/socketClient';
import { combineUnsubscribes } from '../emitter';
import type { Unsubscribe } from '../interfaces/device';
import type { OutboxEntry } from '../sync/outboxEntry';

const ACK_TIMEOUT_MS = 15_000;

export const MESSAGE_TRANSPORT = 'message';
export const EDIT_TRANSPORT = 'messageEdit';

export interface EditPayload {
  conversationId: string;
  messageId: string;
  edit: MessageEdit;
}

/** Waits for a socket that is still connecting. A missing ack counts as a dead connection. */
export function sendMessageFrame(socket: SocketClient, input: NewMessage): Promise<MessageReceipt> {
  let unsubscribe: Unsubscribe;
  return new Promise<MessageReceipt>((resolve, reject) => {
    function sendFrame() {
      socket.send({ type: 'message.send', ...input });
    }
    function handleAck(ack: AckFrame) {
      if (ack.clientId !== input.clientId) return;
      if ('error' in ack) reject(new Refusal(ack.error.status, ack.error.code, ack.error.message));
      else resolve(ack);
    }
    const timer = setTimeout(() => {
      reject(new ConnectionError(`No ack within ${ACK_TIMEOUT_MS} ms`));
      if (socket.isReady) socket.disconnect();
    }, ACK_TIMEOUT_MS);

    unsubscribe = combineUnsubscribes([
      socket.onFrame('ready', sendFrame),
      socket.onFrame<AckFrame>('message.ack', handleAck),
      socket.closed.subscribe(() => reject(new ConnectionError('Socket closed before the ack'))),
      () => clearTimeout(timer),
    ]);
    if (socket.isReady) sendFrame();
  }).finally(() => unsubscribe());
}

function getEditRequest({ messageId, edit }: EditPayload) {
  const path = `/messages/${messageId}`;
  if (edit.type === 'edit') return { method: 'PATCH', path, body: { body: edit.body } };
  if (edit.type === 'delete') return { method: 'DELETE', path };
  return { method: 'PUT', path: `${path}/reaction`, body: { emoji: edit.emoji } };
}

export async function sendEdit(api: ApiClient, entry: OutboxEntry<EditPayload>): Promise<Message> {
  const { method, path, body } = getEditRequest(entry.payload);
  return (await api.request<Message>(method, path, body, entry.id)).body;
}

import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type {
  AckFrame,
  Conversation,
  Message,
  MessagePage,
  MessageReceipt,
  NewMessage,
} from '@daycomb/core/chat';
import { WebSocket } from 'ws';
import type { UserClient } from '../apiClient';

type Frame = { type: string } & Record<string, unknown>;

/** Speaks the socket protocol directly, for sample data, benchmarks and tests. */
export class ChatSocket {
  /** Every frame received so far. */
  readonly frames: Frame[] = [];
  /** Emits each frame under its type, and each ack under its `clientId` too. */
  readonly events = new EventEmitter().on('error', () => undefined);

  constructor(readonly webSocket: WebSocket) {
    webSocket.on('message', (data) => {
      const frame: Frame = JSON.parse(String(data));
      this.frames.push(frame);
      this.events.emit(frame.type, frame);
      if (frame.type === 'message.ack') this.events.emit(String(frame.clientId), frame);
    });
  }

  sendFrame(frame: Frame): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  listFrames(type: string): Frame[] {
    return this.frames.filter((frame) => frame.type === type);
  }

  /** Resolves to the ack, which may hold an error. */
  sendMessage(fields: Partial<NewMessage>): Promise<AckFrame> {
    const frame = { type: 'message.send', kind: 'text', clientId: randomUUID(), ...fields };
    this.sendFrame(frame);
    return new Promise((resolve) => this.events.once(frame.clientId, resolve));
  }

  /** Throws if the message is refused. */
  async sendText(
    conversationId: string,
    body: string,
    replyToSeq?: number,
  ): Promise<MessageReceipt> {
    const ack = await this.sendMessage({ conversationId, body, replyToSeq });
    if ('error' in ack) throw new Error(`message.send was refused: ${ack.error.message}`);
    return ack;
  }

  close(): void {
    this.webSocket.close();
  }
}

export async function connectChatSocket(user: UserClient, serverUrl = user.serverUrl) {
  const socket = new ChatSocket(new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/socket`));
  await once(socket.webSocket, 'open');
  socket.sendFrame({ type: 'auth', token: user.accessToken });
  await once(socket.events, 'ready');
  return socket;
}

/** Sends one message on a socket of its own. */
export async function sendTextAs(user: UserClient, ...message: Parameters<ChatSocket['sendText']>) {
  const socket = await connectChatSocket(user);
  return socket.sendText(...message).finally(() => socket.close());
}

export async function createDirectChat(user: UserClient, peer: { id: string }): Promise<string> {
  const body = { id: randomUUID(), type: 'direct', memberIds: [peer.id] };
  return (await user.call<Conversation>('POST', '/conversations', body)).id;
}

export async function createGroupChat(admin: UserClient, name: string, members: { id: string }[]) {
  const body = { id: randomUUID(), type: 'group', name, memberIds: members.map(({ id }) => id) };
  return (await admin.call<Conversation>('POST', '/conversations', body)).id;
}

/** Makes two users contacts through an accepted request. Returns their conversation's id. */
export async function createAcceptedChat(
  sender: UserClient,
  recipient: UserClient,
  body = 'Hello',
) {
  const conversationId = await createDirectChat(sender, recipient);
  await sendTextAs(sender, conversationId, body);
  await recipient.call('POST', `/conversations/${conversationId}/accept`);
  return conversationId;
}

export async function listMessages(user: UserClient, conversationId: string): Promise<Message[]> {
  const messages: Message[] = [];
  for (let more = true; more;) {
    const path = `/conversations/${conversationId}/messages?after=${messages.length}`;
    const page = await user.call<MessagePage>('GET', path);
    messages.push(...page.messages);
    more = page.more;
  }
  return messages;
}

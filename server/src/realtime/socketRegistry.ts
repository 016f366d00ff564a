import { getOrCreate } from '@daycomb/core/collections';
import type { WebSocket } from 'ws';
import type { Caller } from '../accounts/sessions';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export type Frame = { type: string } | { type: string; [field: string]: unknown };

/** One authenticated socket. */
export interface Connection extends Caller {
  socket: WebSocket;
}

function sendText({ socket }: Connection, text: string): void {
  // A client that never reads is dropped; it catches up after reconnecting.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function sendFrame(connection: Connection, frame: Frame): void {
  sendText(connection, JSON.stringify(frame));
}

/** The authenticated sockets of this process. Other processes are reached through the bus. */
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const connections = getOrCreate(this.connectionsByUserId, connection.userId, () => new Set());
    connections.add(connection);
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUserId.delete(connection.userId);
    });
  }

  listConnections(userId: string): Connection[] {
    return [...(this.connectionsByUserId.get(userId) ?? [])];
  }

  send(userIds: Iterable<string>, frame: Frame, excluded?: Connection): void {
    const text = JSON.stringify(frame);
    for (const userId of userIds) {
      for (const connection of this.connectionsByUserId.get(userId) ?? []) {
        if (connection !== excluded) sendText(connection, text);
      }
    }
  }
}

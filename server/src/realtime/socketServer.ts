import type { Server } from 'node:http';
import { createInputError, Refusal } from '@daycomb/core/errors';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { authenticateCaller, sessionEndedTopic } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { toRefusal } from '../http/errors';
import { consumeFrame } from './frameLimiter';
import { sendFrame, type Connection } from './socketRegistry';

const MAX_FRAME_BYTES = 128 * 1024;
const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODE_BASE = 4000;

interface IncomingFrame {
  type: string;
  [field: string]: unknown;
}

/** `frame` is unvalidated. An error that escapes the handler closes the socket. */
export type FrameHandler = (
  frame: IncomingFrame,
  connection: Connection,
  context: ServerContext,
) => Promise<void> | void;

function parseFrame(data: RawData): IncomingFrame {
  try {
    const frame = JSON.parse(data.toString());
    frame.type = String(frame.type);
    return frame;
  } catch {
    throw createInputError({ frame: 'A frame must be a JSON object with a type.' });
  }
}

/** The close code is 4000 plus the HTTP status of the refusal. */
function closeWithRefusal(socket: WebSocket, refusal: Refusal): void {
  socket.send(JSON.stringify({ type: 'error', error: refusal }));
  socket.close(CLOSE_CODE_BASE + refusal.status);
}

async function openConnection(socket: WebSocket, frame: IncomingFrame, context: ServerContext) {
  if (frame.type !== 'auth' || typeof frame.token !== 'string') {
    throw new Refusal(401, 'signed_out', 'The first frame must be auth, with a token.');
  }
  const connection = { ...(await authenticateCaller(context, frame.token)), socket };
  if (!context.bus.isConnected) throw new Refusal(503, 'unavailable', 'Try again shortly.');
  if (socket.readyState === socket.OPEN) context.sockets.add(connection);
  sendFrame(connection, { type: 'ready' });
  return connection;
}

/** Terminates sockets that did not answer the previous ping. Returns the interval's handle. */
function startHeartbeat(socketServer: WebSocketServer) {
  const unansweredSockets = new WeakSet<WebSocket>();
  socketServer.on('connection', (socket) =>
    socket.on('pong', () => unansweredSockets.delete(socket)),
  );
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) socket.terminate();
      unansweredSockets.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** React Native's WebSocket does not expose protocol pongs, so the app pings with a frame. */
const handlePing: FrameHandler = async (_frame, connection, context) => {
  await consumeFrame(context, connection.userId);
  sendFrame(connection, { type: 'pong' });
};

function collectFrameHandlers(context: ServerContext): Map<string, FrameHandler> {
  return new Map<string, FrameHandler>([
    ['ping', handlePing],
    ...context.features.flatMap((feature) => Object.entries(feature.frameHandlers ?? {})),
  ]);
}

/** Serves `/socket`. Returns a function that finishes the frames in progress and closes it. */
export function attachSocketServer(server: Server, context: ServerContext): () => Promise<void> {
  const socketServer = new WebSocketServer({
    server,
    path: '/socket',
    maxPayload: MAX_FRAME_BYTES,
  });
  const handlers = collectFrameHandlers(context);
  const heartbeat = startHeartbeat(socketServer);
  let activeFrameCount = 0;
  let onFramesDrained: (() => void) | undefined;

  function terminateSockets() {
    for (const socket of socketServer.clients) socket.terminate();
  }

  function serveSocket(socket: WebSocket) {
    const authTimer = setTimeout(() => socket.terminate(), AUTH_TIMEOUT_MS);
    let pendingConnection: Promise<Connection> | undefined;

    async function handleFrame(data: RawData) {
      if (socket.readyState !== socket.OPEN) return;
      activeFrameCount++;
      try {
        const frame = parseFrame(data);
        if (pendingConnection) {
          const handler = handlers.get(frame.type);
          if (!handler) throw createInputError({ type: 'Unknown frame type.' });
          await handler(frame, await pendingConnection, context);
        } else {
          pendingConnection = openConnection(socket, frame, context);
          await pendingConnection;
          clearTimeout(authTimer);
        }
      } catch (error) {
        closeWithRefusal(socket, toRefusal(error, context.logger));
      } finally {
        if (--activeFrameCount === 0) onFramesDrained?.();
      }
    }

    socket.on('message', handleFrame);
    socket.on('error', (error) => context.logger.debug({ err: error }, 'socket protocol error'));
    socket.once('close', () => clearTimeout(authTimer));
  }

  socketServer.on('connection', serveSocket);
  socketServer.on('error', (error) => context.logger.error({ err: error }, 'HTTP server error'));
  // Sockets would otherwise miss frames silently. Reconnecting makes the apps catch up.
  context.bus.onMessagesLost(terminateSockets);
  context.bus.subscribe(sessionEndedTopic, ({ userId, sessionId }) => {
    for (const connection of context.sockets.listConnections(userId)) {
      if (connection.sessionId === sessionId) connection.socket.close(CLOSE_CODE_BASE + 401);
    }
  });

  return async () => {
    clearInterval(heartbeat);
    socketServer.close();
    for (const socket of socketServer.clients) socket.pause();
    if (activeFrameCount > 0) await new Promise<void>((resolve) => (onFramesDrained = resolve));
    terminateSockets();
  };
}

import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** An authenticated socket that is closed when the test ends. */
export async function openSocket({ serverUrl, accessToken }) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: accessToken }));
  await once(socket, 'message');
  return socket;
}

import { createEmitter } from '../emitter';
import type { Unsubscribe } from '../interfaces/device';
import { getRetryDelayMs } from '../scheduling';
import type { ApiClient } from './apiClient';
import { ConnectionError } from './http';

const IDLE_BEFORE_PING_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketFrame {
  type: string;
}

interface SocketClientOptions {
  url: string;
  api: ApiClient;
  createSocket(url: string): WebSocket;
  onError(error: unknown): void;
}

/** One authenticated socket that reconnects with backoff until it is stopped. */
export class SocketClient {
  isReady = false;
  /** Emits when the connection is lost. A `ready` frame follows each reconnection. */
  readonly closed = createEmitter();
  private readonly frames = createEmitter<SocketFrame>();
  private socket?: WebSocket;
  /** The one pending step: a reconnect, a ping, or the deadline for a response. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: SocketClientOptions) {}

  onFrame<Frame extends SocketFrame>(
    type: Frame['type'],
    listener: (frame: Frame) => void,
  ): Unsubscribe {
    return this.frames.subscribe((frame) => {
      if (frame.type === type) listener(frame as Frame);
    });
  }

  send(frame: SocketFrame | (SocketFrame & Record<string, unknown>)): void {
    if (!this.isReady) throw new ConnectionError(`Socket is not ready for frame "${frame.type}"`);
    this.socket?.send(JSON.stringify(frame));
  }

  /** Connects without waiting for the backoff, or checks that the open socket is still alive. */
  connect(): void {
    if (this.isStopped) return;
    if (this.isReady) this.sendPing();
    if (this.socket) return;

    const { url, api, createSocket, onError } = this.options;
    const socket = createSocket(url);
    const token = api.accessToken;
    this.socket = socket;
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.disconnect());
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = ({ code }) => {
      this.disconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) api.refreshTokens(token).catch(onError);
    };
  }

  /** Drops the connection and schedules a new one. */
  disconnect(): void {
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
      this.socket.close();
    }
    this.socket = undefined;
    this.isReady = false;
    this.setTimer(getRetryDelayMs(++this.failureCount), () => this.connect());
    this.closed.emit();
  }

  stop(): void {
    this.isStopped = true;
    this.disconnect();
    clearTimeout(this.timer);
  }

  private handleFrame(frame: SocketFrame): void {
    this.setTimer(IDLE_BEFORE_PING_MS, () => this.sendPing());
    if (frame.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.frames.emit(frame);
  }

  private sendPing(): void {
    this.socket?.send(JSON.stringify({ type: 'ping' }));
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.disconnect());
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

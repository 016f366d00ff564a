import { randomUUID } from 'node:crypto';
import { Books } from './books';

export interface Reply {
  status: number;
  body: object;
}

/** Replaces the handling of the next request that matches `route`, such as `PUT /Invoices`. */
export type Fault = { route: string } & (
  | { type: 'loseReply' | 'neverReply' }
  | { type: 'status'; status: number; retryAfterSeconds?: number }
);

/** A Xero organisation, with the controls that tests use. */
export class Organisation {
  readonly tenantId = randomUUID();
  readonly connectionId = randomUUID();
  readonly books = new Books();
  readonly requests: { route: string; timeMs: number }[] = [];
  readonly idempotentReplies = new Map<string, Reply & { request: string; timeMs: number }>();
  readonly faults: Fault[] = [];
  isConnected = false;
  idempotencyLifetimeMs = 6 * 60_000;
  maxRequestsPerMinute = 60;

  constructor(
    readonly name: string,
    readonly user: XeroUser,
  ) {}
}

export class XeroUser {
  readonly id = randomUUID();
  /** The expiry time of each token, in epoch milliseconds. */
  readonly accessTokens = new Map<string, number>();
  readonly refreshTokens = new Map<string, number>();
  refreshCount = 0;
}

export function isTokenValid(tokens: Map<string, number>, token: string): boolean {
  return (tokens.get(token) ?? 0) > Date.now();
}

/** The user whose valid access token is in the `authorization` header. */
export function findUser(organisations: Organisation[], authorization = ''): XeroUser | undefined {
  const token = authorization.replace('Bearer ', '');
  return organisations.find(({ user }) => isTokenValid(user.accessTokens, token))?.user;
}

import { MINUTE_MS } from '@daycomb/core/time';
import type { Request, RequestHandler } from 'express';
import { applyLedgerRequest } from './ledgerRequests';
import { findUser, type Fault, type Organisation, type Reply } from './organisation';

const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

/** The fault that a test queued for `route`, or a 429 once the minute's requests are used up. */
function takeFault(organisation: Organisation, route: string): Fault | undefined {
  const { faults, requests, maxRequestsPerMinute } = organisation;
  const faultIndex = faults.findIndex((fault) => fault.route === route);
  if (faultIndex >= 0) return faults.splice(faultIndex, 1)[0];

  const waitMs = (requests.at(-maxRequestsPerMinute)?.timeMs ?? 0) + MINUTE_MS - Date.now();
  if (waitMs <= 0) return undefined;
  return { route, type: 'status', status: 429, retryAfterSeconds: Math.ceil(waitMs / 1000) };
}

/** Repeats the reply, errors included, that an `Idempotency-Key` got within its lifetime. */
function applyOnce(organisation: Organisation, request: Request): Reply {
  const { books, idempotentReplies, idempotencyLifetimeMs } = organisation;
  const key = request.get('Idempotency-Key');
  if (!key) return applyLedgerRequest(books, request);
  const invalidKeyReply = { status: 400, body: { Message: 'Invalid Idempotency-Key.' } };
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) return invalidKeyReply;

  const requestText = JSON.stringify([request.method, request.url, request.body]);
  const storedReply = idempotentReplies.get(key);
  if (storedReply && Date.now() - storedReply.timeMs < idempotencyLifetimeMs) {
    return storedReply.request === requestText ? storedReply : invalidKeyReply;
  }
  const reply = applyLedgerRequest(books, request);
  idempotentReplies.set(key, { ...reply, request: requestText, timeMs: Date.now() });
  return reply;
}

/** Everything under `/api.xro/2.0`: authentication, rate limits and idempotency. */
export function createGateway(organisations: Organisation[]): RequestHandler {
  return (request, response) => {
    const user = findUser(organisations, request.get('Authorization'));
    if (!user) return response.status(401).json({ Detail: 'TokenExpired' });
    const tenantId = request.get('xero-tenant-id');
    const organisation = organisations.find((candidate) => candidate.tenantId === tenantId);
    if (organisation?.user !== user || !organisation.isConnected) {
      return response.status(403).json({ Detail: 'AuthenticationUnsuccessful' });
    }
    if (request.get('Accept') !== 'application/json')
      return response.type('xml').send('<Response/>');

    const route = `${request.method} ${request.path}`;
    const fault = takeFault(organisation, route);
    organisation.requests.push({ route, timeMs: Date.now() });
    if (fault?.type === 'status') {
      if (fault.retryAfterSeconds) response.set('Retry-After', String(fault.retryAfterSeconds));
      return response.sendStatus(fault.status);
    }

    const { status, body } = applyOnce(organisation, request);
    if (fault?.type === 'neverReply') return undefined;
    return fault?.type === 'loseReply' ? response.destroy() : response.status(status).json(body);
  };
}

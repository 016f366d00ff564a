import { Refusal, type ErrorBody, type RefusalStatus } from '@daycomb/core/errors';
import { FEED_POSITION_HEADER } from '@daycomb/core/records';
import axios from 'axios';
import { parseJson } from '../accountStorage';
import type { HttpResponse, TransferRequest } from '../interfaces/device';

const REQUEST_TIMEOUT_MS = 30_000;

/** The server gave no answer, so the request may or may not have been applied. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** A download was answered with an error status. A native download does not expose that body. */
export class DownloadStatusError extends Error {
  override name = 'DownloadStatusError';

  constructor(readonly status: number) {
    super(`Download failed with status ${status}`);
  }
}

export interface ApiResponse<Body> {
  body: Body;
  /** The feed position after a write, or 0. */
  feedPosition: number;
}

/** Whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status === 401 || error.status >= 429;
}

export function throwConnectionError(cause: unknown): never {
  throw new ConnectionError('The request received no response', { cause });
}

export async function sendJsonRequest(
  method: string,
  request: TransferRequest,
  body?: unknown,
): Promise<HttpResponse> {
  const { status, headers, data } = await axios
    .request<string>({
      ...request,
      method,
      data: body,
      responseType: 'text',
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(throwConnectionError);
  return { status, headers, body: data };
}

/** Returns the body of a successful response, and throws the `Refusal` in any other. */
export function readResponse<Body>({
  status,
  headers,
  body: text,
}: HttpResponse): ApiResponse<Body> {
  const body = parseJson<Body & { error?: ErrorBody }>(text);
  if (body && status < 300)
    return { body, feedPosition: Number(headers[FEED_POSITION_HEADER] ?? 0) };
  // A proxy or a captive portal answered in place of the server.
  if (!body?.error?.code)
    throw new ConnectionError(`Response with status ${status} is not from the API`);

  const { code, message, fields } = body.error;
  throw new Refusal(status as RefusalStatus, code, message, fields);
}

export async function postWithoutToken<Body>(url: string, body: unknown): Promise<Body> {
  return readResponse<Body>(await sendJsonRequest('POST', { url, headers: {} }, body)).body;
}

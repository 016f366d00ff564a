import axios, { isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { AccountingServiceError } from '../../accounting/ports';

/** Xero may still be applying a request that timed out, so the next lookup must wait for it. */
const DELAY_AFTER_TIMEOUT_MS = 60_000;

function throwServiceError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  const { status, code, response } = error;
  const retryAfterMs = (Number(response?.headers['retry-after']) || 0) * 1000;
  if (status === 401) throw new AccountingServiceError('unauthorized');
  if (status === 403 || response?.data?.error === 'invalid_grant') {
    throw new AccountingServiceError('revoked');
  }
  if (status === 429) throw new AccountingServiceError('rate_limited', retryAfterMs);
  const isTimeout = code === 'ECONNABORTED';
  throw new AccountingServiceError(
    'unavailable',
    isTimeout ? DELAY_AFTER_TIMEOUT_MS : retryAfterMs,
  );
}

/** An HTTP client whose failures are `AccountingServiceError`s, which hold no token. */
export function createXeroHttp(defaults: CreateAxiosDefaults): AxiosInstance {
  const http = axios.create({ maxRedirects: 0, ...defaults });
  // Xero answers in XML unless JSON is the only accepted type.
  http.defaults.headers.common.Accept = 'application/json';
  http.interceptors.response.use(undefined, throwServiceError);
  return http;
}

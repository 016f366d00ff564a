import type { SessionTokens } from '@daycomb/core/accounts';
import { Refusal } from '@daycomb/core/errors';
import type { FileService, HttpResponse, LocalFile, TransferRequest } from '../interfaces/device';
import {
  DownloadStatusError,
  postWithoutToken,
  readResponse,
  sendJsonRequest,
  throwConnectionError,
  type ApiResponse,
} from './http';

export interface ApiClientOptions {
  apiUrl: string;
  files: FileService;
  tokens: SessionTokens;
  saveTokens(tokens: SessionTokens): Promise<void>;
  /** Called when the server refuses the refresh token. */
  onSessionExpired(): void;
  /** Called when the server reports that the refresh token's account no longer exists. */
  onAccountDeleted(): void;
}

type RequestHeaders = Record<string, string>;

/** Sends authenticated requests. Each method throws a `Refusal` or a `ConnectionError`. */
export class ApiClient {
  private tokens: SessionTokens;
  private pendingRefresh?: Promise<void>;

  constructor(private readonly options: ApiClientOptions) {
    this.tokens = options.tokens;
  }

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  async get<Body>(path: string, query?: Record<string, string>): Promise<Body> {
    const pathWithQuery = query ? `${path}?${new URLSearchParams(query)}` : path;
    return (await this.request<Body>('GET', pathWithQuery)).body;
  }

  request<Body>(
    method: string,
    path: string,
    body?: unknown,
    idempotencyKey?: string,
  ): Promise<ApiResponse<Body>> {
    const headers: RequestHeaders = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
    return this.sendWithRefresh(() =>
      sendJsonRequest(method, this.createRequest(path, headers), body),
    );
  }

  upload<Body>(
    path: string,
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ): Promise<ApiResponse<Body>> {
    return this.sendWithRefresh(() => {
      const request = this.createRequest(path, { 'Content-Type': file.mimeType });
      return this.options.files.upload(file, request, onProgress).catch(throwConnectionError);
    });
  }

  async download(path: string, name: string): Promise<LocalFile> {
    // A fresh access token rules out a 401, so the download needs no second attempt.
    await this.refreshTokens(this.accessToken);
    try {
      return await this.options.files.download(this.createRequest(path, {}), name);
    } catch (error) {
      // Repeating a refused request as JSON throws its `Refusal`, with the server's message.
      if (error instanceof DownloadStatusError && error.status < 500) await this.get(path);
      return throwConnectionError(error);
    }
  }

  /** Replaces `expiredAccessToken`. Any number of callers share one refresh. */
  async refreshTokens(expiredAccessToken: string): Promise<void> {
    if (expiredAccessToken !== this.accessToken) return;
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = undefined;
    });
    await this.pendingRefresh;
  }

  private async exchangeRefreshToken(): Promise<void> {
    const { apiUrl, saveTokens, onSessionExpired, onAccountDeleted } = this.options;
    try {
      const { refreshToken } = this.tokens;
      const tokens = await postWithoutToken<SessionTokens>(`${apiUrl}/auth/refresh`, {
        refreshToken,
      });
      await saveTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) onSessionExpired();
      if (error instanceof Refusal && error.code === 'account_deleted') onAccountDeleted();
      throw error;
    }
  }

  private createRequest(path: string, headers: RequestHeaders): TransferRequest {
    return {
      url: this.options.apiUrl + path,
      headers: { ...headers, Authorization: `Bearer ${this.accessToken}` },
    };
  }

  private async sendWithRefresh<Body>(
    send: () => Promise<HttpResponse>,
  ): Promise<ApiResponse<Body>> {
    const sentAccessToken = this.accessToken;
    const response = await send();
    if (response.status !== 401) return readResponse(response);
    await this.refreshTokens(sentAccessToken);
    return readResponse(await send());
  }
}

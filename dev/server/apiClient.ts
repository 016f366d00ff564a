import type { Plan, SignInResult } from '@daycomb/core/accounts';
import type { FeedPage, RecordKind, SyncedRecord } from '@daycomb/core/records';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
}

type RequestHeaders = Record<string, string>;

/** Calls the HTTP API directly, for sample data, benchmarks and tests. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly accessToken?: string,
  ) {}

  /** Sends a string or Buffer `body` as it is, and any other as JSON. Resolves for any status. */
  async request<Body = SyncedRecord>(
    method: string,
    path: string,
    body?: unknown,
    headers: RequestHeaders = {},
  ): Promise<ApiResponse<Body>> {
    const isRawBody = typeof body === 'string' || Buffer.isBuffer(body);
    const requestHeaders = new Headers(headers);
    if (this.accessToken) requestHeaders.set('authorization', `Bearer ${this.accessToken}`);
    if (body !== undefined && !requestHeaders.has('content-type')) {
      requestHeaders.set('content-type', 'application/json');
    }
    const response = await fetch(this.serverUrl + path, {
      method,
      body: isRawBody ? (body as BodyInit) : JSON.stringify(body),
      headers: requestHeaders,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  /** Like `request`, but returns the body, and throws for an error status. */
  async call<Body = SyncedRecord>(
    method: string,
    path: string,
    body?: unknown,
    headers?: RequestHeaders,
  ): Promise<Body> {
    const response = await this.request<Body>(method, path, body, headers);
    if (response.status < 400) return response.body;
    throw new Error(
      `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }

  /** Reads the feed from `cursor` to its end. */
  async pullChanges(cursor = 0): Promise<FeedPage> {
    const page = await this.call<FeedPage>('GET', `/sync?cursor=${cursor}`);
    if (!page.more) return page;
    const rest = await this.pullChanges(page.cursor);
    return { ...rest, changes: page.changes.concat(rest.changes) };
  }

  /** The records of one kind that a new device would receive. */
  async listRecords<Item extends SyncedRecord>(kind: RecordKind<Item>): Promise<Item[]> {
    const { changes } = await this.pullChanges();
    return changes.flatMap((change) =>
      change.kind === kind.name && change.record ? [change.record as Item] : [],
    );
  }
}

export class UserClient extends ApiClient {
  readonly id: string;

  constructor(
    serverUrl: string,
    readonly session: SignInResult,
  ) {
    super(serverUrl, session.accessToken);
    this.id = session.user.id;
  }
}

export async function signInAs(
  serverUrl: string,
  handle: string,
  plan?: Plan,
): Promise<UserClient> {
  const session = await new ApiClient(serverUrl).call<SignInResult>('POST', '/dev/session', {
    handle,
    plan,
  });
  return new UserClient(serverUrl, session);
}

export interface WebRequest {
  url: string;
  /** The body is truncated to this many bytes, counted after decompression. */
  maxBytes: number;
  /** The start of the expected `Content-Type`. Any other response is rejected unread. */
  contentTypePrefix: string;
  signal: AbortSignal;
}

export interface WebResource {
  /** The URL after redirects. */
  url: string;
  body: Buffer;
}

/** Fetches URLs that users supply, so it must reject every address that is not public. */
export interface WebFetcher {
  fetch(request: WebRequest): Promise<WebResource>;
}

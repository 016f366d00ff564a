import type { LookupFunction } from 'node:net';
import { addAbortSignal, type Readable } from 'node:stream';
import { isWebUrl } from '@daycomb/core/linkPreviews';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { WebFetcher } from '../../linkPreviews/ports';

const MAX_REDIRECT_COUNT = 4;

interface WebFetcherOptions {
  /** Replaces the system's DNS resolver. */
  lookup?: LookupFunction;
  /** Non-public addresses that may be reached. */
  allowIPAddressList?: string[];
}

async function readPrefix(stream: Readable, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes >= maxBytes) break;
  }
  return Buffer.concat(chunks, Math.min(sizeBytes, maxBytes));
}

/** The agents check the resolved address of every connection, which covers redirects and rebinding. */
export function createWebFetcher(options: WebFetcherOptions = {}): WebFetcher {
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
    // Through a proxy, the agents would check the proxy's address and not the destination's.
    proxy: false,
    maxRedirects: MAX_REDIRECT_COUNT,
    responseType: 'stream',
    validateStatus: null,
    headers: { 'User-Agent': 'DaycombBot/1.0 (link preview)', Accept: 'text/html, image/*' },
  });

  return {
    async fetch({ url, maxBytes, contentTypePrefix, signal }) {
      if (!isWebUrl(url)) throw new Error('url must use the http or https scheme');
      const { status, headers, data, request } = await client.get<Readable>(url, { signal });
      try {
        const contentType = String(headers['content-type']).toLowerCase();
        if (status !== 200 || !contentType.startsWith(contentTypePrefix)) {
          throw new Error(`Unexpected response: status ${status}, content type ${contentType}`);
        }
        const body = await readPrefix(addAbortSignal(signal, data), maxBytes);
        return { url: request.res.responseUrl, body };
      } finally {
        data.destroy();
      }
    },
  };
}

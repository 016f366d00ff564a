import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { LinkPreviewResponse } from '@daycomb/core/linkPreviews';
import express, { type RequestHandler } from 'express';
import { afterAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { createWebFetcher } from '../../src/adapters/linkPreviews/webFetcher';
import { createImage } from '../media/support';
import { setUpTestServer } from '../support/testServer';

// Both sites are loopback servers of this file. The first is allow-listed to play a public one.
const ADDRESSES = { 'public.test': '127.0.0.1', 'private.test': '127.0.0.2' };

function lookup(hostname, options, callback) {
  const address = ADDRESSES[hostname];
  if (!address) callback(new Error(`Unknown hostname ${hostname}`));
  else if (options.all) callback(null, [{ address, family: 4 }]);
  else callback(null, address, 4);
}

async function startSite(hostname: keyof typeof ADDRESSES) {
  const app = express();
  const httpServer = createServer(app).listen(0, ADDRESSES[hostname]);
  await once(httpServer, 'listening');
  afterAll(() => httpServer.close().closeAllConnections());

  const site = {
    connectionCount: 0,
    /** Returns the URL at which `handler` is served. */
    addRoute(handler: RequestHandler) {
      const path = `/${randomUUID()}`;
      app.get(path, handler);
      return `http://${hostname}:${httpServer.address().port}${path}`;
    },
    addPage: (html: string) => site.addRoute((_request, response) => response.send(html)),
  };
  httpServer.on('connection', () => site.connectionCount++);
  return site;
}

const publicSite = await startSite('public.test');
const privateSite = await startSite('private.test');
const webFetcher = createWebFetcher({ lookup, allowIPAddressList: [ADDRESSES['public.test']] });
const server = setUpTestServer({ adapters: { webFetcher } });

async function requestPreview(url: string) {
  const user = await server.createUser();
  return (await user.call<LinkPreviewResponse>('POST', '/link-previews', { url })).preview;
}

function addRedirect(targetUrl: string) {
  return publicSite.addRoute((_request, response) => response.redirect(targetUrl));
}

describe('content', () => {
  test('Open Graph tags take precedence over the title element', async () => {
    const url = publicSite.addPage(`<title>Home</title>
      <meta property="og:title" content="Fish &amp; chips">
      <meta property="og:description" content="Open  late">`);
    expect(await requestPreview(url)).toEqual({
      title: 'Fish & chips',
      description: 'Open late',
      imageUri: null,
    });
  });

  test('a relative image is embedded as a data URI', async () => {
    const png = await createImage(1200, 630).png().toBuffer();
    const imageUrl = publicSite.addRoute((_request, response) => response.type('png').send(png));
    const url = publicSite.addPage(
      `<title>Lido</title><meta property="og:image" content="${new URL(imageUrl).pathname}">`,
    );
    expect((await requestPreview(url))?.imageUri).toMatch(/^data:image\/jpeg;base64,/);
  });

  test('a redirect to a public page is followed', async () => {
    const url = addRedirect(publicSite.addPage('<title>Moved</title>'));
    expect(await requestPreview(url)).toMatchObject({ title: 'Moved' });
  });

  test('simultaneous requests for one link share one fetch', async () => {
    let requestCount = 0;
    const url = publicSite.addRoute((_request, response) => {
      response.send(`<title>Request ${++requestCount}</title>`);
    });
    await Promise.all([requestPreview(url), requestPreview(url), requestPreview(url)]);
    expect(requestCount).toBe(1);
  });
});

describe('private addresses', () => {
  const hostnameUrl = privateSite.addPage('<title>Internal</title>');
  const literalUrl = hostnameUrl.replace('private.test', ADDRESSES['private.test']);

  test.each([
    ['a hostname', hostnameUrl],
    ['an IP literal', literalUrl],
    ['an IPv4-mapped literal', hostnameUrl.replace('private.test', '[::ffff:127.0.0.2]')],
    ['a redirect to a hostname', addRedirect(hostnameUrl)],
    ['a redirect to an IP literal', addRedirect(literalUrl)],
  ])('%s is never connected to', async (_description, url) => {
    expect(await requestPreview(url)).toBeNull();
    expect(privateSite.connectionCount).toBe(0);
  });

  test('an image at a private address is left out', async () => {
    const url = publicSite.addPage(
      `<title>Lido</title><meta property="og:image" content="${hostnameUrl}">`,
    );
    expect(await requestPreview(url)).toMatchObject({ title: 'Lido', imageUri: null });
    expect(privateSite.connectionCount).toBe(0);
  });

  test('the default options reject loopback', async () => {
    const request = {
      url: literalUrl,
      maxBytes: 100,
      contentTypePrefix: 'text/html',
      signal: AbortSignal.timeout(5000),
    };
    await expect(createWebFetcher().fetch(request)).rejects.toThrow(/private IP address/);
  });
});

describe('limits', () => {
  test('only the first megabyte of a decompressed page is read', async () => {
    const html = `<title>Early</title>${' '.repeat(2_000_000)}<meta property="og:title" content="Late">`;
    const url = publicSite.addRoute((_request, response) => {
      response.type('html').set('Content-Encoding', 'gzip').send(gzipSync(html));
    });
    expect(await requestPreview(url)).toMatchObject({ title: 'Early' });
  });

  test('a response that never ends times out', async () => {
    const url = publicSite.addRoute((_request, response) => response.type('html').write('<p>'));
    expect(await requestPreview(url)).toBeNull();
  });

  test('a redirect loop ends', async () => {
    const url = publicSite.addRoute((request, response) => response.redirect(request.path));
    expect(await requestPreview(url)).toBeNull();
  });

  test('a scheme other than http and https is refused', async () => {
    const user = await server.createUser();
    const { status } = await user.request('POST', '/link-previews', { url: 'data:text/html,a' });
    expect(status).toBe(400);
  });

  test('an access token is required', async () => {
    const url = publicSite.addPage('<title>Lido</title>');
    const { status } = await new ApiClient(server.url).request('POST', '/link-previews', { url });
    expect(status).toBe(401);
  });
});

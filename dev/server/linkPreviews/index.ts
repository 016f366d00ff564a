import { createWebFetcher } from '@daycomb/server/adapters/linkPreviews/webFetcher';
import type { WebFetcher } from '@daycomb/server/linkPreviews/ports';
import { LOOPBACK_HOST, type StandIn } from '../standIn';

const SAMPLE_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width" />
  <meta name="description" content="A heated outdoor pool, open every day of the year." />
  <title>Riverside Lido</title>
  <body style="font-family: sans-serif; margin: 24px; background: white">
    <h1>Riverside Lido</h1>
    <p>Lane swimming from 07:00. Family sessions from 10:00 at weekends.</p>
  </body>
</html>`;

/** A page at `/dev/web/lido` for sample messages to link to. */
export const sampleWebsite: StandIn = {
  environment: {},
  addRoutes(router) {
    router.get('/web/lido', (_request, response) => {
      // The browser build shows pages in a frame.
      response.removeHeader('X-Frame-Options');
      response.removeHeader('Content-Security-Policy');
      response.send(SAMPLE_PAGE);
    });
  },
};

/** The real fetcher, confined to the sample website, so that a dev server reaches no other host. */
export function createSampleWebFetcher(serverUrl: string): WebFetcher {
  const fetcher = createWebFetcher({ allowIPAddressList: [LOOPBACK_HOST] });
  return {
    async fetch(request) {
      if (!new URL(request.url).href.startsWith(`${serverUrl}/dev/web/`)) {
        throw new Error('url is outside the sample website');
      }
      return fetcher.fetch(request);
    },
  };
}

import { isWebUrl, MAX_URL_LENGTH, type LinkPreviewResponse } from '@daycomb/core/linkPreviews';
import type { Router } from 'express';
import Joi from 'joi';
import { LRUCache } from 'lru-cache';
import { memoizePerServer, type ServerContext } from '../context';
import type { RateLimit } from '../ports';
import { readInput } from '../sync/commandRoute';
import { createPreview } from './createPreview';

const PREVIEW_LIMIT: RateLimit = { name: 'link-previews', maxCount: 120, windowSeconds: 60 };
const MAX_CACHED_PREVIEW_COUNT = 2000;
const CACHE_TTL_MS = 15 * 60_000;

const previewSchema = Joi.object<{ url: string }>({
  url: Joi.string()
    .max(MAX_URL_LENGTH)
    .custom((url: string, helpers) =>
      isWebUrl(url) ? url : helpers.message({ custom: '{#label} must start with http or https' }),
    )
    .required(),
});

/** The members of a group ask for one link at the same moment, and share one fetch. */
const getPreviewCache = memoizePerServer(
  (context) =>
    new LRUCache<string, LinkPreviewResponse>({
      max: MAX_CACHED_PREVIEW_COUNT,
      ttl: CACHE_TTL_MS,
      ignoreFetchAbort: true,
      fetchMethod: async (url) => ({ preview: await createPreview(context, url) }),
    }),
);

export function addLinkPreviewRoute(router: Router, context: ServerContext): void {
  // A POST keeps the link, which is part of a private message, out of access logs.
  router.post('/link-previews', async (request, response) => {
    const { url } = readInput(request, previewSchema);
    await context.adapters.rateLimiter.consume(PREVIEW_LIMIT, response.locals.userId);
    response.json(await getPreviewCache(context).forceFetch(url));
  });
}

import { createInputError, createNotFoundError } from '@daycomb/core/errors';
import { FEED_POSITION_HEADER } from '@daycomb/core/records';
import cors from 'cors';
import { sql } from 'drizzle-orm';
import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { authenticateCaller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { createErrorHandler } from './errors';
import { addPageAssetRoutes } from './pages';

const MAX_BODY_SIZE = '1mb';
const MAX_BODY_DEPTH = 12;

declare module 'express-serve-static-core' {
  interface Locals {
    userId: string;
    sessionId: string;
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function createPublicRouter(context: ServerContext): Router {
  const router = Router();
  router.get('/health', async (_request, response) => {
    await context.db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
  router.get('/capabilities', (_request, response) => {
    const parts = context.features.map((feature) => feature.getCapabilities?.(context));
    response.json(Object.assign({}, ...parts));
  });
  addPageAssetRoutes(router);
  for (const feature of context.features) feature.addPublicRoutes?.(router, context);
  return router;
}

function createAuthenticatedRouter(context: ServerContext): Router {
  const router = Router();
  router.use(async (request, response, next) => {
    const accessToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
    Object.assign(response.locals, await authenticateCaller(context, accessToken));
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const feature of context.features) {
    feature.addRoutes?.(router, context);
    for (const addCommandRoute of feature.commands ?? []) addCommandRoute(router, context);
  }
  return router;
}

export function createApp(context: ServerContext): Express {
  const { allowedOrigins, trustedProxyCount } = context.settings;
  return express()
    .set('trust proxy', trustedProxyCount)
    .set('etag', false)
    .use(
      helmet({
        // The sign-in form redirects to the app, in a window that must keep its opener.
        contentSecurityPolicy: { directives: { formAction: null, upgradeInsecureRequests: null } },
        crossOriginOpenerPolicy: false,
      }),
    )
    .use(cors({ origin: allowedOrigins, exposedHeaders: [FEED_POSITION_HEADER], maxAge: 7200 }))
    .use(express.json({ limit: MAX_BODY_SIZE }))
    .use((request, _response, next) => {
      if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
        throw createInputError({
          body: `JSON can be nested at most ${MAX_BODY_DEPTH} levels deep.`,
        });
      }
      next();
    })
    .use(createPublicRouter(context))
    .use(createAuthenticatedRouter(context))
    .use(() => {
      throw createNotFoundError('There is no such route.');
    })
    .use(createErrorHandler(context.logger));
}

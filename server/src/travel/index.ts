import { Refusal } from '@daycomb/core/errors';
import { placeQuerySchema, routeQuerySchema } from '@daycomb/core/travel';
import { validateInput } from '@daycomb/core/validation';
import type { Logger } from 'pino';
import type { ServerFeature } from '../feature';
import type { RateLimit } from '../ports';

const PLACES_LIMIT: RateLimit = { name: 'places', maxCount: 120, windowSeconds: 60 };
const ROUTE_LIMIT: RateLimit = { name: 'route', maxCount: 120, windowSeconds: 60 };

/** Throws a 503 with `message` if the engine fails, or is not configured and so has no `request`. */
async function awaitEngine<Result>(
  request: Promise<Result> | undefined,
  message: string,
  logger: Logger,
): Promise<Result> {
  try {
    if (request) return await request;
  } catch (error) {
    // The logger drops an error's request data, which holds the device's position.
    logger.warn({ err: error }, 'travel engine request failed');
  }
  throw new Refusal(503, 'unavailable', message);
}

export const travelFeature: ServerFeature = {
  getCapabilities: ({ adapters }) => ({ placeSearch: adapters.geocoder !== undefined }),

  addRoutes(router, { adapters, logger }) {
    router.get('/places', async (request, response) => {
      const { q: query, near } = validateInput(placeQuerySchema, request.query);
      await adapters.rateLimiter.consume(PLACES_LIMIT, response.locals.userId);
      const places = await awaitEngine(
        adapters.geocoder?.searchPlaces(query, near),
        'Place search is unavailable.',
        logger,
      );
      response.json({ places });
    });

    router.get('/route', async (request, response) => {
      const query = validateInput(routeQuerySchema, request.query);
      await adapters.rateLimiter.consume(ROUTE_LIMIT, response.locals.userId);
      const durationSeconds = await awaitEngine(
        adapters.routingEngine?.getDurationSeconds(query),
        'Travel time unavailable.',
        logger,
      );
      if (durationSeconds === null) {
        throw new Refusal(404, 'no_route', 'There is no route to this place.');
      }
      response.json({ durationSeconds });
    });
  },
};

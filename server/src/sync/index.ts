import { validateInput } from '@daycomb/core/validation';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { feedChangedTopic } from './feedStamps';
import { readFeed } from './readFeed';

const feedQuerySchema = Joi.object<{ cursor: number }>({
  cursor: Joi.number().integer().min(0).empty('').default(0),
});

export const syncFeature: ServerFeature = {
  addRoutes(router, context) {
    router.get('/sync', async (request, response) => {
      const { cursor } = validateInput(feedQuerySchema, request.query);
      response.json(await readFeed(context, response.locals.userId, cursor));
    });
  },

  onStart({ bus, sockets }) {
    bus.subscribe(feedChangedTopic, (userId) => sockets.send([userId], { type: 'pull' }));
  },
};

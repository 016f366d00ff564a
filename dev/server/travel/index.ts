import { validateInput } from '@daycomb/core/validation';
import express from 'express';
import Joi from 'joi';
import { listenOnFreePort, type StandIn } from '../standIn';
import { handlePlaceSearch } from './photon';
import { handleRoute } from './valhalla';

const ENGINE_STATES = ['up', 'down', 'unresponsive'] as const;
type EngineState = (typeof ENGINE_STATES)[number];

const stateSchema = Joi.object<{ state: EngineState }>({
  state: Joi.valid(...ENGINE_STATES).required(),
});

export interface TravelStandIn extends StandIn {
  setState(state: EngineState): void;
}

/** A local Photon and Valhalla on one port. */
export async function startTravelStandIn(): Promise<TravelStandIn> {
  let state: EngineState = 'up';
  const server = await listenOnFreePort(
    express()
      .use((_request, response, next) => {
        if (state === 'up') next();
        if (state === 'down') response.sendStatus(502);
      })
      .get('/api', handlePlaceSearch)
      .post('/route', express.json(), handleRoute),
  );

  return {
    environment: { PHOTON_URL: server.url, VALHALLA_URL: server.url },
    setState(newState) {
      state = newState;
    },
    addRoutes(router) {
      router.put('/travel', (request, response) => {
        state = validateInput(stateSchema, request.body).state;
        response.json({ state });
      });
    },
    stop: server.stop,
  };
}

import Joi from 'joi';
import { readEnvironment, type Environment } from '../../settings';
import type { TravelAdapters } from '../../travel/ports';
import { createPhotonGeocoder } from './photon';
import { createValhallaEngine } from './valhalla';

interface TravelVariables {
  PHOTON_URL?: string;
  VALHALLA_URL?: string;
  TRAVEL_TIMEOUT_MS: number;
}

export function createTravelAdapters(environment: Environment): TravelAdapters {
  const urlSchema = Joi.string().uri({ scheme: ['http', 'https'] });
  const { PHOTON_URL, VALHALLA_URL, TRAVEL_TIMEOUT_MS } = readEnvironment<TravelVariables>(
    environment,
    {
      PHOTON_URL: urlSchema,
      VALHALLA_URL: urlSchema,
      TRAVEL_TIMEOUT_MS: Joi.number().integer().min(1).default(3000),
    },
  );
  return {
    geocoder: PHOTON_URL ? createPhotonGeocoder(PHOTON_URL, TRAVEL_TIMEOUT_MS) : undefined,
    routingEngine: VALHALLA_URL ? createValhallaEngine(VALHALLA_URL, TRAVEL_TIMEOUT_MS) : undefined,
  };
}

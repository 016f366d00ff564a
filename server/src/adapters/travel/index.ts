import type { TravelAdapters } from '../../travel/ports';
import { readEnvironment, type Environment } from '../../settings';

export function createTravelAdapters(environment: Environment): TravelAdapters {
  return readEnvironment(environment, {});
}

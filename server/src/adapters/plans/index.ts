import type { PlansAdapters } from '../../plans/ports';
import { readEnvironment, type Environment } from '../../settings';

export function createPlansAdapters(environment: Environment): PlansAdapters {
  return readEnvironment(environment, {});
}

import type { MediaAdapters } from '../../media/ports';
import { readEnvironment, type Environment } from '../../settings';

export function createMediaAdapters(environment: Environment): MediaAdapters {
  return readEnvironment(environment, {});
}

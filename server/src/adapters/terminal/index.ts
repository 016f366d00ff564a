import type { TerminalAdapters } from '../../terminal/ports';
import { readEnvironment, type Environment } from '../../settings';

export function createTerminalAdapters(environment: Environment): TerminalAdapters {
  return readEnvironment(environment, {});
}

import type { StandIn } from '../standIn';

export async function startTerminalStandIn(): Promise<StandIn> {
  return { environment: {} };
}

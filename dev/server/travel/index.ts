import type { StandIn } from '../standIn';

export async function startTravelStandIn(): Promise<StandIn> {
  return { environment: {} };
}

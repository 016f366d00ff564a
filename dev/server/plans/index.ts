import type { StandIn } from '../standIn';

export async function startPlansStandIn(): Promise<StandIn> {
  return { environment: {} };
}

import type { StandIn } from '../standIn';

export async function startAccountingStandIn(): Promise<StandIn> {
  return { environment: {} };
}

import { LRUCache } from 'lru-cache';
import { memoizePerServer, type ServerContext } from '../context';
import type { RateLimit } from '../ports';

const FRAMES_PER_LEASE = 50;
export const MAX_FRAMES_PER_MINUTE = 1200;
const LEASE_LIMIT: RateLimit = {
  name: 'frames',
  maxCount: MAX_FRAMES_PER_MINUTE / FRAMES_PER_LEASE,
  windowSeconds: 60,
};

interface Lease {
  remainingCount: number;
  granted: Promise<void>;
}

const getLeases = memoizePerServer(() => new LRUCache<string, Lease>({ max: 50_000 }));

/**
 * Counts one frame, and rejects with a 429 past the limit. The shared counter is charged once per
 * lease, not once per frame. A user's promises settle in call order, which keeps frames in order.
 */
export function consumeFrame(context: ServerContext, userId: string): Promise<void> {
  const leases = getLeases(context);
  const currentLease = leases.get(userId);
  if (currentLease && currentLease.remainingCount > 0) {
    currentLease.remainingCount--;
    return currentLease.granted;
  }

  const granted = Promise.resolve(currentLease?.granted)
    .then(() => context.adapters.rateLimiter.consume(LEASE_LIMIT, userId))
    .catch((error: unknown) => {
      leases.delete(userId);
      throw error;
    });
  leases.set(userId, { remainingCount: FRAMES_PER_LEASE - 1, granted });
  return granted;
}

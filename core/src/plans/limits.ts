import type { Plan, User } from '../accounts';
import { sortBy } from '../collections';
import type { Instant } from '../time';

export type CountedResource = 'habits' | 'countdowns' | 'groupMembers' | 'teamMembers';
export type PlanFeature = 'businessMode' | 'tapToPay' | 'accountingSync';
export type PlanLimits = Record<CountedResource, number> & Record<PlanFeature, boolean>;

/**
 * Archived habits and countdowns do not count. `groupMembers` includes the group's creator;
 * `teamMembers` excludes the owner and includes pending invitations.
 */
export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    habits: 5,
    countdowns: 3,
    groupMembers: 10,
    teamMembers: 0,
    businessMode: false,
    tapToPay: false,
    accountingSync: false,
  },
  pro: {
    habits: Infinity,
    countdowns: Infinity,
    groupMembers: Infinity,
    teamMembers: 3,
    businessMode: true,
    tapToPay: true,
    accountingSync: false,
  },
  max: {
    habits: Infinity,
    countdowns: Infinity,
    groupMembers: Infinity,
    teamMembers: Infinity,
    businessMode: true,
    tapToPay: true,
    accountingSync: true,
  },
};

export type PlanHolder = Pick<User, 'plan' | 'planExpiresAt'>;

/** The plan in force at `now`. A null `planExpiresAt` never expires. */
export function getActivePlan({ plan, planExpiresAt }: PlanHolder, now: Instant): Plan {
  return planExpiresAt === null || Date.parse(now) < Date.parse(planExpiresAt) ? plan : 'free';
}

/** The ids of `activeItems` above the plan's limit. The oldest items stay editable. */
export function getReadOnlyIds(
  plan: Plan,
  resource: CountedResource,
  activeItems: readonly { id: string; createdAt: Instant }[],
): Set<string> {
  const limit = PLAN_LIMITS[plan][resource];
  if (activeItems.length <= limit) return new Set();
  const oldestFirst = sortBy(
    activeItems,
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  );
  return new Set(oldestFirst.slice(limit).map(({ id }) => id));
}

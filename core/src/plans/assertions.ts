import type { Plan } from '../accounts';
import { createForbiddenError, type Refusal } from '../errors';
import type { Instant } from '../time';
import { getReadOnlyIds, PLAN_LIMITS, type CountedResource, type PlanFeature } from './limits';

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', pro: 'Pro', max: 'Max' };

const FEATURE_MESSAGES: Record<PlanFeature, string> = {
  businessMode: 'Business mode needs the Pro or Max plan.',
  tapToPay: 'Tap to pay needs the Pro or Max plan.',
  accountingSync: 'Syncing with Xero needs the Max plan.',
};

const RESOURCE_NOUNS: Record<CountedResource, string> = {
  habits: 'habits',
  countdowns: 'countdowns',
  groupMembers: 'people in a group',
  teamMembers: 'team members',
};

function createPlanLimitError(message: string): Refusal {
  return createForbiddenError(message, 'plan_limit');
}

function describeLimit(plan: Plan, resource: CountedResource): string {
  const limit = PLAN_LIMITS[plan][resource];
  const quantity = limit === 0 ? 'no' : `up to ${limit}`;
  return `The ${PLAN_NAMES[plan]} plan allows ${quantity} ${RESOURCE_NOUNS[resource]}.`;
}

export function assertPlanFeature(plan: Plan, feature: PlanFeature): void {
  if (!PLAN_LIMITS[plan][feature]) throw createPlanLimitError(FEATURE_MESSAGES[feature]);
}

/** `countAfterWrite` includes the items that the write adds. */
export function assertWithinLimit(
  plan: Plan,
  resource: CountedResource,
  countAfterWrite: number,
): void {
  if (countAfterWrite > PLAN_LIMITS[plan][resource]) {
    throw createPlanLimitError(`${describeLimit(plan, resource)} Upgrade to add more.`);
  }
}

/** Throws if `itemId` is one of the `activeItems` that a downgrade left read-only. */
export function assertEditable(
  plan: Plan,
  resource: CountedResource,
  activeItems: readonly { id: string; createdAt: Instant }[],
  itemId: string,
): void {
  if (getReadOnlyIds(plan, resource, activeItems).has(itemId)) {
    throw createPlanLimitError(
      `${describeLimit(plan, resource)} This one is read-only until you upgrade or remove another.`,
    );
  }
}

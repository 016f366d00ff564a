import type { Business } from '@daycomb/core/business';
import { getActivePlan, PLAN_LIMITS } from '@daycomb/core/plans';
import { useClock } from '../clock';

/** What the owner's plan allows the whole business. */
export function useBusinessLimits(business: Business) {
  return PLAN_LIMITS[useClock(({ now }) => getActivePlan(business, now))];
}

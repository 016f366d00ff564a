import { userKind, type Plan } from '../accounts';
import { getActivePlan } from '../plans';
import { requireRecord, type CommandContext } from '../records';

/** The plan that limits the user's habits and countdowns. */
export function getUserPlan({ records, userId, now }: CommandContext): Plan {
  return getActivePlan(requireRecord(records, userKind, userId), now);
}

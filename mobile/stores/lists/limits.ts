import { getActivePlan, getReadOnlyIds } from '@daycomb/core/plans';
import type { CommandContext } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import { useClock } from '../clock';
import { getRecords, useUser } from '../records';
import { getNow } from '../runtime';
import { getSession } from '../session';

/** For checking a plan's limit before an editor opens, so that nothing is typed in vain. */
export function getCommandContext(): CommandContext {
  return { userId: getSession().userId, now: getNow(), records: getRecords() };
}

/** The ids of `activeItems` that a downgrade left above the plan's limit. */
export function useReadOnlyIds(
  resource: 'habits' | 'countdowns',
  activeItems: readonly { id: string; createdAt: Instant }[],
): Set<string> {
  const user = useUser();
  const plan = useClock(({ now }) => getActivePlan(user, now));
  return getReadOnlyIds(plan, resource, activeItems);
}

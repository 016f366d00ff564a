import { getReadOnlyIds } from '@daycomb/core/plans';
import type { CommandContext } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import { useActivePlan } from '../plans/plan';
import { getRecords } from '../records';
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
  return getReadOnlyIds(useActivePlan(), resource, activeItems);
}

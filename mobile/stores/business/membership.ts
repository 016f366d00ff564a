import {
  findMembership,
  findReadOnlyRefusal,
  requireWriteAccess,
  teamMemberKind,
  type Business,
  type Membership,
} from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { Refusal } from '@daycomb/core/errors';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { Session } from '@/services/session';
import { useClock } from '../clock';
import { openScreen } from '../navigation';
import { getRecords, useRecords } from '../records';
import { getNow } from '../runtime';
import { getSession } from '../session';

const STORAGE_KEY = 'business/selectedId';

const useBusinessSelection = create<{ businessId?: string }>(() => ({}));

export async function loadBusinessSelection({ storage }: Session): Promise<void> {
  useBusinessSelection.setState({ businessId: await storage.readJson<string>(STORAGE_KEY) });
}

export async function selectBusiness(businessId: string): Promise<void> {
  useBusinessSelection.setState({ businessId });
  await getSession().storage.writeJson(STORAGE_KEY, businessId);
}

/** Every business that the user is an active member of, oldest first. */
export function listMemberships(records: RecordReader): Membership[] {
  const { userId } = getSession();
  const memberships = records
    .listBy(teamMemberKind, 'userId', userId)
    .flatMap(({ businessId }) => findMembership(records, businessId, userId) ?? []);
  return sortBy(memberships, ({ business }) => business.createdAt);
}

/** The business that the Business tab shows, with the user's role in it. */
export function useCurrentMembership(): Membership | undefined {
  const memberships = useRecords(listMemberships);
  const { businessId } = useBusinessSelection();
  return memberships.find(({ business }) => business.id === businessId) ?? memberships[0];
}

/** For a screen that shows one record, which can belong to any of the user's businesses. */
export function useMembership(businessId: string | undefined): Membership | undefined {
  return useRecords(
    useCallback(
      (records) =>
        businessId ? findMembership(records, businessId, getSession().userId) : undefined,
      [businessId],
    ),
  );
}

/** The reason that a downgrade has left `business` read-only for the user, if it has. */
export function useReadOnlyRefusal(business: Business): Refusal | undefined {
  const now = useClock((clock) => clock.now);
  const { userId } = getSession();
  return useRecords((records) => findReadOnlyRefusal({ records, userId, now }, business));
}

/** Opens an editor, or throws first if the business is read-only, so that nothing is typed in vain. */
export function openEditor(businessId: string, ...target: Parameters<typeof openScreen>): void {
  assertWriteAccess(businessId);
  openScreen(...target);
}

export function assertWriteAccess(businessId: string): void {
  const context = { records: getRecords(), userId: getSession().userId, now: getNow() };
  requireWriteAccess(context, businessId);
}

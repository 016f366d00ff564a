import { getTeamMemberId, listJobEntries, type Business } from '@daycomb/core/business';
import type { TimeRange } from '@daycomb/core/calendar';
import {
  busySharingKind,
  selectCommitments,
  setBusySharing,
  type BusyTimes,
  type Commitment,
} from '@daycomb/core/day';
import type { RecordReader } from '@daycomb/core/records';
import { t } from 'i18next';
import { useCallback } from 'react';
import { askConfirmation, type MenuItem } from '../dialog';
import { showNotice } from '../feedback';
import { getRecords, runCommand, useRecords } from '../records';
import { useRemoteData, type RemoteData } from '../remoteData';
import { getSession } from '../session';
import { useReloadOnReconnect } from './dayCheck';

const BUSY_KEY_PREFIX = 'busy ';

export type BusyStatus = 'shared' | 'notShared' | 'loading' | 'unavailable';

function createBusyCommitment({ start, end }: TimeRange): Commitment {
  const key = BUSY_KEY_PREFIX + start;
  return { key, title: '', start, end, lat: null, lng: null, travelMode: 'driving', link: null };
}

export function isBusyCommitment({ key }: Commitment): boolean {
  return key.startsWith(BUSY_KEY_PREFIX);
}

function getBusyStatus({ data, isLoading }: RemoteData<BusyTimes>): BusyStatus {
  if (isLoading) return 'loading';
  if (!data) return 'unavailable';
  return data.isShared ? 'shared' : 'notShared';
}

/** Another member's jobs on this device, and their busy intervals if they have opted in. */
export function useMemberCommitments(businessId: string, userId: string, range: TimeRange) {
  const { start, end } = range;
  const busyTimes = useRemoteData(
    useCallback(() => {
      const path = `/team-members/${getTeamMemberId(businessId, userId)}/busy`;
      return getSession().api.get<BusyTimes>(path, { start, end });
    }, [businessId, userId, start, end]),
  );
  useReloadOnReconnect(busyTimes.reload);

  const intervals = busyTimes.data?.intervals;
  const commitments = useRecords(
    useCallback(
      (records) => {
        const jobEntries = listJobEntries(records, { start, end }, { userId, label: '' });
        const busyCommitments = intervals?.map(createBusyCommitment) ?? [];
        return [...selectCommitments(records, jobEntries, { start, end }), ...busyCommitments];
      },
      [userId, start, end, intervals],
    ),
  );
  return { commitments, busyStatus: getBusyStatus(busyTimes) };
}

export function isSharingBusyTimes(records: RecordReader, businessId: string): boolean {
  const memberId = getTeamMemberId(businessId, getSession().userId);
  return records.get(busySharingKind, memberId)?.isShared ?? false;
}

export function saveBusySharing(businessId: string, isShared: boolean): void {
  runCommand(setBusySharing, { id: getTeamMemberId(businessId, getSession().userId), isShared });
}

async function confirmBusySharing({ id, name }: Business): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('day.busy.question', { name }),
    message: t('day.busy.description'),
    confirmLabel: t('day.busy.confirm'),
  });
  if (!isConfirmed) return;
  saveBusySharing(id, true);
  showNotice({ message: t('day.busy.started', { name }) });
}

function stopBusySharing({ id, name }: Business): void {
  saveBusySharing(id, false);
  showNotice({ message: t('day.busy.stopped', { name }) });
}

export function createBusySharingMenuItem(business: Business): MenuItem {
  return isSharingBusyTimes(getRecords(), business.id)
    ? { icon: 'calendar', label: t('day.busy.stop'), onPress: () => stopBusySharing(business) }
    : { icon: 'calendar', label: t('day.busy.start'), onPress: () => confirmBusySharing(business) };
}

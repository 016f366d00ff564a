import { handoverKind, type Handover } from '@daycomb/core/calendar';
import {
  getHandoverLink,
  listHandoverNotices,
  releaseHandover,
  withdrawHandover,
  type HandoverNotice,
} from '@daycomb/core/sharing';
import { t } from 'i18next';
import type { Unsubscribe } from '@/services/interfaces/device';
import type { Session } from '@/services/session';
import { askConfirmation } from '../dialog';
import { reportError } from '../feedback';
import { goBack } from '../navigation';
import { getRecords, runCommand, runCommandOnline } from '../records';
import { showNotification } from '../reminders';
import { getNow } from '../runtime';
import { formatTiming, getPersonName } from './format';

export async function confirmWithdrawal({ id }: Handover): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('sharing.handover.withdrawQuestion'),
    message: t('sharing.handover.withdrawMessage'),
    confirmLabel: t('sharing.handover.withdraw'),
  });
  if (isConfirmed) runCommand(withdrawHandover, { id });
}

export async function confirmRelease({ id, senderId }: Handover): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('sharing.handover.releaseQuestion'),
    message: t('sharing.handover.releaseMessage', { name: getPersonName(getRecords(), senderId) }),
    confirmLabel: t('sharing.handover.release'),
  });
  if (!isConfirmed) return;
  // Queued offline, it would leave neither user with a reminder.
  await runCommandOnline(releaseHandover, { id });
  goBack();
}

async function showHandoverNotice({ type, handover, otherUserId }: HandoverNotice): Promise<void> {
  const { id, details } = handover;
  // `end` is a date for an all-day event, so the current time is cut to the same length.
  const hasEnded = details.end < getNow().slice(0, details.end.length);
  if (hasEnded) return;
  const name = getPersonName(getRecords(), otherUserId);
  await showNotification({
    key: `handover-notice ${id}`,
    title: t(`sharing.handover.notices.${type}`, { name, title: details.title }),
    body: formatTiming(details),
    link: getHandoverLink(id),
  });
}

/** Notifies the user when the other party changes one of their hand-overs. */
export function monitorHandovers({ sync: { records }, userId }: Session): Unsubscribe {
  const listHandovers = records.createQuery((reader) => reader.list(handoverKind));
  let previousHandovers = listHandovers();
  return records.changed.subscribe(() => {
    const handovers = listHandovers();
    if (handovers === previousHandovers) return;
    for (const notice of listHandoverNotices(previousHandovers, handovers, userId)) {
      showHandoverNotice(notice).catch(reportError);
    }
    previousHandovers = handovers;
  });
}

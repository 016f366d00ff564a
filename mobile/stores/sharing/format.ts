import { getDateRange, type EventTiming } from '@daycomb/core/calendar';
import { profileKind } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import type { InvitationType } from '@daycomb/core/sharing';
import { t } from 'i18next';
import type { IconName } from '@/constants/iconPaths';
import { formatEntryPeriod } from '../calendar/format';
import { useLocale } from '../clock';
import { getSession } from '../session';

export const INVITATION_ICONS: Record<InvitationType, IconName> = {
  event: 'clock',
  calendar: 'calendar',
  group: 'people',
  handover: 'flag',
};

export function formatTiming({ start, end, allDay }: EventTiming): string {
  const range = allDay ? getDateRange(start, end, useLocale.getState().zone) : { start, end };
  return formatEntryPeriod({ ...range, allDay });
}

export function getPersonName(records: RecordReader, userId: string | null): string {
  return records.get(profileKind, userId ?? '')?.displayName ?? t('sharing.someone');
}

/** Says who has a hand-over, such as "Sam has it". */
export function formatAssignee(records: RecordReader, assigneeId: string | null): string {
  if (!assigneeId) return t('sharing.handover.waiting');
  if (assigneeId === getSession().userId) return t('sharing.handover.youHaveIt');
  return t('sharing.handover.takenBy', { name: getPersonName(records, assigneeId) });
}

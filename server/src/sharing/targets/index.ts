import type { InvitationType } from '@daycomb/core/sharing';
import { calendarTarget } from './calendarTarget';
import { eventTarget } from './eventTarget';
import { groupTarget } from './groupTarget';
import { handoverTarget } from './handoverTarget';
import type { InvitationTarget } from './target';

export const TARGETS_BY_TYPE: Record<InvitationType, InvitationTarget> = {
  calendar: calendarTarget,
  event: eventTarget,
  group: groupTarget,
  handover: handoverTarget,
};

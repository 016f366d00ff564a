import { handoverKind } from '@daycomb/core/calendar';
import { updateRecord } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import { enableTravelAlert } from '../preferences';
import { syncedHandovers } from '../synced';
import { handovers } from '../tables';
import type { InvitationTarget } from './target';

export const handoverTarget: InvitationTarget = {
  table: handovers,

  async findState(write, { targetId, senderId }) {
    const [handover] = await write.loadWhere(syncedHandovers, eq(handovers.id, targetId));
    if (handover?.senderId !== senderId) return undefined;

    const { assigneeId } = handover;
    const { title, locationName, start, end, allDay, timeZone } = handover.details;
    return {
      details: { title, locationName, assigneeId, timing: { start, end, allDay, timeZone } },
      hasJoined: assigneeId === write.userId,
    };
  },

  async accept(write, { targetId }) {
    await write.apply([updateRecord(handoverKind, targetId, { assigneeId: write.userId })]);
    await enableTravelAlert(write, targetId);
  },
};

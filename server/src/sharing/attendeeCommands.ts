import { findAttendee, inviteAttendee, leaveEvent, removeAttendee } from '@daycomb/core/sharing';
import { eq } from 'drizzle-orm';
import { events } from '../calendar/tables';
import { openDirectConversation } from '../chat/directConversations';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { loadEventWithRole, recordRemoval } from './access';
import { signalCardChanges } from './cardSignals';
import { postInvitation } from './invitations';
import { syncedAttendees } from './synced';
import { eventAttendees } from './tables';

async function loadEventAndAttendees(write: UserWrite, { eventId }: { eventId: string }) {
  await loadEventWithRole(write, eventId);
  await write.loadWhere(syncedAttendees, eq(eventAttendees.eventId, eventId));
}

async function markAttendeeGone(write: UserWrite, { eventId }: { eventId: string }) {
  await write.stamps.markViewerChange(events, [eventId]);
  await signalCardChanges(write, [eventId]);
}

export const attendeeCommands = [
  serveCommand(inviteAttendee, {
    prepare: loadEventAndAttendees,
    async finish(write, { eventId, userId }) {
      if (findAttendee(write.records, eventId, userId)?.status !== 'invited') return;
      const conversationId = await openDirectConversation(write, write.userId, userId);
      await postInvitation(write, conversationId, { type: 'event', targetId: eventId });
    },
  }),
  serveCommand(removeAttendee, {
    prepare: loadEventAndAttendees,
    async finish(write, input) {
      await recordRemoval(write, input.eventId, input.userId);
      await markAttendeeGone(write, input);
    },
  }),
  serveCommand(leaveEvent, { prepare: loadEventAndAttendees, finish: markAttendeeGone }),
];

import { sql } from 'drizzle-orm';
import { events } from '../calendar/tables';
import type { ServerFeature } from '../feature';
import { addLinkPreviewRoute } from '../linkPreviews/routes';
import { attendeeCommands } from './attendeeCommands';
import { sharedCalendarCommands } from './calendarCommands';
import { subscribeToCardChanges } from './cardSignals';
import { handleChanges } from './changes';
import { deleteDelegatedHandovers, handoverCommands } from './handovers';
import { preferenceCommand } from './preferences';
import { addInvitationRoutes } from './routes';
import {
  syncedAttendees,
  syncedCalendarMembers,
  syncedHandovers,
  syncedPreferences,
  syncedSharedCalendars,
} from './synced';

export const sharingFeature: ServerFeature = {
  syncedTables: [
    syncedSharedCalendars,
    syncedCalendarMembers,
    syncedAttendees,
    syncedPreferences,
    syncedHandovers,
  ],
  commands: [
    ...attendeeCommands,
    ...sharedCalendarCommands,
    ...handoverCommands,
    preferenceCommand,
  ],
  onStart: subscribeToCardChanges,
  onChanges: handleChanges,

  addRoutes(router, context) {
    addInvitationRoutes(router, context);
    addLinkPreviewRoute(router, context);
  },

  onAccountDeleting(write) {
    const ownedCalendarIds = sql`select id from shared_calendars where owner_id = ${write.userId}`;
    return deleteDelegatedHandovers(write, sql`${events.calendarId} in (${ownedCalendarIds})`);
  },
};

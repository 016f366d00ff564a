import { createCountdown, deleteCountdown, updateCountdown } from '@daycomb/core/countdowns';
import { eq } from 'drizzle-orm';
import type { ServerFeature } from '../feature';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { syncedCountdowns } from './synced';
import { countdowns } from './tables';

/** The plan's limit depends on all of the user's countdowns. */
function loadCountdowns(write: UserWrite) {
  return write.loadWhere(syncedCountdowns, eq(countdowns.userId, write.userId));
}

export const countdownsFeature: ServerFeature = {
  syncedTables: [syncedCountdowns],
  commands: [
    serveCommand(createCountdown, { prepare: loadCountdowns }),
    serveCommand(updateCountdown, { prepare: loadCountdowns }),
    serveCommand(deleteCountdown, { prepare: (write, { id }) => write.load(syncedCountdowns, id) }),
  ],
};

import {
  createHabit,
  deleteHabit,
  getHabitLogId,
  habitKind,
  skipHabitDays,
  tickHabit,
  updateHabit,
} from '@daycomb/core/habits';
import { requireRecord } from '@daycomb/core/records';
import { and, eq, lt } from 'drizzle-orm';
import type { ServerFeature } from '../feature';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { syncedHabitLogs, syncedHabits } from './synced';
import { habitLogs, habits } from './tables';

/** The plan's limit depends on all of the user's habits. */
function loadHabits(write: UserWrite) {
  return write.loadWhere(syncedHabits, eq(habits.userId, write.userId));
}

/** Days filled in before `startDate` decide whether a new habit has a past to preserve. */
async function prepareUpdate(write: UserWrite, { id }: { id: string }) {
  await loadHabits(write);
  const { startDate } = requireRecord(write.records, habitKind, id);
  const isBeforeStart = and(eq(habitLogs.habitId, id), lt(habitLogs.date, startDate));
  await write.loadWhere(syncedHabitLogs, isBeforeStart);
}

async function prepareTick(write: UserWrite, { habitId, date }: { habitId: string; date: string }) {
  await loadHabits(write);
  await write.loadWhere(syncedHabitLogs, eq(habitLogs.id, getHabitLogId(habitId, date)));
}

export const habitsFeature: ServerFeature = {
  syncedTables: [syncedHabits, syncedHabitLogs],
  commands: [
    serveCommand(createHabit, { prepare: loadHabits }),
    serveCommand(updateHabit, { prepare: prepareUpdate }),
    serveCommand(deleteHabit, { prepare: loadHabits }),
    serveCommand(tickHabit, { prepare: prepareTick }),
    serveCommand(skipHabitDays, { prepare: loadHabits }),
  ],
};

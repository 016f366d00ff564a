import { refreshClock } from './clock';
import { reportError } from './feedback';
import { refreshReminders } from './reminders';
import { getFeatures } from './runtime';
import { useSession } from './session';

/** Syncs and tops up the reminders. Each step runs even if the one before it failed. */
export async function runBackgroundWork(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  refreshClock();
  // The system can end the run at any time, so a long upload must not hold up the reminders.
  const flushed = session.sync.outbox.flush();
  await session.sync.pull().catch(reportError);
  await Promise.all(
    getFeatures().map((feature) => feature.onBackgroundRun?.(session).catch(reportError)),
  );
  await refreshReminders();
  await flushed;
}

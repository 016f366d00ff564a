import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { debounceTask } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { subscribeToResume, useClock } from '../clock';
import { reportError } from '../feedback';
import { useSyncStatus } from '../syncStatus';
import { loadStoredEstimates, refreshAllEstimates, refreshStaleEstimates } from './estimates';
import { refreshLocationPermission, useLocationPermission } from './locationPermission';

/** Lets a save be painted before the trips are listed. */
const REFRESH_DEBOUNCE_MS = 200;

function startFullRefresh(): void {
  refreshAllEstimates().catch(reportError);
}

/** While the app was closed, the device may have moved and the permission may have changed. */
function handleAppOpened(): void {
  refreshLocationPermission().catch(reportError);
  startFullRefresh();
}

/** Keeps the travel estimates current while the app is open. */
export function monitorTrips(session: Session): Unsubscribe {
  const refresh = debounceTask(
    () => refreshStaleEstimates().catch(reportError),
    REFRESH_DEBOUNCE_MS,
  );

  loadStoredEstimates(session).then(handleAppOpened, reportError);
  return combineUnsubscribes([
    session.sync.records.changed.subscribe(refresh.schedule),
    useClock.subscribe(refresh.schedule),
    subscribeToResume(handleAppOpened),
    useLocationPermission.subscribe((permission, previousPermission) => {
      if (permission.foreground && !previousPermission.foreground) startFullRefresh();
    }),
    useSyncStatus.subscribe((status, previousStatus) => {
      if (status.isOnline && !previousStatus.isOnline) startFullRefresh();
    }),
    refresh.cancel,
  ]);
}

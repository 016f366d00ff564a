import { busySharingKind, setBusySharing } from '@daycomb/core/day';
import { BusySharingRows } from '@/components/day/BusySharingRows';
import { CloseDownCard } from '@/components/day/CloseDownCard';
import { DayCheckCard } from '@/components/day/DayCheckCard';
import { loadDismissals } from '@/stores/day/dismissals';
import { monitorPackUp, planPackUpAlert, refreshPackUp } from '@/stores/day/packUp';
import type { AppFeature } from '@/stores/feature';
import { reportError } from '@/stores/feedback';

export const dayFeature: AppFeature = {
  kinds: [busySharingKind],
  commands: [setBusySharing],
  todayCards: [
    { order: 5, Component: DayCheckCard },
    { order: 20, Component: CloseDownCard },
  ],
  settingsRows: [{ order: 27, Component: BusySharingRows }],
  planReminders: planPackUpAlert,
  onSessionStart(session) {
    loadDismissals(session).catch(reportError);
    return monitorPackUp(session);
  },
  onBackgroundRun: refreshPackUp,
};

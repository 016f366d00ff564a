import { memoizePerServer } from '../context';
import type { ServerFeature } from '../feature';
import { LeasedJobWorker } from '../leasedJobs/worker';
import { addCallbackRoutes } from './callbackRoutes';
import { queueChanges } from './queueChanges';
import { pruneGrantsTask, releaseGrantTask } from './releaseGrants';
import { addAccountingRoutes } from './routes';
import { syncedConnections, syncedErrors } from './synced';
import { syncJob } from './syncJob';

const getWorker = memoizePerServer((context) => new LeasedJobWorker(context, syncJob));

export const accountingFeature: ServerFeature = {
  syncedTables: [syncedConnections, syncedErrors],
  tasks: [releaseGrantTask, pruneGrantsTask],
  addRoutes: addAccountingRoutes,
  addPublicRoutes: addCallbackRoutes,
  getCapabilities: ({ adapters }) => ({ accounting: adapters.accounting !== undefined }),
  onChanges: queueChanges,

  onStart(context) {
    if (context.adapters.accounting) getWorker(context).start();
  },

  onStop: (context) => getWorker(context).stop(),
};

import { memoizePerServer } from '../context';
import type { ServerFeature } from '../feature';
import { LeasedJobWorker } from '../leasedJobs/worker';
import { addCallbackRoutes } from './callbackRoutes';
import { disconnectTransferredBusinesses } from './connections';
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

  async onChanges(write, changes) {
    await queueChanges(write, changes);
    await disconnectTransferredBusinesses(write, changes);
  },

  onStart(context) {
    if (context.adapters.accounting) getWorker(context).start();
  },

  onStop: (context) => getWorker(context).stop(),
};

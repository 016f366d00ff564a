import { memoizePerServer } from '../context';
import type { ServerFeature } from '../feature';
import { LeasedJobWorker } from '../leasedJobs/worker';
import { deactivateTransferredAccounts } from './cardAccounts';
import { chargeJob } from './chargeJob';
import { addChargeRoutes } from './chargeRoutes';
import { addSetupRoutes } from './setupRoutes';
import { syncedCardAccounts, syncedCardTerminals } from './synced';

const getWorker = memoizePerServer((context) => new LeasedJobWorker(context, chargeJob));

export const terminalFeature: ServerFeature = {
  syncedTables: [syncedCardAccounts, syncedCardTerminals],
  getCapabilities: ({ adapters }) => ({ cardPayments: adapters.cardProcessor !== undefined }),

  addRoutes(router, context) {
    addSetupRoutes(router, context);
    addChargeRoutes(router, context);
  },

  onChanges: deactivateTransferredAccounts,

  onStart(context) {
    if (context.adapters.cardProcessor) getWorker(context).start();
  },

  onStop: (context) => getWorker(context).stop(),
};

import { createJob, deleteJob, updateJob } from '@daycomb/core/business';
import { eq } from 'drizzle-orm';
import { serveCommand } from '../../sync/commandRoute';
import { loadJob, loadMembership } from '../access';
import { syncedClients } from '../synced';
import { timeEntries } from '../tables';
import { loadRunningEntries } from '../time/commands';

export const jobCommands = [
  serveCommand(createJob, {
    async prepare(write, { businessId, clientId }) {
      await loadMembership(write, businessId, 'admin');
      await write.load(syncedClients, clientId, 'share');
    },
  }),
  serveCommand(updateJob, {
    async prepare(write, { id, clientId, status, assigneeIds }) {
      await loadJob(write, id);
      if (clientId) await write.find(syncedClients, clientId, 'share');
      if (status || assigneeIds) await loadRunningEntries(write, eq(timeEntries.jobId, id));
    },
  }),
  serveCommand(deleteJob, { prepare: (write, { id }) => loadJob(write, id) }),
];

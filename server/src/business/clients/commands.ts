import { createClient, updateClient } from '@daycomb/core/business';
import { serveCommand } from '../../sync/commandRoute';
import { loadMembership, readBusinessId } from '../access';
import { syncedClients } from '../synced';
import { clients } from '../tables';

export const clientCommands = [
  serveCommand(createClient, {
    prepare: (write, { businessId }) => loadMembership(write, businessId),
  }),
  serveCommand(updateClient, {
    async prepare(write, { id }) {
      await loadMembership(write, await readBusinessId(write, clients, id));
      await write.load(syncedClients, id);
    },
  }),
];

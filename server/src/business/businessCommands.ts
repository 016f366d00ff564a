import { createBusiness, deleteBusiness, updateBusiness } from '@daycomb/core/business';
import { eq } from 'drizzle-orm';
import { serveCommand } from '../sync/commandRoute';
import { loadMembership } from './access';
import { loadDocumentNumbers } from './documentNumbers';
import { syncedBusinesses } from './synced';
import { businesses } from './tables';

export const businessCommands = [
  serveCommand(createBusiness, {
    async prepare(write) {
      await write.loadWhere(syncedBusinesses, eq(businesses.ownerId, write.userId));
    },
  }),
  serveCommand(updateBusiness, {
    async prepare(write, { id }) {
      await loadMembership(write, id, 'owner', 'no key update');
      await loadDocumentNumbers(write, id);
    },
  }),
  serveCommand(deleteBusiness, {
    prepare: (write, { id }) => loadMembership(write, id, 'owner', 'no key update'),
  }),
];

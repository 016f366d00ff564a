import { createBusiness, deleteBusiness, updateBusiness } from '@daycomb/core/business';
import { eq } from 'drizzle-orm';
import { requireMedia } from '../media/access';
import { serveCommand } from '../sync/commandRoute';
import { assertNoOpenCharge } from '../terminal/cardAccounts';
import { loadMembership } from './access';
import { loadDocumentNumbers } from './documentNumbers';
import { syncedBusinesses } from './synced';
import { businesses } from './tables';

export const businessCommands = [
  serveCommand(createBusiness, {
    async prepare(write, { logoKey }) {
      await write.loadWhere(syncedBusinesses, eq(businesses.ownerId, write.userId));
      if (logoKey) await requireMedia(write, logoKey, 'image');
    },
  }),
  serveCommand(updateBusiness, {
    async prepare(write, { id, logoKey }) {
      await loadMembership(write, id, 'owner', 'no key update');
      await loadDocumentNumbers(write, id);
      if (logoKey) await requireMedia(write, logoKey, 'image');
    },
  }),
  serveCommand(deleteBusiness, {
    async prepare(write, { id }) {
      await loadMembership(write, id, 'owner', 'no key update');
      await assertNoOpenCharge(write, id);
    },
  }),
];

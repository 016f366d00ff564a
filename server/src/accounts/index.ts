import { updateAccount, updateAvatar, type AccountFields } from '@daycomb/core/accounts';
import { Refusal } from '@daycomb/core/errors';
import { and, eq, ne } from 'drizzle-orm';
import type { ServerFeature } from '../feature';
import { requireMedia } from '../media/access';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { deleteAccount } from './accounts';
import { endSessions } from './sessions';
import { addSignInRoutes } from './signInRoutes';
import { syncedUsers } from './synced';
import { sessions, users } from './tables';

async function assertHandleAvailable({ db, userId }: UserWrite, handle: string): Promise<void> {
  const ownerCount = await db.$count(users, and(eq(users.handle, handle), ne(users.id, userId)));
  if (ownerCount === 0) return;
  const message = 'Someone already has this handle. Try another.';
  throw new Refusal(409, 'handle_taken', message, { handle: message });
}

async function prepareAccountUpdate(write: UserWrite, { handle, avatarKey }: AccountFields) {
  if (handle) await assertHandleAvailable(write, handle);
  if (avatarKey) await requireMedia(write, avatarKey, 'image');
}

export const accountsFeature: ServerFeature = {
  syncedTables: [syncedUsers],
  commands: [
    serveCommand(updateAccount, { prepare: prepareAccountUpdate }),
    serveCommand(updateAvatar, { prepare: prepareAccountUpdate }),
  ],
  addPublicRoutes: addSignInRoutes,

  addRoutes(router, context) {
    router.get('/me', async (_request, response) => {
      const [user] = await context.db
        .select()
        .from(users)
        .where(eq(users.id, response.locals.userId));
      response.json(user);
    });

    router.delete('/auth/session', async (_request, response) => {
      await endSessions(context.db, eq(sessions.id, response.locals.sessionId));
      response.json({});
    });

    router.delete('/account', async (_request, response) => {
      await deleteAccount(context, response.locals.userId);
      response.json({});
    });
  },
};

import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import { deleteAccount } from '../accounts/accounts';
import { users } from '../accounts/tables';
import { createVerificationRouter } from '../accounts/verificationPages';
import type { ServerContext } from '../context';
import { sendMessagePage } from '../http/pages';

export function createDeletionRouter(context: ServerContext): Router {
  return createVerificationRouter(context, {
    purpose: 'delete your account',
    title: 'Delete your account',
    introduction:
      'This removes your calendar, lists, messages and files for good. Hours worked for ' +
      "someone else's business stay with it, without your name. Cancel any subscription in your " +
      'app store, or it will keep billing.',
    confirmLabel: 'Delete my account for good',
    readQuery: () => undefined,
    async onVerified(email, _query, response) {
      const [user] = await context.db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.email, email));
      if (user) await deleteAccount(context, user.id);
      sendMessagePage(
        response,
        'Account deleted',
        `Daycomb no longer has an account for ${email}.`,
      );
    },
  });
}

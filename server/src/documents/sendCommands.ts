import { businessKind } from '@daycomb/core/business';
import {
  carryPayments,
  copyParties,
  documentKind,
  sendDocument,
  sendReminder,
  type BusinessDocument,
  type SendInput,
} from '@daycomb/core/documents';
import { requireRecord, type Command } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import { syncedClients } from '../business/synced';
import type { RateLimit } from '../ports';
import { readInput, respondWithWrite, type CommandRoute } from '../sync/commandRoute';
import type { UserWrite } from '../sync/write';
import { loadDocument, loadWithReplacedInvoices } from './loadDocument';
import { enqueueMail } from './mail';
import { documents } from './tables';

const MAIL_LIMIT: RateLimit = { name: 'document-mail', maxCount: 200, windowSeconds: 3600 };

async function freezeParties(write: UserWrite, { id, businessId, clientId }: BusinessDocument) {
  const business = requireRecord(write.records, businessKind, businessId);
  const client = await write.load(syncedClients, clientId, 'share');
  await write.db
    .update(documents)
    .set({ frozenParties: copyParties(business, client), frozenLogoKey: business.logoKey })
    .where(eq(documents.id, id));
}

async function enqueueRequestedMail(write: UserWrite, documentId: string, message: string | null) {
  const { businessId, mail } = requireRecord(write.records, documentKind, documentId);
  const replyTo = requireRecord(write.records, businessKind, businessId).email ?? write.user.email;
  if (mail) await enqueueMail(write, { documentId, mail, message, replyTo });
}

/** Unlike `serveCommand`, this counts the rate limit before the transaction takes a connection. */
function serveMailCommand<Input extends SendInput>(command: Command<Input>): CommandRoute {
  return (router, context) => {
    router.post(command.path, async (request, response) => {
      const input = readInput(request, command.schema);
      if (input.to) await context.adapters.rateLimiter.consume(MAIL_LIMIT, response.locals.userId);
      await respondWithWrite(context, response, async (write) => {
        const document = await loadDocument(write, input.id);
        await write.applyCommand(command, input);
        if (document.status === 'draft') await freezeParties(write, document);
        if (input.carryPayments && document.kind === 'invoice' && document.replacedId) {
          await loadWithReplacedInvoices(write, input.id);
          await write.applyCommand(carryPayments, input);
        }
        if (input.to) await enqueueRequestedMail(write, input.id, input.message ?? null);
        return write.records.get(documentKind, input.id);
      });
    });
  };
}

export const sendCommands = [serveMailCommand(sendDocument), serveMailCommand(sendReminder)];

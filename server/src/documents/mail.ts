import {
  documentKind,
  getBalance,
  type BusinessDocument,
  type DocumentMail,
} from '@daycomb/core/documents';
import { updateRecord } from '@daycomb/core/records';
import type { ServerContext } from '../context';
import { runSystemWrite } from '../sync/runWrite';
import type { Write } from '../sync/write';
import { enqueueTask, type Task } from '../tasks/task';
import { createClientLink } from './clientLink';
import { createDocumentView, type DocumentView } from './documentView';
import { lockDocument } from './loadDocument';
import { renderPdf } from './pdf/renderPdf';
import { findDocumentDetails, type DocumentDetails } from './readDocument';

/** With the worker's exponential backoff, the last attempt is about 80 minutes after the first. */
const MAX_ATTEMPT_COUNT = 9;

interface MailPayload {
  documentId: string;
  mail: DocumentMail;
  message: string | null;
  replyTo: string;
}

function composeIntroduction({ kind, number }: BusinessDocument, isReminder: boolean): string {
  return isReminder
    ? `This is a reminder that invoice ${number} has not been paid in full. If you have just paid, thank you, and please ignore this message.`
    : `Your ${kind} ${number} is attached.`;
}

function composeText(
  document: BusinessDocument,
  view: DocumentView,
  opening: string,
  link: string,
) {
  const { buyer, seller, headline, facts } = view;
  const canAnswer = document.kind === 'quote' && document.status === 'sent';
  return [
    `Hello ${buyer.name},`,
    opening,
    [headline, ...facts].map(({ label, value }) => `${label}: ${value}`).join('\n'),
    `${canAnswer ? 'Read it online, and accept or decline it:' : 'Read it online:'}\n${link}`,
    seller.name,
  ].join('\n\n');
}

async function deliverMail(context: ServerContext, details: DocumentDetails, payload: MailPayload) {
  const { document } = details;
  const { to, isReminder } = payload.mail;
  const view = createDocumentView(details);
  const opening = payload.message ?? composeIntroduction(document, isReminder);
  await context.adapters.mailer.send({
    to,
    senderName: view.seller.name,
    replyTo: payload.replyTo,
    subject: `${isReminder ? 'Reminder: ' : ''}${view.title} ${view.number} from ${view.seller.name}`,
    text: composeText(document, view, opening, createClientLink(context.settings, document.id)),
    attachments: [await renderPdf(context, details)],
  });
}

/** An SMTP reply code of 5xx means that sending the same mail again cannot succeed. */
function isPermanentFailure(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}

/** A null `status` forgets a mail that was not sent. A newer mail's state is left as it is. */
function storeMailStatus(
  context: ServerContext,
  { documentId, mail }: MailPayload,
  status: DocumentMail['status'] | null,
): Promise<void> {
  return runSystemWrite(context, async (write) => {
    const { document } = await lockDocument(write, documentId);
    if (document.mail?.requestedAt !== mail.requestedAt) return;
    await write.apply([
      updateRecord(documentKind, documentId, { mail: status && { ...mail, status } }),
    ]);
  });
}

export const mailDocumentTask: Task<MailPayload> = {
  name: 'mail_document',
  async run(context, payload, { job }) {
    const details = await findDocumentDetails(context, payload.documentId);
    if (!details) return;
    const { document } = details;
    const isObsolete =
      document.status === 'void' || (payload.mail.isReminder && getBalance(document) === 0);
    if (isObsolete) return storeMailStatus(context, payload, null);

    try {
      await deliverMail(context, details, payload);
    } catch (error) {
      if (job.attempts < job.max_attempts && !isPermanentFailure(error)) throw error;
      context.logger.warn({ err: error, documentId: document.id }, 'document mail was not sent');
      return storeMailStatus(context, payload, 'failed');
    }
    await storeMailStatus(context, payload, 'sent');
  },
};

export function enqueueMail(write: Write, payload: MailPayload): Promise<void> {
  return enqueueTask(write.db, mailDocumentTask, payload, { maxAttempts: MAX_ATTEMPT_COUNT });
}

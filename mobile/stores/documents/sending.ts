import { businessKind, clientKind, updateClient } from '@daycomb/core/business';
import {
  assertSendable,
  documentKind,
  getDatesOnSending,
  sendDocument,
  sendReminder,
  type BusinessDocument,
  type MailInput,
} from '@daycomb/core/documents';
import { requireRecord } from '@daycomb/core/records';
import { toLocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { ConnectionError } from '@/services/api/http';
import type { LocalFile } from '@/services/interfaces/device';
import { DEFAULT_COMMAND_LANE } from '@/services/sync/commands';
import { askChoice, type DialogOption } from '../dialog';
import { copyText, waitForUndo } from '../feedback';
import { getFormatter, joinDetails } from '../format';
import { getMoneyFormatter } from '../money/format';
import { openScreen } from '../navigation';
import { getRecords, runCommand, runCommandOnline } from '../records';
import { getNow, getServices } from '../runtime';
import { getSession } from '../session';
import { getClientName, getDocumentTitle } from './selectors';

export async function downloadPdf(id: string): Promise<LocalFile> {
  const { api, sync } = getSession();
  // The server renders the PDF, so it needs the queued edits, and the file name needs its number.
  if (!(await sync.outbox.flushLane(DEFAULT_COMMAND_LANE))) {
    throw new ConnectionError(`Queued edits of document ${id} could not be sent`);
  }
  if (!getRecords().get(documentKind, id)?.number) await sync.pull();
  const title = getDocumentTitle(requireRecord(getRecords(), documentKind, id));
  return api.download(`/documents/${id}/pdf`, `${title}.pdf`);
}

export function shareFile(file: LocalFile): Promise<void> {
  return getServices().files.share(file);
}

function markAsSent(id: string): Promise<void> {
  return runCommandOnline(sendDocument, { id, carryPayments: true });
}

async function sendBySharing({ id, status }: BusinessDocument): Promise<void> {
  if (status === 'draft') await markAsSent(id);
  await shareFile(await downloadPdf(id));
}

function describeSending(document: BusinessDocument): string {
  const business = requireRecord(getRecords(), businessKind, document.businessId);
  const today = toLocalDate(getNow(), business.timeZone);
  const field = document.kind === 'quote' ? 'validUntil' : 'dueDate';
  const deadline = getDatesOnSending(document, business, today)[field] ?? today;
  const summary = joinDetails(
    getClientName(getRecords(), document),
    getMoneyFormatter().formatMoney(document.total, document.currency),
    t(`documents.dates.${field}`, { date: getFormatter().formatDate(deadline, 'short') }),
  );
  if (document.status !== 'draft') return summary;
  const dateWarnings = deadline < today ? [t('documents.send.pastDateWarning')] : [];
  return [summary, ...dateWarnings, t('documents.send.lockWarning')].join('\n');
}

export async function confirmSending(document: BusinessDocument): Promise<void> {
  assertSendable(document);
  const { id, status } = document;
  const options: DialogOption<() => unknown>[] = [
    {
      icon: 'mail',
      label: t('documents.send.mail'),
      value: () => openScreen('MailDocument', { id }),
    },
    { icon: 'share', label: t('documents.actions.share'), value: () => sendBySharing(document) },
  ];
  if (status === 'draft') {
    options.push({
      icon: 'lock',
      label: t('documents.send.markSent'),
      value: () => markAsSent(id),
    });
  }
  const title = t('documents.send.title', { title: getDocumentTitle(document) });
  const send = await askChoice({ title, message: describeSending(document), options });
  await send?.();
}

/** A client who had no address keeps `input.to`, so that it is typed only once. */
export async function mailDocument(
  { id, clientId, status }: BusinessDocument,
  input: MailInput,
  isReminder: boolean,
): Promise<void> {
  if (isReminder) await runCommandOnline(sendReminder, { id, ...input });
  else await runCommandOnline(sendDocument, { id, ...input, carryPayments: status === 'draft' });
  if (!getRecords().get(clientKind, clientId)?.email) {
    runCommand(updateClient, { id: clientId, email: input.to });
  }
}

/** Mails a reminder unless it is undone, or opens the mail form if no working address is known. */
export async function remindClient(invoice: BusinessDocument): Promise<void> {
  const to = getRecords().get(clientKind, invoice.clientId)?.email;
  if (!to || invoice.mail?.status === 'failed') {
    openScreen('MailDocument', { id: invoice.id, isReminder: true });
    return;
  }
  const isUndone = await waitForUndo(t('documents.mail.reminder.queued', { to }));
  if (!isUndone) await mailDocument(invoice, { to }, true);
}

export async function copyClientLink(id: string): Promise<void> {
  const { url } = await getSession().api.get<{ url: string }>(`/documents/${id}/link`);
  await copyText(url);
}

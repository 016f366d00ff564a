import { jobKind } from '@daycomb/core/business';
import {
  answerQuote,
  convertQuoteToInvoice,
  convertQuoteToJob,
  findUninvoicedQuote,
  getQuoteInvoiceId,
  getQuoteJobId,
  getReissueId,
  getUnbilledTime,
  invoiceJob,
  reissueDocument,
  reversePayment,
  REVERSAL_REASONS,
  voidDocument,
  type BusinessDocument,
  type DocumentKind,
  type Payment,
  type QuoteAnswer,
  getCreditedAmount,
} from '@daycomb/core/documents';
import { requireRecord } from '@daycomb/core/records';
import { t } from 'i18next';
import { assertWriteAccess } from '../business/membership';
import { askChoice, askConfirmation } from '../dialog';
import { getMoneyFormatter } from '../money/format';
import { openLink, openScreen } from '../navigation';
import { getRecords, runCommand, runCommandOnline } from '../records';
import { createId } from '../runtime';
import { getDocumentTitle } from './selectors';

export interface NewDocumentParams {
  businessId: string;
  kind: DocumentKind;
  clientId?: string;
  jobId?: string;
  /** A document whose lines and notes are copied. */
  templateId?: string;
}

declare module '../navigation' {
  interface ScreenParams {
    Document: { id: string };
    NewDocument: NewDocumentParams;
    EditDocument: { id: string };
    DocumentPdf: { id: string };
    MailDocument: { id: string; isReminder?: boolean };
    RecordPayment: { id: string };
    Owed: { businessId: string };
  }
}

/** A link always pushes a screen, so that Back from one document returns to the previous one. */
export function openDocument(id: string): void {
  openLink(`/documents/${id}`);
}

export function openNewDocument(params: NewDocumentParams): void {
  assertWriteAccess(params.businessId);
  openScreen('NewDocument', params);
}

export async function confirmAnswer(quote: BusinessDocument, status: QuoteAnswer): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t(`documents.answer.${status}`, { title: getDocumentTitle(quote) }),
    message: t('documents.answer.message'),
    confirmLabel: t(
      status === 'accepted' ? 'documents.actions.markAccepted' : 'documents.actions.markDeclined',
    ),
  });
  if (isConfirmed) runCommand(answerQuote, { id: quote.id, status });
}

export function createJobFromQuote(quote: BusinessDocument): void {
  runCommand(convertQuoteToJob, { id: quote.id });
  openScreen('Job', { id: getQuoteJobId(quote) });
}

export function createInvoiceFromQuote(quote: BusinessDocument): void {
  runCommand(convertQuoteToInvoice, { id: quote.id });
  openDocument(getQuoteInvoiceId(getRecords(), quote));
}

/** Opens a draft of the job's quote and unbilled hours, or an empty editor if it has neither. */
export function createInvoiceFromJob(jobId: string): void {
  const records = getRecords();
  const quote = findUninvoicedQuote(records, jobId);
  if (!quote && getUnbilledTime(records, jobId).minuteCount === 0) {
    const { businessId, clientId } = requireRecord(records, jobKind, jobId);
    openNewDocument({ businessId, clientId, jobId, kind: 'invoice' });
    return;
  }
  const id = quote ? getQuoteInvoiceId(records, quote) : createId();
  runCommand(invoiceJob, { id, jobId });
  openDocument(id);
}

function askToVoid(document: BusinessDocument, isReissue: boolean): Promise<boolean> {
  const amount = getMoneyFormatter().formatMoney(document.amountPaid, document.currency);
  const sentences = [
    t('documents.void.message'),
    isReissue && t('documents.void.reissueMessage'),
    document.amountPaid > 0 && t('documents.void.paymentsMessage', { amount }),
  ];
  return askConfirmation({
    title: t('documents.void.title', { title: getDocumentTitle(document) }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t(isReissue ? 'documents.actions.voidAndReissue' : 'documents.actions.void'),
    isDestructive: true,
  });
}

export async function confirmVoid(document: BusinessDocument): Promise<void> {
  if (await askToVoid(document, false)) await runCommandOnline(voidDocument, { id: document.id });
}

export async function confirmReissue(document: BusinessDocument): Promise<void> {
  if (document.status !== 'void' && !(await askToVoid(document, true))) return;
  await runCommandOnline(reissueDocument, { id: document.id });
  openDocument(getReissueId(document));
}

export async function confirmReversal(payment: Payment, currency: string): Promise<void> {
  const reasons = payment.method === 'card_tap' ? (['refund'] as const) : REVERSAL_REASONS;
  const reason = await askChoice({
    title: t('documents.payments.reverseTitle', {
      amount: getMoneyFormatter().formatMoney(getCreditedAmount(payment), currency),
      method: t(`documents.payments.methods.${payment.method}`),
    }),
    message: t('documents.payments.reverseMessage'),
    options: reasons.map((value) => ({
      value,
      label: t(`documents.payments.reverse.${value}`),
      isDestructive: true,
    })),
  });
  if (reason) await runCommandOnline(reversePayment, { id: payment.id, reason });
}

import { countDaysBetween, type LocalDate } from '../time';
import type { BusinessDocument, DocumentStatus } from './document';

/** Statuses that only an action changes, never a payment or a date. */
const EXPLICIT_STATUSES: DocumentStatus[] = ['draft', 'accepted', 'declined', 'void'];

export const AGE_RANGES = ['notDue', 'upTo30', 'upTo60', 'over60'] as const;
export type AgeRange = (typeof AGE_RANGES)[number];

/** `today` is the date in the business's zone, here and in the functions below. */
export function getDocumentStatus(document: BusinessDocument, today: LocalDate): DocumentStatus {
  const { kind, status, total, amountPaid, dueDate, validUntil } = document;
  if (EXPLICIT_STATUSES.includes(status)) return status;
  if (kind === 'quote') return validUntil !== null && validUntil < today ? 'expired' : 'sent';
  if (amountPaid >= total) return 'paid';
  if (amountPaid > 0) return 'partially_paid';
  return dueDate !== null && dueDate < today ? 'overdue' : 'sent';
}

/** What the client still owes: 0 for a quote, a draft or a void invoice. */
export function getBalance({ kind, status, total, amountPaid }: BusinessDocument): number {
  return kind === 'quote' || status === 'draft' || status === 'void' ? 0 : total - amountPaid;
}

/** Also true of a `partially_paid` invoice, which keeps that status past its due date. */
export function isOverdue(document: BusinessDocument, today: LocalDate): boolean {
  return getBalance(document) > 0 && document.dueDate !== null && document.dueDate < today;
}

export function countDaysOverdue(document: BusinessDocument, today: LocalDate): number {
  return isOverdue(document, today) ? countDaysBetween(document.dueDate ?? today, today) : 0;
}

function getAgeRange(document: BusinessDocument, today: LocalDate): AgeRange {
  const dayCount = countDaysOverdue(document, today);
  if (dayCount === 0) return 'notDue';
  if (dayCount <= 30) return 'upTo30';
  return dayCount <= 60 ? 'upTo60' : 'over60';
}

export function sumBalancesByAge(
  documents: readonly BusinessDocument[],
  today: LocalDate,
): Record<AgeRange, number> {
  const balances = { notDue: 0, upTo30: 0, upTo60: 0, over60: 0 };
  for (const document of documents) balances[getAgeRange(document, today)] += getBalance(document);
  return balances;
}

/** Whether a list filtered by `status` shows `document`. */
export function matchesStatus(
  document: BusinessDocument,
  status: DocumentStatus,
  today: LocalDate,
): boolean {
  return status === 'overdue'
    ? isOverdue(document, today)
    : getDocumentStatus(document, today) === status;
}

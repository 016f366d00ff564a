import { defineKind } from '../records';
import type { Instant, LocalDate } from '../time';

export const DOCUMENT_KINDS = ['quote', 'invoice'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'declined',
  'expired',
  'partially_paid',
  'paid',
  'overdue',
  'void',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export interface DocumentLine {
  description: string;
  qty: number;
  /** Minor units. Negative for a discount. */
  unitPrice: number;
  taxRatePct: number;
  /** The time entries that this line bills. Removing the line makes them unbilled again. */
  timeEntryIds?: string[];
}

/** The latest mail that was requested for a document. */
export interface DocumentMail {
  to: string;
  isReminder: boolean;
  status: 'queued' | 'sent' | 'failed';
  requestedAt: Instant;
}

/** Sending fills in the dates that are still null. */
export interface DocumentDates {
  issueDate: LocalDate | null;
  /** Invoices only. */
  dueDate: LocalDate | null;
  /** Quotes only. */
  validUntil: LocalDate | null;
}

/** What can be edited while a document is a draft. */
export interface DocumentFields extends DocumentDates {
  clientId: string;
  lines: DocumentLine[];
  pricesIncludeTax: boolean;
  notes: string | null;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

/** A quote or an invoice. Amounts are minor units of `currency`. */
export interface BusinessDocument extends DocumentFields, Totals {
  id: string;
  businessId: string;
  jobId: string | null;
  kind: DocumentKind;
  /** Issued by the server, so null on a draft that has not reached it yet. */
  number: string | null;
  /** As last stored. `getDocumentStatus` also accounts for a date that has passed since. */
  status: DocumentStatus;
  currency: string;
  amountPaid: number;
  /** The quote that this invoice bills. */
  quoteId: string | null;
  /** The void document that this one re-issues. */
  replacedId: string | null;
  mail: DocumentMail | null;
  /** When the client accepted or declined through their link. */
  clientAnsweredAt: Instant | null;
  externalId: string | null;
  syncedAt: Instant | null;
  createdAt: Instant;
}

const OPEN_STATUSES: DocumentStatus[] = ['draft', 'sent', 'partially_paid', 'overdue'];
const NUMBER_PREFIXES: Record<DocumentKind, string> = { quote: 'QUO', invoice: 'INV' };

export const documentKind = defineKind<BusinessDocument>('document', ({ status, createdAt }) =>
  OPEN_STATUSES.includes(status) ? null : createdAt.slice(0, 7),
);

export function formatDocumentNumber(kind: DocumentKind, sequenceNumber: number): string {
  return `${NUMBER_PREFIXES[kind]}-${String(sequenceNumber).padStart(4, '0')}`;
}

import type { User } from '../accounts';
import { defineKind, type Change } from '../records';
import type { Instant } from '../time';

export interface BusinessFields {
  name: string;
  /** ISO 4217. */
  currency: string;
  taxRatePct: number;
  timeZone: string;
  address: string | null;
  email: string | null;
  phone: string | null;
  taxNumber: string | null;
  bankDetails: string | null;
  logoKey: string | null;
  /** Days from an invoice's issue date to its due date. */
  paymentTermsDays: number;
  /** Minor units of `currency`. */
  hourlyRate: number;
}

/** `plan` and `planExpiresAt` are the owner's, whose plan covers the whole team. */
export interface Business extends BusinessFields, Pick<User, 'plan' | 'planExpiresAt'> {
  id: string;
  ownerId: string;
  createdAt: Instant;
}

/** What a worker's device receives in place of the financial fields. */
export const REDACTED_BUSINESS_FIELDS = {
  taxRatePct: 0,
  taxNumber: null,
  bankDetails: null,
  paymentTermsDays: 0,
  hourlyRate: 0,
} satisfies Partial<Business>;

export interface NextDocumentNumbers {
  nextQuoteNo: number;
  nextInvoiceNo: number;
}

/** A record of its own, so that issuing a number neither locks nor changes the business. */
export interface DocumentNumbers extends NextDocumentNumbers {
  /** The id of the business. */
  id: string;
  /** The highest number issued so far, or 0. */
  lastQuoteNo: number;
  lastInvoiceNo: number;
}

export const businessKind = defineKind<Business>('business');
export const documentNumbersKind = defineKind<DocumentNumbers>('documentNumbers');

/** The businesses to which `changes` give a new owner. */
export function listTransferredBusinessIds(changes: Change[]): string[] {
  return changes
    .filter(
      (change) =>
        change.kind === businessKind.name && change.type === 'update' && 'ownerId' in change.fields,
    )
    .map(({ id }) => id);
}

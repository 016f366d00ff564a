import type { LedgerOptions } from '@daycomb/core/accounting';
import type { Client } from '@daycomb/core/business';
import type { LocalDate } from '@daycomb/core/time';

/**
 * A failure of a whole request, rather than of one record in it. `unauthorized` calls for a token
 * refresh, and `revoked` for new consent.
 */
export class AccountingServiceError extends Error {
  constructor(
    readonly reason: 'unauthorized' | 'revoked' | 'rate_limited' | 'unavailable',
    readonly retryAfterMs = 0,
  ) {
    super(`Accounting request failed: ${reason}`);
    this.name = 'AccountingServiceError';
  }
}

export interface AccountingTokens {
  accessToken: string;
  refreshToken: string;
}

export interface Organisation {
  connectionId: string;
  tenantId: string;
  name: string;
}

// Amounts are minor units of `currency`.

export interface InvoiceLineExport {
  description: string;
  qty: number;
  unitPrice: number;
  amount: number;
  tax: number;
  taxType: string;
}

export interface InvoiceExport {
  id: string;
  /** Null creates the invoice. */
  externalId: string | null;
  contactId: string;
  number: string | null;
  isDraft: boolean;
  currency: string;
  issueDate: LocalDate | null;
  dueDate: LocalDate | null;
  pricesIncludeTax: boolean;
  accountCode: string;
  lines: InvoiceLineExport[];
}

export interface PaymentExport {
  id: string;
  externalInvoiceId: string;
  accountId: string;
  date: LocalDate;
  currency: string;
  amount: number;
}

interface RemoteRecord {
  externalId: string;
  /** The id of the local record, if Daycomb created this one. */
  localId: string | null;
}

export interface RemoteContact extends RemoteRecord {
  name: string;
}

export interface RemotePayment extends RemoteRecord {
  date: LocalDate;
  amount: number;
}

export interface RemoteInvoice extends RemoteRecord {
  number: string;
  status: 'draft' | 'issued' | 'void' | 'deleted';
  total: number;
  payments: RemotePayment[];
}

/** Why the service refused one record, in words for the user. */
export interface Rejection {
  error: string;
}

/** The result for each record of a batch, keyed by the record's `id`. */
export type BatchResults<Saved = object> = Map<string, Saved | Rejection>;

/** One organisation's books. */
export interface Ledger {
  readOptions(currency: string): Promise<LedgerOptions>;
  listContacts(): Promise<RemoteContact[]>;
  /** Creates a contact for each client whose `externalAccountingId` is null, and updates the rest. */
  saveContacts(clients: Client[]): Promise<BatchResults<RemoteContact>>;
  findInvoices(externalIds: string[], numbers: string[]): Promise<RemoteInvoice[]>;
  saveInvoices(invoices: InvoiceExport[]): Promise<BatchResults<RemoteInvoice>>;
  /** Deletes drafts and voids issued invoices, which must have no payments. */
  cancelInvoices(invoices: { id: string; remote: RemoteInvoice }[]): Promise<BatchResults>;
  createPayments(payments: PaymentExport[]): Promise<BatchResults>;
  deletePayment(externalId: string): Promise<Rejection | undefined>;
}

export interface LedgerAccess {
  tenantId: string;
  accessToken: string;
  /** Identical writes within one scope share an idempotency key. */
  idempotencyScope: string;
  signal: AbortSignal;
}

/** Every request, here and in `Ledger`, may throw an `AccountingServiceError`. */
export interface AccountingProvider {
  createAuthorizationUrl(state: string, redirectUri: string): string;
  /** Tokens belong to a user of the service, and cover every organisation that they connected. */
  exchangeCode(
    code: string,
    redirectUri: string,
  ): Promise<{ externalUserId: string; tokens: AccountingTokens }>;
  refreshTokens(refreshToken: string): Promise<AccountingTokens>;
  listOrganisations(accessToken: string): Promise<Organisation[]>;
  disconnectOrganisation(accessToken: string, organisation: Organisation): Promise<void>;
  openLedger(access: LedgerAccess): Ledger;
}

export interface AccountingAdapters {
  accounting?: AccountingProvider;
}

import Joi from 'joi';
import { defineKind } from '../records';
import type { Instant } from '../time';
import { idSchema } from '../validation';

export interface LedgerAccount {
  id: string;
  code: string | null;
  name: string;
  /** The account's default tax rate. */
  taxType: string | null;
}

export interface LedgerTaxRate {
  taxType: string;
  name: string;
  ratePct: number;
}

/** What the connected organisation offers. The first account of each list is its default. */
export interface LedgerOptions {
  salesAccounts: LedgerAccount[];
  paymentAccounts: LedgerAccount[];
  taxRates: LedgerTaxRate[];
}

export interface LedgerMapping {
  salesAccountId: string | null;
  paymentAccountId: string | null;
  /** The chosen `taxType` by tax percentage. */
  taxTypes: Record<string, string>;
}

/** `expired` means that the service no longer accepts the stored tokens. */
export const CONNECTION_STATUSES = ['connected', 'expired', 'disconnected'] as const;

export interface AccountingConnection extends LedgerMapping {
  /** The id of the business. */
  id: string;
  status: (typeof CONNECTION_STATUSES)[number];
  tenantId: string;
  tenantName: string;
  options: LedgerOptions | null;
  /** Records waiting to be pushed, as of the last sync step. */
  pendingCount: number;
  lastSyncAt: Instant | null;
  lastError: string | null;
  retryAt: Instant | null;
}

export const SYNCED_RECORD_TYPES = ['client', 'invoice'] as const;

/** Why a client or an invoice was not pushed. A payment's error is reported on its invoice. */
export interface AccountingError {
  /** The id of the client or invoice. */
  id: string;
  businessId: string;
  recordType: (typeof SYNCED_RECORD_TYPES)[number];
  message: string;
}

export const accountingConnectionKind = defineKind<AccountingConnection>('accountingConnection');
export const accountingErrorKind = defineKind<AccountingError>('accountingError');

export const AUTHORIZATION_STATUSES = ['pending', 'connected', 'failed'] as const;

/** The response of `POST /accounting/connect` and `GET /accounting/connect/:id`. */
export interface AccountingAuthorization {
  id: string;
  status: (typeof AUTHORIZATION_STATUSES)[number];
  /** The consent page, to open in the system browser. */
  url: string;
}

/** The chosen rate for `ratePct`; failing that an equal one, preferably the sales account's own. */
export function findTaxRate(
  {
    options,
    salesAccountId,
    taxTypes,
  }: Pick<AccountingConnection, 'options' | keyof LedgerMapping>,
  ratePct: number,
): LedgerTaxRate | undefined {
  if (!options) return undefined;
  const chosenTaxType = taxTypes[ratePct];
  if (chosenTaxType) return options.taxRates.find(({ taxType }) => taxType === chosenTaxType);

  const salesAccount = options.salesAccounts.find(({ id }) => id === salesAccountId);
  const equalRates = options.taxRates.filter((taxRate) => taxRate.ratePct === ratePct);
  return equalRates.find(({ taxType }) => taxType === salesAccount?.taxType) ?? equalRates[0];
}

const externalIdSchema = Joi.string().max(100);

export const ledgerMappingSchema = Joi.object<{ id: string } & Partial<LedgerMapping>>({
  id: idSchema.required(),
  salesAccountId: externalIdSchema,
  paymentAccountId: externalIdSchema,
  taxTypes: Joi.object()
    .pattern(/^\d{1,3}(\.\d{1,6})?$/, externalIdSchema)
    .max(50),
});

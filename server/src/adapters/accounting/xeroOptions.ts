import type { LedgerAccount, LedgerOptions } from '@daycomb/core/accounting';
import { sortBy } from '@daycomb/core/collections';

const REVENUE_ACCOUNT_TYPES = ['REVENUE', 'SALES', 'OTHERINCOME'];

export interface XeroAccount {
  AccountID: string;
  Code?: string;
  Name: string;
  Type: string;
  Status?: string;
  TaxType?: string;
  CurrencyCode?: string;
  BankAccountType?: string;
  EnablePaymentsToAccount?: boolean;
}

export interface XeroTaxRate {
  TaxType: string;
  Name: string;
  Status: string;
  EffectiveRate: number;
  CanApplyToRevenue: boolean;
}

function readAccount({ AccountID, Code, Name, TaxType }: XeroAccount): LedgerAccount {
  return { id: AccountID, code: Code ?? null, name: Name, taxType: TaxType ?? null };
}

/** Sorts each list so that the likeliest choice for a business that bills in `currency` is first. */
export function readOptions(
  accounts: XeroAccount[],
  taxRates: XeroTaxRate[],
  currency: string,
): LedgerOptions {
  const activeAccounts = accounts.filter(({ Status = 'ACTIVE' }) => Status === 'ACTIVE');
  return {
    salesAccounts: sortBy(
      activeAccounts.filter(({ Type, Code }) => REVENUE_ACCOUNT_TYPES.includes(Type) && Code),
      ({ Type }) => Number(Type === 'OTHERINCOME'),
      ({ Code = '' }) => Code,
    ).map(readAccount),
    paymentAccounts: sortBy(
      activeAccounts.filter(
        (account) => account.Type === 'BANK' || account.EnablePaymentsToAccount,
      ),
      ({ BankAccountType }) => Number(BankAccountType !== 'BANK'),
      ({ CurrencyCode }) => Number(CurrencyCode !== currency),
    ).map(readAccount),
    taxRates: sortBy(
      taxRates.filter((taxRate) => taxRate.Status === 'ACTIVE' && taxRate.CanApplyToRevenue),
      ({ TaxType }) => Number(TaxType !== 'NONE'),
    ).map((taxRate) => ({
      taxType: taxRate.TaxType,
      name: taxRate.Name,
      ratePct: taxRate.EffectiveRate,
    })),
  };
}

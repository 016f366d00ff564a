import { randomUUID } from 'node:crypto';
import type { XeroAccount, XeroTaxRate } from '@daycomb/server/adapters/accounting/xeroOptions';

const BANK_FIELDS = { Type: 'BANK', BankAccountType: 'BANK', CurrencyCode: 'GBP' };

export const CURRENCIES = ['GBP', 'EUR', 'USD', 'AUD', 'NZD', 'CAD', 'JPY', 'KWD'];

export const ACCOUNTS: XeroAccount[] = [
  { Code: '090', Name: 'Current account', ...BANK_FIELDS },
  { Code: '091', Name: 'Savings account', ...BANK_FIELDS },
  { Code: '200', Name: 'Sales', Type: 'REVENUE', TaxType: 'OUTPUT2' },
  { Code: '210', Name: 'Call-outs', Type: 'REVENUE', TaxType: 'OUTPUT2' },
  { Code: '310', Name: 'Materials', Type: 'DIRECTCOSTS', TaxType: 'INPUT2' },
].map((account) => ({ ...account, AccountID: randomUUID(), Status: 'ACTIVE' }));

export const TAX_RATES: XeroTaxRate[] = [
  { TaxType: 'INPUT2', Name: '20% (VAT on Expenses)', EffectiveRate: 20, CanApplyToRevenue: false },
  { TaxType: 'OUTPUT2', Name: '20% (VAT on Income)', EffectiveRate: 20 },
  { TaxType: 'RROUTPUT', Name: '5% (VAT on Income)', EffectiveRate: 5 },
  { TaxType: 'ZERORATEDOUTPUT', Name: 'Zero Rated Income', EffectiveRate: 0 },
  { TaxType: 'NONE', Name: 'No VAT', EffectiveRate: 0 },
].map((taxRate) => ({ CanApplyToRevenue: true, Status: 'ACTIVE', ...taxRate }));

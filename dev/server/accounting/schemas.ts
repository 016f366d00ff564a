import Joi from 'joi';
import { ACCOUNTS, CURRENCIES, TAX_RATES } from './chart';

export interface Contact {
  ContactID: string;
  ContactNumber?: string;
  Name: string;
  EmailAddress?: string;
}

export interface LineItem {
  Quantity: number;
  UnitAmount: number;
  TaxAmount: number;
}

export interface Invoice {
  InvoiceID: string;
  InvoiceNumber: string;
  Status: 'DRAFT' | 'AUTHORISED' | 'VOIDED' | 'DELETED';
  Contact?: { ContactID: string };
  DueDate?: string;
  LineAmountTypes?: string;
  LineItems: LineItem[];
}

export interface Payment {
  PaymentID: string;
  Status: 'AUTHORISED' | 'DELETED';
  Invoice: { InvoiceID: string };
  Date: string;
  Amount: number;
  Reference?: string;
}

const guidSchema = Joi.string().guid();
const dateSchema = Joi.string().pattern(/^\d{4}-\d{2}-\d{2}$/);
const bankAccounts = ACCOUNTS.filter(({ Type }) => Type === 'BANK');
const revenueTaxRates = TAX_RATES.filter(({ CanApplyToRevenue }) => CanApplyToRevenue);

export const contactSchema: Joi.Schema<Partial<Contact> & Pick<Contact, 'Name'>> = Joi.object({
  ContactID: guidSchema,
  ContactNumber: Joi.string().max(50),
  Name: Joi.string().max(255).required(),
  EmailAddress: Joi.string().max(255).email({ tlds: false, allowUnicode: false }),
  TaxNumber: Joi.string().max(50),
  Phones: Joi.array().items({ PhoneType: 'DEFAULT', PhoneNumber: Joi.string().max(50) }),
  Addresses: Joi.array().items({ AddressType: 'POBOX', AddressLine1: Joi.string().max(500) }),
});

export const invoiceSchema: Joi.Schema<Partial<Invoice>> = Joi.object({
  InvoiceID: guidSchema,
  InvoiceNumber: Joi.string().max(255),
  Reference: Joi.string().max(255),
  Type: 'ACCREC',
  Status: Joi.valid('DRAFT', 'AUTHORISED', 'VOIDED', 'DELETED'),
  Contact: { ContactID: guidSchema.required() },
  CurrencyCode: Joi.valid(...CURRENCIES).messages({
    'any.only': 'Organisation is not subscribed to currency {#value}',
  }),
  Date: dateSchema,
  DueDate: dateSchema,
  LineAmountTypes: Joi.valid('Exclusive', 'Inclusive'),
  LineItems: Joi.array().items({
    Description: Joi.string().max(4000).required(),
    Quantity: Joi.number().required(),
    UnitAmount: Joi.number().required(),
    AccountCode: Joi.valid(...ACCOUNTS.map(({ Code }) => Code)).required(),
    TaxType: Joi.valid(...revenueTaxRates.map(({ TaxType }) => TaxType)),
    TaxAmount: Joi.number().required(),
  }),
});

export const paymentSchema: Joi.Schema<Omit<Payment, 'PaymentID' | 'Status'>> = Joi.object({
  Invoice: Joi.object({ InvoiceID: guidSchema.required() }).required(),
  Account: Joi.object({
    AccountID: Joi.valid(...bankAccounts.map(({ AccountID }) => AccountID)).required(),
  }).required(),
  Date: dateSchema.required(),
  Amount: Joi.number().positive().precision(2).required(),
  Reference: Joi.string().max(255),
});

/** Refuses one element of a request. */
export class ElementError extends Error {}

export function validateElement<Value>(schema: Joi.Schema<Value>, element: unknown): Value {
  const result = schema.validate(element, { convert: false });
  if (result.error) throw new ElementError(result.error.message);
  return result.value;
}

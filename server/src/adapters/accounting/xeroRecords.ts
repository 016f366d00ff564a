import type { Client } from '@daycomb/core/business';
import { getCurrencyDigits, scaleAmount, toMajorUnits, toMinorUnits } from '@daycomb/core/money';
import type {
  InvoiceExport,
  InvoiceLineExport,
  PaymentExport,
  RemoteContact,
  RemoteInvoice,
} from '../../accounting/ports';

/** Marks a record as ours, so that it is recognised after the response to its creation was lost. */
const REFERENCE_PREFIX = 'Daycomb ';
const XERO_AMOUNT_DIGITS = 2;

const INVOICE_STATUSES = {
  DRAFT: 'draft',
  SUBMITTED: 'draft',
  AUTHORISED: 'issued',
  PAID: 'issued',
  VOIDED: 'void',
  DELETED: 'deleted',
} as const;

export interface XeroContact {
  ContactID: string;
  ContactNumber?: string;
  Name: string;
}

export interface XeroInvoice {
  InvoiceID: string;
  InvoiceNumber: string;
  Type: string;
  Reference?: string;
  Status: keyof typeof INVOICE_STATUSES;
  CurrencyCode: string;
  Total: number;
  Payments?: { PaymentID: string; Reference?: string; Date: string; Amount: number }[];
}

function readLocalId(reference: string | undefined): string | null {
  return reference?.startsWith(REFERENCE_PREFIX) ? reference.slice(REFERENCE_PREFIX.length) : null;
}

/** Xero writes a date as `/Date(1543449600000+0000)/`. */
function readDate(text: string): string {
  return new Date(parseInt(text.slice('/Date('.length))).toISOString().slice(0, 10);
}

export function readContact({ ContactID, ContactNumber, Name }: XeroContact): RemoteContact {
  return { externalId: ContactID, localId: readLocalId(ContactNumber), name: Name };
}

export function readInvoice(invoice: XeroInvoice): RemoteInvoice {
  return {
    externalId: invoice.InvoiceID,
    localId: readLocalId(invoice.Reference),
    number: invoice.InvoiceNumber,
    status: INVOICE_STATUSES[invoice.Status],
    total: toMinorUnits(invoice.Total, invoice.CurrencyCode),
    payments: (invoice.Payments ?? []).map((payment) => ({
      externalId: payment.PaymentID,
      localId: readLocalId(payment.Reference),
      date: readDate(payment.Date),
      amount: toMinorUnits(payment.Amount, invoice.CurrencyCode),
    })),
  };
}

/** Blank fields are left out, so that they do not erase what was entered in Xero. */
export function writeContact(client: Client): object {
  const { id, externalAccountingId, name, email, phone, address, taxNumber } = client;
  return {
    ...(externalAccountingId
      ? { ContactID: externalAccountingId }
      : { ContactNumber: REFERENCE_PREFIX + id }),
    Name: name,
    EmailAddress: email ?? undefined,
    TaxNumber: taxNumber ?? undefined,
    Phones: phone ? [{ PhoneType: 'DEFAULT', PhoneNumber: phone }] : undefined,
    // POBOX is the address that Xero prints on invoices.
    Addresses: address ? [{ AddressType: 'POBOX', AddressLine1: address }] : undefined,
  };
}

/** False if a line of a three-decimal currency uses its third decimal, which Xero would round. */
export function fitsXeroPrecision({ currency, lines }: InvoiceExport): boolean {
  const step = 10 ** Math.max(0, getCurrencyDigits(currency) - XERO_AMOUNT_DIGITS);
  return lines.every(({ amount, tax }) => amount % step === 0 && tax % step === 0);
}

function writeLinePrice(
  { description, qty, unitPrice, amount }: InvoiceLineExport,
  currency: string,
) {
  const unitAmount = toMajorUnits(unitPrice, currency);
  const lineAmount = toMajorUnits(amount, currency);
  // Xero rounds to hundredths in every currency: 1.5 × ¥101 would be 151.50 there and 152 here.
  const xeroHundredths = scaleAmount(unitPrice * 100, qty, 10 ** getCurrencyDigits(currency));
  return xeroHundredths === scaleAmount(lineAmount, 100)
    ? { Description: description, Quantity: qty, UnitAmount: unitAmount }
    : {
        Description: `${description} (${qty} × ${unitAmount})`,
        Quantity: 1,
        UnitAmount: lineAmount,
      };
}

export function writeInvoice(invoice: InvoiceExport): object {
  return {
    ...(invoice.externalId
      ? { InvoiceID: invoice.externalId }
      : { Reference: REFERENCE_PREFIX + invoice.id }),
    Type: 'ACCREC',
    Status: invoice.isDraft ? 'DRAFT' : 'AUTHORISED',
    InvoiceNumber: invoice.number,
    Contact: { ContactID: invoice.contactId },
    CurrencyCode: invoice.currency,
    Date: invoice.issueDate ?? undefined,
    DueDate: invoice.dueDate ?? undefined,
    LineAmountTypes: invoice.pricesIncludeTax ? 'Inclusive' : 'Exclusive',
    LineItems: invoice.lines.map((line) => ({
      ...writeLinePrice(line, invoice.currency),
      AccountCode: invoice.accountCode,
      TaxType: line.taxType,
      TaxAmount: toMajorUnits(line.tax, invoice.currency),
    })),
  };
}

export function writeCancellation({ externalId, status }: RemoteInvoice): object {
  return { InvoiceID: externalId, Status: status === 'draft' ? 'DELETED' : 'VOIDED' };
}

export function writePayment(payment: PaymentExport): object {
  return {
    Invoice: { InvoiceID: payment.externalInvoiceId },
    Account: { AccountID: payment.accountId },
    Date: payment.date,
    Amount: toMajorUnits(payment.amount, payment.currency),
    Reference: REFERENCE_PREFIX + payment.id,
  };
}

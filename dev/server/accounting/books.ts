import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import {
  contactSchema,
  ElementError,
  invoiceSchema,
  paymentSchema,
  validateElement,
  type Contact,
  type Invoice,
  type Payment,
} from './schemas';

const NEXT_STATUSES: Record<Invoice['Status'] | 'NEW', Invoice['Status'][]> = {
  NEW: ['DRAFT', 'AUTHORISED'],
  DRAFT: ['DRAFT', 'AUTHORISED', 'DELETED'],
  AUTHORISED: ['AUTHORISED', 'VOIDED'],
  VOIDED: [],
  DELETED: [],
};

/** Xero's arithmetic, deliberately independent of core's: two decimals a line in any currency. */
function calculateTotal({ LineItems, LineAmountTypes }: Invoice): Big {
  return LineItems.reduce((total, { Quantity, UnitAmount, TaxAmount }) => {
    const lineAmount = new Big(Quantity).round(4).times(UnitAmount).round(2);
    return total.plus(lineAmount).plus(LineAmountTypes === 'Inclusive' ? 0 : TaxAmount);
  }, new Big(0)).round(2);
}

/** One organisation's records, under Xero's rules. `canUpdate` is true for POST, false for PUT. */
export class Books {
  private readonly contacts = new Map<string, Contact>();
  private readonly invoices = new Map<string, Invoice>();
  readonly payments: Payment[] = [];

  listContacts(): Contact[] {
    return [...this.contacts.values()];
  }

  listInvoices(isIncluded: (invoice: Invoice) => boolean = () => true) {
    return [...this.invoices.values()].filter(isIncluded).map((invoice) => this.addTotals(invoice));
  }

  saveContact(element: unknown, canUpdate = false): Contact {
    const fields = validateElement(contactSchema, element);
    const name = fields.Name.toLowerCase();
    const sameNameId = this.listContacts().find(
      ({ Name }) => Name.toLowerCase() === name,
    )?.ContactID;
    const stored = canUpdate ? this.contacts.get(fields.ContactID ?? sameNameId ?? '') : undefined;
    if (fields.ContactID && !stored) throw new ElementError('The contact could not be found.');
    if (sameNameId && sameNameId !== stored?.ContactID) {
      throw new ElementError(
        `The contact name ${fields.Name} is already assigned to another contact.`,
      );
    }
    const contact = { ContactID: randomUUID(), ...stored, ...fields };
    this.contacts.set(contact.ContactID, contact);
    return contact;
  }

  saveInvoice(element: unknown, canUpdate = false) {
    const fields = validateElement(invoiceSchema, element);
    const sameNumberId = this.listInvoices(
      ({ InvoiceNumber, Status }) => InvoiceNumber === fields.InvoiceNumber && Status !== 'DELETED',
    )[0]?.InvoiceID;
    const stored = canUpdate
      ? this.invoices.get(fields.InvoiceID ?? sameNumberId ?? '')
      : undefined;
    if (fields.InvoiceID && !stored) throw new ElementError('The invoice could not be found.');
    if (sameNumberId && sameNumberId !== stored?.InvoiceID) {
      throw new ElementError('Invoice # must be unique.');
    }
    const defaults = { InvoiceID: randomUUID(), InvoiceNumber: '', LineItems: [] };
    const invoice: Invoice = { ...defaults, Status: 'DRAFT', ...stored, ...fields };
    this.assertValidInvoice(invoice, stored?.Status ?? 'NEW');
    this.invoices.set(invoice.InvoiceID, invoice);
    return this.addTotals(invoice);
  }

  createPayment(element: unknown): Payment {
    const fields = validateElement(paymentSchema, element);
    const invoice = this.invoices.get(fields.Invoice.InvoiceID);
    if (invoice?.Status !== 'AUTHORISED') {
      throw new ElementError('Payments can only be made against authorised documents.');
    }
    if (fields.Amount > this.addTotals(invoice).AmountDue) {
      throw new ElementError('Payment amount exceeds the amount outstanding on this document');
    }
    const payment: Payment = { ...fields, PaymentID: randomUUID(), Status: 'AUTHORISED' };
    this.payments.push(payment);
    return payment;
  }

  deletePayment(paymentId: string, status: unknown): Payment {
    const payment = this.payments.find(({ PaymentID }) => PaymentID === paymentId);
    if (payment?.Status !== 'AUTHORISED' || status !== 'DELETED') {
      throw new ElementError('An existing payment can only be deleted.');
    }
    payment.Status = status;
    return payment;
  }

  private assertValidInvoice(invoice: Invoice, previousStatus: keyof typeof NEXT_STATUSES): void {
    const { Status, Contact, DueDate, LineItems } = invoice;
    if (!NEXT_STATUSES[previousStatus].includes(Status)) {
      throw new ElementError('Invoice not of valid status for modification');
    }
    if (this.listPayments(invoice).length > 0) {
      throw new ElementError('This document cannot be edited as it has a payment allocated to it.');
    }
    if (!this.contacts.has(Contact?.ContactID ?? ''))
      throw new ElementError('A contact is required.');
    if (Status !== 'AUTHORISED') return;
    if (!DueDate) throw new ElementError('The document DueDate field must be specified.');
    if (LineItems.length === 0) throw new ElementError('At least one line item is required.');
    if (calculateTotal(invoice).lt(0)) throw new ElementError('The total cannot be negative.');
  }

  private listPayments({ InvoiceID }: Invoice): Payment[] {
    return this.payments.filter(
      (payment) => payment.Invoice.InvoiceID === InvoiceID && payment.Status === 'AUTHORISED',
    );
  }

  private addTotals(invoice: Invoice) {
    const payments = this.listPayments(invoice);
    const total = calculateTotal(invoice);
    const amountDue = payments.reduce((balance, { Amount }) => balance.minus(Amount), total);
    return {
      ...invoice,
      Status: invoice.Status === 'AUTHORISED' && amountDue.eq(0) ? 'PAID' : invoice.Status,
      Total: total.toNumber(),
      AmountDue: amountDue.toNumber(),
      Payments: payments.map(({ PaymentID, Amount, Reference, Date: date }) => ({
        PaymentID,
        Amount,
        Reference,
        Date: `/Date(${Date.parse(date)}+0000)/`,
      })),
    };
  }
}

import { sortBy } from '@daycomb/core/collections';
import {
  calculateLineAmounts,
  calculateTotalsByRate,
  getCreditedAmount,
  type BusinessDocument,
  type DocumentDates,
  type DocumentStatus,
  type Party,
  type Payment,
  type PaymentMethod,
} from '@daycomb/core/documents';
import { formatDecimal, formatMoney } from '@daycomb/core/money';
import type { LocalDate } from '@daycomb/core/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DocumentDetails } from './readDocument';

/** An address of more lines is printed as one paragraph, so that it cannot fill the first page. */
const MAX_ADDRESS_LINE_COUNT = 7;

const STATUS_LABELS: Partial<Record<DocumentStatus, string>> = {
  draft: 'Draft',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
  paid: 'Paid',
  void: 'Void',
};

const PAYMENT_LABELS: Record<PaymentMethod, string> = {
  card_tap: 'Paid by card',
  cash: 'Paid in cash',
  bank: 'Paid by bank',
};

export interface LabelledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A document as the client reads it. The PDF, the web page and the mail all print this. */
export type DocumentView = ReturnType<typeof createDocumentView>;

function formatLongDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

function createPartyView({ name, address, email, phone, taxNumber }: Party) {
  const addressLines = address?.split(/\s*[\r\n]\s*/) ?? [];
  const addressText = addressLines.join(addressLines.length > MAX_ADDRESS_LINE_COUNT ? ', ' : '\n');
  const details = [addressText, email, phone, taxNumber && `Tax number ${taxNumber}`];
  return { name, details: details.filter(Boolean).join('\n') };
}

function listDates({ issueDate, dueDate, validUntil }: DocumentDates): LabelledValue[] {
  return Object.entries({ Issued: issueDate, Due: dueDate, 'Valid until': validUntil }).flatMap(
    ([label, date]) => (date ? [{ label, value: formatLongDate(date) }] : []),
  );
}

function getHeadline({ kind, status, total, amountPaid, currency }: BusinessDocument) {
  if (kind === 'quote') return { label: 'Total', value: formatMoney(total, currency) };
  const amountDue = status === 'void' ? 0 : total - amountPaid;
  return { label: 'Amount due', value: formatMoney(amountDue, currency) };
}

function listTotals(document: BusinessDocument, payments: Payment[]): LabelledValue[] {
  const { subtotal, total, currency, pricesIncludeTax } = document;
  const taxRows = calculateTotalsByRate(document).map((rate) => ({
    label: `Tax at ${formatDecimal(rate.taxRatePct)}% on ${formatMoney(rate.subtotal, currency)}`,
    value: formatMoney(rate.tax, currency),
  }));
  const paymentRows = sortBy(payments, ({ date }) => date)
    .filter((payment) => getCreditedAmount(payment) > 0)
    .map((payment) => ({
      label: `${PAYMENT_LABELS[payment.method]}, ${formatLongDate(payment.date)}`,
      value: formatMoney(-getCreditedAmount(payment), currency),
    }));
  return [
    {
      label: pricesIncludeTax ? 'Subtotal before tax' : 'Subtotal',
      value: formatMoney(subtotal, currency),
    },
    ...taxRows,
    { label: `Total ${currency}`, value: formatMoney(total, currency), isEmphasized: true },
    ...paymentRows,
    ...(paymentRows.length > 0 ? [{ ...getHeadline(document), isEmphasized: true }] : []),
  ];
}

function listSections({ document, parties }: DocumentDetails): LabelledValue[] {
  const { bankDetails } = parties.seller;
  const isPayable = document.kind === 'invoice' && document.status !== 'void';
  return Object.entries({
    'How to pay': isPayable && bankDetails && `${bankDetails}\nReference: ${document.number}`,
    Notes: document.notes,
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function createDocumentView(details: DocumentDetails) {
  const { document, parties, payments, replacedNumber } = details;
  const { currency, pricesIncludeTax } = document;
  // Australia, New Zealand, India and others require these words of a registered seller.
  const invoiceTitle = parties.seller.taxNumber ? 'Tax invoice' : 'Invoice';
  return {
    title: document.kind === 'quote' ? 'Quote' : invoiceTitle,
    number: document.number ?? '',
    statusLabel: STATUS_LABELS[document.status],
    currency,
    seller: createPartyView(parties.seller),
    buyer: createPartyView(parties.buyer),
    facts: [
      ...listDates(details.printedDates),
      ...(replacedNumber ? [{ label: 'Replaces', value: replacedNumber }] : []),
    ],
    headline: getHeadline(document),
    amountHeading: pricesIncludeTax ? 'Amount with tax' : 'Amount',
    lines: document.lines.map((line) => ({
      description: line.description,
      qty: formatDecimal(line.qty),
      unitPrice: formatMoney(line.unitPrice, currency),
      taxRate: `${formatDecimal(line.taxRatePct)}%`,
      amount: formatMoney(calculateLineAmounts(line, pricesIncludeTax).amount, currency),
    })),
    totals: listTotals(document, payments),
    sections: listSections(details),
  };
}

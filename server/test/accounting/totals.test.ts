import { calculateLineAmounts, calculateTotals } from '@daycomb/core/documents';
import { toMajorUnits } from '@daycomb/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Books } from '../../../dev/server/accounting/books';
import { writeInvoice } from '../../src/adapters/accounting/xeroRecords';

const lineArbitrary = fc.record({
  description: fc.constant('Part'),
  taxType: fc.constant('OUTPUT2'),
  qty: fc.integer({ min: 1, max: 1_000_000 }).map((tenThousandths) => tenThousandths / 10_000),
  unitPrice: fc.integer({ min: -50_000, max: 5_000_000 }),
  taxRatePct: fc.constantFrom(0, 5, 8.875, 15, 20),
});

const invoiceArbitrary = fc.record({
  currency: fc.constantFrom('GBP', 'JPY'),
  pricesIncludeTax: fc.boolean(),
  lines: fc.array(lineArbitrary, { maxLength: 12 }),
});

test("Xero's arithmetic gives our total for any lines", () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      const books = new Books();
      const element = writeInvoice({
        ...invoice,
        id: 'local-id',
        externalId: null,
        contactId: books.saveContact({ Name: 'Client' }).ContactID,
        number: 'INV-0001',
        isDraft: true,
        issueDate: null,
        dueDate: null,
        accountCode: '200',
        lines: invoice.lines.map((line) => ({
          ...line,
          ...calculateLineAmounts(line, invoice.pricesIncludeTax),
        })),
      });

      const expectedTotal = toMajorUnits(calculateTotals(invoice).total, invoice.currency);
      expect(books.saveInvoice(element).Total).toBe(expectedTotal);
    }),
  );
});

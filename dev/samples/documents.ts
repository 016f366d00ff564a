import { randomUUID } from 'node:crypto';
import { clientKind, jobKind } from '@daycomb/core/business';
import type { BusinessDocument, DocumentKind, QuoteAnswer } from '@daycomb/core/documents';
import { addDays, toLocalDate } from '@daycomb/core/time';
import type { SampleAccounts } from './sampleAccounts';

interface SampleDocument {
  kind: DocumentKind;
  clientName: string;
  lines: [description: string, qty: number, unitPrice: number][];
  notes?: string;
  /** Left out for a draft. */
  sentDaysAgo?: number;
  paidAmount?: number;
  answer?: QuoteAnswer;
}

const INVOICED_JOB_TITLE = 'Emergency lighting test';

const DOCUMENTS: SampleDocument[] = [
  {
    kind: 'invoice',
    clientName: 'Foundry Studios',
    lines: [['Appliance safety test', 42, 350]],
    sentDaysAgo: 52,
  },
  {
    kind: 'invoice',
    clientName: 'Tomás Keane',
    lines: [
      ['Call-out', 1, 6500],
      ['Smoke alarm, mains', 3, 3200],
    ],
    sentDaysAgo: 23,
  },
  {
    kind: 'quote',
    clientName: 'Bridge Dental',
    lines: [['Standby generator', 1, 385000]],
    sentDaysAgo: 20,
    answer: 'declined',
  },
  {
    kind: 'quote',
    clientName: 'Corner Cafe',
    lines: [
      ['Terrace heaters', 3, 18900],
      ['Labour', 5, 4800],
    ],
    sentDaysAgo: 9,
    answer: 'accepted',
  },
  {
    kind: 'invoice',
    clientName: 'Corner Cafe',
    lines: [
      ['Labour', 6.5, 4800],
      ['Double socket', 6, 1450],
      ['Cable, per metre', 40, 115],
    ],
    sentDaysAgo: 4,
    paidAmount: 20000,
  },
  {
    kind: 'quote',
    clientName: 'Priya Nair',
    lines: [
      ['Loft lighting', 1, 42000],
      ['Double socket', 4, 1450],
      ['Returning client discount', 1, -2500],
    ],
    notes: 'The price includes making good. Please clear the loft hatch before we arrive.',
    sentDaysAgo: 2,
  },
  { kind: 'invoice', clientName: 'Edith Okafor', lines: [['Call-out', 1, 6500]] },
];

async function advanceDocument(
  { morgan, now, zone }: SampleAccounts,
  id: string,
  { sentDaysAgo, paidAmount, answer }: Partial<SampleDocument>,
): Promise<void> {
  if (sentDaysAgo === undefined) return;
  const issueDate = addDays(toLocalDate(now, zone), -sentDaysAgo);
  await morgan.call('PATCH', `/documents/${id}`, { issueDate });
  await morgan.call('POST', `/documents/${id}/send`);
  if (answer) await morgan.call('POST', `/documents/${id}/answer`, { status: answer });
  if (paidAmount) {
    const payment = { amount: paidAmount, method: 'bank', date: addDays(issueDate, 2) };
    await morgan.call('POST', '/payments', { ...payment, id: randomUUID(), documentId: id });
  }
}

export async function seedDocuments(accounts: SampleAccounts): Promise<void> {
  const { morgan } = accounts;
  const clients = await morgan.listRecords(clientKind);
  for (const sample of DOCUMENTS) {
    const client = clients.find(({ name }) => name === sample.clientName);
    const { id } = await morgan.call('POST', '/documents', {
      id: randomUUID(),
      businessId: client?.businessId,
      clientId: client?.id,
      kind: sample.kind,
      notes: sample.notes,
      lines: sample.lines.map(([description, qty, unitPrice]) => ({ description, qty, unitPrice })),
    });
    await advanceDocument(accounts, id, sample);
  }

  const job = (await morgan.listRecords(jobKind)).find(({ title }) => title === INVOICED_JOB_TITLE);
  const invoice = await morgan.call<BusinessDocument>('POST', `/jobs/${job?.id}/invoice`, {
    id: randomUUID(),
  });
  await advanceDocument(accounts, invoice.id, { sentDaysAgo: 3, paidAmount: invoice.total });
}

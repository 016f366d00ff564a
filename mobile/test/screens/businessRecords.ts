import { accountingConnectionKind, accountingErrorKind } from '@daycomb/core/accounting';
import {
  createBusiness,
  createChecklistItem,
  createClient,
  createJob,
  createJobNote,
  createJobPhoto,
  createTimeEntry,
  startTimer,
} from '@daycomb/core/business';
import { createDocument, documentKind } from '@daycomb/core/documents';
import { cardAccountKind } from '@daycomb/core/terminal';
import { getId, NOW, TODAY, USER, ZONE } from './fixtures';

const businessId = getId('business');
const clientId = getId('client');
const jobId = getId('job');

function addJobRecords(feed) {
  feed.runCommand(createJob, {
    id: jobId,
    businessId,
    clientId,
    title: 'Replace boiler',
    address: '4 Quay Street',
    scheduledAt: `${TODAY}T13:00:00.000Z`,
    assigneeIds: [USER.id],
  });
  feed.runCommand(createChecklistItem, { id: getId('item'), jobId, text: 'Drain the system' });
  feed.runCommand(createJobNote, { id: getId('note'), jobId, text: 'Side gate', writtenAt: NOW });
  feed.runCommand(createJobPhoto, {
    id: getId('photo'),
    jobId,
    storageKey: getId('image'),
    takenAt: NOW,
  });
  feed.runCommand(createTimeEntry, {
    id: getId('time entry'),
    jobId,
    userId: USER.id,
    startedAt: `${TODAY}T06:00:00.000Z`,
    endedAt: `${TODAY}T07:00:00.000Z`,
  });
  feed.runCommand(startTimer, { id: getId('timer'), jobId, startedAt: NOW });
}

function addDocumentRecords(feed) {
  const lines = [{ description: 'Copper pipe', qty: 2.5, unitPrice: 4000, taxRatePct: 20 }];
  for (const kind of ['quote', 'invoice']) {
    feed.runCommand(createDocument, { id: getId(kind), kind, businessId, clientId, jobId, lines });
  }
  feed.updateRecord(documentKind, getId('invoice'), {
    number: 'INV-0001',
    status: 'sent',
    issueDate: TODAY,
    dueDate: '2027-03-16',
  });
}

function addIntegrationRecords(feed) {
  feed.addRecord(cardAccountKind, { id: businessId, merchantAccount: 'HaddadHeating' });
  feed.addRecord(accountingConnectionKind, {
    id: businessId,
    status: 'connected',
    tenantId: getId('tenant'),
    tenantName: 'Haddad Heating Ltd',
    options: {
      salesAccounts: [{ id: 'sales', code: '200', name: 'Trade sales', taxType: 'OUTPUT2' }],
      paymentAccounts: [{ id: 'bank', code: null, name: 'Current account', taxType: null }],
      taxRates: [{ taxType: 'OUTPUT2', name: 'Standard rate', ratePct: 20 }],
    },
    salesAccountId: 'sales',
    paymentAccountId: 'bank',
    taxTypes: {},
    pendingCount: 0,
    lastSyncAt: NOW,
    lastError: null,
    retryAt: null,
  });
  feed.addRecord(accountingErrorKind, {
    id: clientId,
    businessId,
    recordType: 'client',
    message: 'The contact is archived',
  });
}

export function addBusinessRecords(feed) {
  feed.runCommand(createBusiness, {
    id: businessId,
    name: 'Haddad Heating',
    currency: 'GBP',
    taxRatePct: 20,
    timeZone: ZONE,
  });
  feed.runCommand(createClient, {
    id: clientId,
    businessId,
    name: 'Quay Bakery',
    email: 'bakery@example.test',
    phone: '0117 496 0000',
  });
  addJobRecords(feed);
  addDocumentRecords(feed);
  addIntegrationRecords(feed);
}

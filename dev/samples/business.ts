import { randomUUID } from 'node:crypto';
import { checklistItemKind, type Job } from '@daycomb/core/business';
import { addDays, addMinutes, combineDateAndTime, toLocalDate } from '@daycomb/core/time';
import { GAZETTEER, TOWN_NAME, type GazetteerEntry } from '../server/travel/gazetteer';
import type { SampleAccounts } from './sampleAccounts';

const BUSINESS = {
  name: 'Morgan Electrical',
  currency: 'GBP',
  taxRatePct: 20,
  address: `Unit 3, Quarry Way\n${TOWN_NAME} CF4 2QW`,
  email: 'office@morgan-electrical.example',
  phone: '01632 960100',
  taxNumber: 'GB 000 1234 56',
  bankDetails: 'Morgan Electrical\nSort code 00-00-00\nAccount 12345678',
  hourlyRate: 4800,
  nextQuoteNo: 210,
  nextInvoiceNo: 1480,
};

const CLIENTS = [
  { name: 'Corner Cafe', place: 'cafe', email: 'hello@corner-cafe.example' },
  { name: 'Priya Nair', place: 'millLane', email: 'priya.nair@example.com' },
  { name: 'Foundry Studios', place: 'office', email: 'accounts@foundry.example' },
  { name: 'Tomás Keane', place: 'orchardClose', email: 'tomas.keane@example.com' },
  { name: 'Bridge Dental', place: 'dentist', email: 'reception@bridge-dental.example' },
  { name: 'Edith Okafor', place: 'elmAvenue', email: null },
] as const;

interface SampleJob {
  title: string;
  clientName: (typeof CLIENTS)[number]['name'];
  /** Days from today, and the time of day. */
  start?: [number, string];
  durationMinutes: number;
  assignees: ('morgan' | 'alex')[];
  checklist?: string[];
  notes?: string;
  siteNote?: string;
}

const JOBS: SampleJob[] = [
  {
    title: 'Emergency lighting test',
    clientName: 'Bridge Dental',
    start: [-8, '08:30'],
    durationMinutes: 150,
    assignees: ['alex'],
  },
  {
    title: 'Replace fuse board',
    clientName: 'Edith Okafor',
    start: [-3, '09:00'],
    durationMinutes: 300,
    assignees: ['morgan', 'alex'],
    checklist: ['Isolate the supply', 'Fit the new board', 'Label every circuit'],
  },
  {
    title: 'Track lights in studio 2',
    clientName: 'Foundry Studios',
    start: [-1, '10:00'],
    durationMinutes: 210,
    assignees: ['morgan', 'alex'],
    siteNote: 'One dimmer was faulty. Swapped it for a spare from the van.',
  },
  {
    title: 'Rewire kitchen',
    clientName: 'Priya Nair',
    start: [0, '09:00'],
    durationMinutes: 210,
    assignees: ['morgan', 'alex'],
    checklist: ['Isolate the supply', 'Run new circuits', 'Fit sockets', 'Test and record'],
    notes: 'Side gate is unlocked. The board is in the cellar.',
    siteNote: 'The old cooker circuit has no earth, so it needs replacing too.',
  },
  {
    title: 'Fix tripping coffee machine',
    clientName: 'Corner Cafe',
    start: [0, '15:30'],
    durationMinutes: 60,
    assignees: ['morgan'],
  },
  {
    title: 'Fit car charger',
    clientName: 'Tomás Keane',
    start: [1, '08:30'],
    durationMinutes: 240,
    assignees: ['alex'],
    checklist: ['Check the main fuse', 'Mount the charger', 'Show the client the app'],
  },
  {
    title: 'Five-year inspection',
    clientName: 'Foundry Studios',
    start: [4, '09:00'],
    durationMinutes: 360,
    assignees: ['morgan', 'alex'],
  },
  { title: 'Garden lighting', clientName: 'Priya Nair', durationMinutes: 180, assignees: [] },
];

async function seedClients({ morgan }: SampleAccounts, businessId: string) {
  const clientIdsByName = new Map<string, string>();
  for (const [index, { place, ...fields }] of CLIENTS.entries()) {
    const { housenumber, street, lat, lng }: GazetteerEntry = GAZETTEER[place];
    const client = await morgan.call('POST', '/clients', {
      ...fields,
      id: randomUUID(),
      businessId,
      phone: `01632 96020${index}`,
      address: `${housenumber} ${street}, ${TOWN_NAME}`,
      lat,
      lng,
    });
    clientIdsByName.set(fields.name, client.id);
  }
  return clientIdsByName;
}

/** Logs each assignee's time, ticks the checklist and completes the job. */
async function completeJob({ morgan }: SampleAccounts, job: Job, startedAt: string) {
  const endedAt = addMinutes(startedAt, job.durationMinutes);
  for (const userId of job.assigneeIds) {
    await morgan.call('POST', `/jobs/${job.id}/time-entries`, {
      id: randomUUID(),
      userId,
      startedAt,
      endedAt,
    });
  }
  const items = await morgan.listRecords(checklistItemKind);
  for (const item of items.filter(({ jobId }) => jobId === job.id)) {
    await morgan.call('PATCH', `/checklist-items/${item.id}`, { done: true });
  }
  await morgan.call('PATCH', `/jobs/${job.id}`, { status: 'completed', statusChangedAt: endedAt });
}

export async function seedBusiness(accounts: SampleAccounts): Promise<void> {
  const { morgan, alex, zone, now } = accounts;
  const today = toLocalDate(now, zone);
  const businessId = randomUUID();
  await morgan.call('POST', '/businesses', { ...BUSINESS, id: businessId, timeZone: zone });
  const invitation = await morgan.call('POST', '/team-members', { businessId, handle: 'alex' });
  await alex.call('POST', `/team-members/${invitation.id}/accept`);
  const clientIdsByName = await seedClients(accounts, businessId);

  for (const { clientName, start, assignees, siteNote, ...fields } of JOBS) {
    const [dayOffset = 0, time] = start ?? [];
    const scheduledAt = time ? combineDateAndTime(addDays(today, dayOffset), time, zone) : null;
    const job = await morgan.call<Job>('POST', '/jobs', {
      ...fields,
      id: randomUUID(),
      businessId,
      clientId: clientIdsByName.get(clientName),
      scheduledAt,
      assigneeIds: assignees.map((handle) => accounts[handle].id),
    });
    if (siteNote) {
      await alex.call('POST', '/job-notes', { id: randomUUID(), jobId: job.id, text: siteNote });
    }
    if (scheduledAt && dayOffset < 0) await completeJob(accounts, job, scheduledAt);
  }
}

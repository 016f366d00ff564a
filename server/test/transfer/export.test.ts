import { randomUUID } from 'node:crypto';
import { clientKind } from '@daycomb/core/business';
import { listDates } from '@daycomb/core/time';
import { todoKind } from '@daycomb/core/todos';
import { describe, expect, test } from 'vitest';
import type { UserClient } from '../../../dev/server/apiClient';
import {
  connectChatSocket,
  createAcceptedChat,
  createGroupChat,
  sendTextAs,
} from '../../../dev/server/chat/chatClient';
import { createImage, uploadMedia } from '../media/support';
import { setUpTestServer } from '../support/testServer';
import { createTestBusiness, type TestBusiness } from '../terminal/testBusiness';
import { createLoopZip, exportAccount, importFile } from './fixtures';

const server = setUpTestServer();
const BUSINESS_PATH = 'business/Ash Heating';

async function createJobWithPhoto(business: TestBusiness, title: string, fields = {}) {
  const { owner, id: businessId, clientId } = business;
  const job = await owner.call('POST', '/jobs', {
    id: randomUUID(),
    businessId,
    clientId,
    title,
    ...fields,
  });
  const { body } = await uploadMedia(owner, 'image', await createImage(8, 8).jpeg().toBuffer());
  await owner.call('POST', '/job-photos', {
    id: randomUUID(),
    jobId: job.id,
    storageKey: body.key,
  });
}

async function sendFile(user: UserClient, conversationId: string, fileName: string, text: string) {
  const { body } = await uploadMedia(user, 'file', text);
  const socket = await connectChatSocket(user);
  await socket.sendMessage({ conversationId, kind: 'file', attachmentKey: body.key, fileName });
  socket.close();
}

async function exportAsText(user: UserClient) {
  return Object.entries(await exportAccount(user))
    .flat()
    .join('\n');
}

describe('a business', () => {
  test('is exported with its PDFs, payments and photos after a downgrade', async () => {
    const business = await createTestBusiness(server, 'pro');
    await business.recordPayment(await business.createSentInvoice(), 4050);
    await createJobWithPhoto(business, 'Fit boiler');
    await business.changePlan('free');

    const files = await exportAccount(business.owner);

    expect(String(files[`${BUSINESS_PATH}/documents/INV-0001.pdf`])).toMatch(/^%PDF/);
    expect(String(files[`${BUSINESS_PATH}/documents.csv`])).toContain(
      'GBP,83.33,16.67,100,40.5,59.5',
    );
    expect(String(files[`${BUSINESS_PATH}/payments.csv`])).toContain('GBP,40.5,0,bank,succeeded');
    expect(Object.keys(files)).toContain(`${BUSINESS_PATH}/photos/Fit boiler.jpg`);
  });

  test('gives a worker their own jobs, and no price, private note or other job', async () => {
    const business = await createTestBusiness(server, 'pro');
    const worker = await business.createUser('worker');
    await business.owner.call('PATCH', `/businesses/${business.id}`, { hourlyRate: 7125 });
    await business.createSentInvoice();
    const clientId = await business.createClient('Ann Lee', { notes: 'Pays late' });
    await createJobWithPhoto(business, 'Bleed radiators', { clientId, assigneeIds: [worker.id] });
    await createJobWithPhoto(business, 'Fit boiler');

    const text = await exportAsText(worker);

    expect(text).toContain('Bleed radiators,Ann Lee');
    expect(text).not.toMatch(/INV-|83\.33|71\.25|Pays late|Fit boiler|Harbour Bakery/);
  });

  test('names files so that they neither collide nor leave their directory', async () => {
    const business = await createTestBusiness(server, 'pro');
    await createJobWithPhoto(business, '../Flat 2/b');
    await createJobWithPhoto(business, '../flat 2/B');

    const paths = Object.keys(await exportAccount(business.owner));

    expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([
      `${BUSINESS_PATH}/photos/_Flat 2_b.jpg`,
      `${BUSINESS_PATH}/photos/_flat 2_B (2).jpg`,
    ]);
  });
});

describe('chats', () => {
  async function createChat() {
    const sender = await server.createUser();
    const recipient = await server.createUser();
    return { sender, recipient, id: await createAcceptedChat(sender, recipient) };
  }

  test('include received files', async () => {
    const { sender, recipient, id } = await createChat();
    await sendFile(sender, id, 'rota.txt', 'Monday: Sam');
    expect(await exportAsText(recipient)).toContain('/files/rota.txt\nMonday: Sam');
  });

  test('keep a formula as text', async () => {
    const { sender, recipient, id } = await createChat();
    await sendTextAs(sender, id, '=1+1');
    expect(await exportAsText(recipient)).toContain(`"'=1+1"`);
  });

  test('omit the text of a deleted message', async () => {
    const { sender, recipient, id } = await createChat();
    const message = await sendTextAs(sender, id, 'Wrong chat');
    await sender.call('DELETE', `/messages/${message.id}`);
    expect(await exportAsText(recipient)).not.toContain('Wrong chat');
  });

  test('omit a group that the user is only invited to', async () => {
    const admin = await server.createUser();
    const invitee = await server.createUser();
    await sendTextAs(admin, await createGroupChat(admin, 'Party', [invitee]), 'Surprise at six');
    expect(await exportAsText(invitee)).not.toContain('Surprise at six');
  });
});

test('a history longer than one page is exported whole and in order', async () => {
  const user = await server.createUser();
  const dates = listDates('2021-01-01', 1200);
  await importFile(user, await createLoopZip(['Read'], dates));

  const files = await exportAccount(user);

  expect(String(files['habit-history.csv']).match(/(?<=^Read,)[\d-]+/gm)).toEqual(dates);
});

describe('exported to-dos', () => {
  const fields = {
    title: '-5°C: lag "the" pipes',
    notes: 'Loft,\nthen cellar',
    priority: 'high',
    dueDate: '2031-11-03',
    reminderTime: '08:15',
    rrule: 'FREQ=YEARLY',
  };

  async function exportTodo() {
    const user = await server.createUser();
    await user.call('POST', '/todos', { id: randomUUID(), ...fields });
    return { user, content: (await exportAccount(user))['to-dos.csv'] ?? '' };
  }

  test('import into another account unchanged', async () => {
    const otherUser = await server.createUser();
    await importFile(otherUser, (await exportTodo()).content);
    expect(await otherUser.listRecords(todoKind)).toMatchObject([fields]);
  });

  test('add nothing to their own account', async () => {
    const { user, content } = await exportTodo();
    expect(await importFile(user, content)).toMatchObject({ importedCount: 0, existingCount: 1 });
  });
});

test('exported clients import into another business unchanged', async () => {
  const fields = {
    name: 'Lee, Ann',
    email: 'ann@example.com',
    phone: '+44 20 7946 0101',
    address: '4 Mill Lane, Bath',
    lat: 51.38,
    lng: -2.36,
    taxNumber: 'GB123',
    notes: 'Dog\nSide gate',
    archived: true,
  };
  const source = await createTestBusiness(server, 'pro');
  await source.createClient(fields.name, fields);
  const files = await exportAccount(source.owner);
  const { owner, id } = await createTestBusiness(server, 'pro');

  await importFile(owner, files[`${BUSINESS_PATH}/clients.csv`] ?? '', { businessId: id });

  expect(await owner.listRecords(clientKind)).toContainEqual(expect.objectContaining(fields));
});

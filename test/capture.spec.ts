import { randomUUID } from 'node:crypto';
import { jobPhotoKind } from '@daycomb/core/business';
import { eventKind } from '@daycomb/core/calendar';
import { todoKind } from '@daycomb/core/todos';
import { connectChatSocket, sendTextAs } from '../dev/server/chat/chatClient';
import { createImage, uploadMedia } from '../server/test/media/support';
import { createEventInput } from '../server/test/support/events';
import { chooseMessageAction, createContacts, getBubble, openChat } from './support/chat';
import { expect, test } from './support/fixtures';

/** A Wednesday. */
const NOW = '2030-06-12T10:00:00.000Z';

async function createJob(user, clientName, title) {
  const business = await user.call('POST', '/businesses', {
    id: randomUUID(),
    name: 'Sparks',
    currency: 'GBP',
    taxRatePct: 20,
  });
  const businessId = business.id;
  const client = await user.call('POST', '/clients', {
    id: randomUUID(),
    businessId,
    name: clientName,
  });
  await user.call('POST', '/jobs', { id: randomUUID(), businessId, clientId: client.id, title });
  return { businessId, clientId: client.id };
}

function upgradeToPro(user) {
  return user.call('POST', '/dev/session', { handle: user.session.user.handle, plan: 'pro' });
}

test('quick add: text with a time is shown as understood, then saved as an event', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser();
  const phone = await openPhone(user, { now: NOW });

  await phone.tapButton('Add');
  await phone.fillField('What and when', 'Dentist Friday 3pm');
  await expect(phone.dialog).toContainText(/Dentist.*Fri 14 Jun.*15:00/);
  await phone.tapButton('Save');

  await expect
    .poll(() => user.listRecords(eventKind))
    .toMatchObject([{ title: 'Dentist', start: '2030-06-14T14:00:00.000Z', reminders: [10] }]);
});

test('quick add: a repeat phrase makes a repeating to-do', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const phone = await openPhone(user, { now: NOW });

  await phone.tapButton('Add');
  await phone.fillField('What and when', 'Bins every other Tuesday');
  await expect(phone.getText('Due Tue 18 Jun')).toBeVisible();
  await phone.tapButton('Save');

  await expect
    .poll(() => user.listRecords(todoKind))
    .toMatchObject([{ title: 'Bins', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU' }]);
});

test('search: one query finds every kind of record offline, ignoring accents', async ({
  openPhone,
  stack,
}) => {
  const { ada, ben, conversationId } = await createContacts(stack);
  await upgradeToPro(ada);
  await sendTextAs(ben, conversationId, 'Meet at the CAFÉ?');
  await ada.call('POST', '/events', createEventInput({ title: 'Café opening' }));
  await ada.call('POST', '/todos', { id: randomUUID(), title: 'Ring the café' });
  await ada.call('POST', '/habits', {
    id: randomUUID(),
    name: 'No café lunch',
    weekdays: [1],
    targetPerDay: 1,
  });
  const parties = await createJob(ada, 'Corner Café', 'Rewire');
  const lines = [{ description: 'Labour', qty: 1, unitPrice: 100, taxRatePct: 0 }];
  await ada.call('POST', '/documents', { id: randomUUID(), ...parties, kind: 'invoice', lines });
  const phone = await openPhone(ada, { viewport: { width: 390, height: 1000 } });
  await openChat(phone, 'Ben');
  await expect(getBubble(phone, 'Meet at the CAFÉ?')).toBeVisible();
  await phone.goOffline();
  await phone.restartApp();

  await phone.tapButton('Search');
  await phone.fillField('Search', 'cafe');

  await expect(phone.page.getByRole('heading')).toHaveText([
    'Events',
    'To-dos',
    'Habits',
    'Messages',
    'Clients',
    'Jobs',
    'Quotes and invoices',
  ]);
  await phone.tapButton(/^Rewire/);
  await expect(phone.page.getByRole('heading', { name: 'Rewire' })).toBeVisible();
});

for (const [action, kind, path, expectedFields] of [
  ['Make a to-do', todoKind, 'todos', { dueDate: '2031-03-03', reminderTime: '10:00' }],
  ['Make an event', eventKind, 'events', { start: '2031-03-03T10:00:00.000Z' }],
]) {
  test(`message to record: "${action}" reads the date and links back to the chat`, async ({
    openPhone,
    stack,
  }) => {
    const text = 'Swim on 3 March 2031 at 10am. Bring goggles!';
    const { ada, ben, conversationId } = await createContacts(stack);
    await sendTextAs(ben, conversationId, text);
    const phone = await openPhone(ada);
    await openChat(phone, 'Ben');

    await chooseMessageAction(phone, text, action);
    await phone.tapButton('Save');

    await expect
      .poll(() => ada.listRecords(kind))
      .toMatchObject([{ title: 'Swim', notes: text, ...expectedFields }]);
    await phone.openLink(`/${path}/${(await ada.listRecords(kind))[0].id}`);
    await phone.tapButton('Open the message');
    await expect(getBubble(phone, text)).toBeVisible();
  });
}

test('message to record: a chat photo becomes a job photo', async ({ openPhone, stack }) => {
  const { ada, ben, conversationId } = await createContacts(stack);
  await upgradeToPro(ada);
  await createJob(ada, 'Corner Café', 'Rewire');
  const { body: media } = await uploadMedia(
    ben,
    'image',
    await createImage(400, 300).jpeg().toBuffer(),
  );
  const socket = await connectChatSocket(ben);
  await socket.sendMessage({ conversationId, kind: 'image', attachmentKey: media.key });
  socket.close();
  const phone = await openPhone(ada);
  await openChat(phone, 'Ben');

  await phone.getButton(/photo/i).first().click({ delay: 700 });
  await phone.tapButton('Add to a job');
  await phone.tapButton(/^Rewire/);

  await expect
    .poll(() => ada.listRecords(jobPhotoKind))
    .toMatchObject([
      { storageKey: media.key, sourceLink: `/conversations/${conversationId}?seq=2` },
    ]);
});

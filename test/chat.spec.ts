import { connectChatSocket, listMessages, sendTextAs } from '../dev/server/chat/chatClient';
import {
  chooseMessageAction,
  createContacts,
  expectTabBadge,
  getBubble,
  getChatRow,
  openChat,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';

/** Message n has the text "Note n". */
async function appendNotes(user, conversationId, lastSeq) {
  const socket = await connectChatSocket(user);
  await Promise.all(
    Array.from({ length: lastSeq - 1 }, (_, index) =>
      socket.sendText(conversationId, `Note ${index + 2}`),
    ),
  );
  socket.close();
}

test('acceptance 9: a message sent in flight mode is delivered once', async ({
  stack,
  openPhone,
}) => {
  const { ada, ben, conversationId } = await createContacts(stack);
  const adaPhone = await openPhone(ada);
  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Ada');
  await openChat(adaPhone, 'Ben');

  await adaPhone.goOffline();
  await sendMessage(adaPhone, 'Boarding now');
  await expect(getBubble(adaPhone, 'Boarding now')).toContainText('sending…');
  await adaPhone.restartApp();
  await openChat(adaPhone, 'Ben');
  await expect(getBubble(adaPhone, 'Boarding now')).toContainText('sending…');

  await adaPhone.goOnline();
  await expect(benPhone.getText('Boarding now')).toHaveCount(1);
  await expect(getBubble(adaPhone, 'Boarding now')).toContainText('Read');
  expect(await listMessages(ben, conversationId)).toHaveLength(2);
});

test('typing shows on the other phone until the message arrives', async ({ stack, openPhone }) => {
  const { ada, ben } = await createContacts(stack);
  const adaPhone = await openPhone(ada);
  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Ada');
  await openChat(adaPhone, 'Ben');

  await adaPhone.fillField('Message', 'On my way');
  await expect(benPhone.getText(/Ada is typing…/)).toBeVisible();
  await adaPhone.tapButton('Send');
  await expect(benPhone.getText(/Ada is typing…/)).toBeHidden();
});

test('a phone that was offline catches up on a reply, a reaction, an edit and a deletion', async ({
  stack,
  openPhone,
}) => {
  const { ada, ben, conversationId } = await createContacts(stack);
  await sendTextAs(ben, conversationId, 'Pasta tonight?');
  for (const text of ['Home at six', 'Wrong chat']) await sendTextAs(ada, conversationId, text);
  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Ada');
  await expect(benPhone.getText('Wrong chat')).toBeVisible();
  await benPhone.goOffline();

  const adaPhone = await openPhone(ada);
  await openChat(adaPhone, 'Ben');
  await chooseMessageAction(adaPhone, 'Pasta tonight?', 'React with 👍');
  await chooseMessageAction(adaPhone, 'Home at six', 'Edit');
  await adaPhone.fillField('Message', 'Home at seven');
  await adaPhone.tapButton('Save');
  await chooseMessageAction(adaPhone, 'Wrong chat', 'Delete');
  await adaPhone.tapButton('Delete');
  await chooseMessageAction(adaPhone, 'Pasta tonight?', 'Reply');
  await sendMessage(adaPhone, 'Yes please');
  await expect.poll(() => listMessages(ada, conversationId)).toHaveLength(5);

  await benPhone.goOnline();
  await expect(benPhone.getText('Yes please')).toBeVisible();
  await expect(benPhone.getText('Pasta tonight?')).toHaveCount(2);
  await expect(benPhone.getText('👍 1')).toBeVisible();
  await expect(getBubble(benPhone, 'Home at seven')).toContainText('Edited');
  await expect(benPhone.getText('Message deleted')).toBeVisible();
  await expect(benPhone.getText('Wrong chat')).toBeHidden();
});

test('a message can be copied', async ({ stack, openPhone }) => {
  const { ben } = await createContacts(stack);
  const phone = await openPhone(ben, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openChat(phone, 'Ada');
  await chooseMessageAction(phone, 'Hello', 'Copy');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe('Hello');
});

test('a draft and recent history survive a restart offline', async ({ stack, openPhone }) => {
  const { ben } = await createContacts(stack);
  const phone = await openPhone(ben);
  await openChat(phone, 'Ada');
  await expect(phone.getText('Hello')).toBeVisible();
  await phone.fillField('Message', 'Half a thought');
  await phone.goOffline();
  await phone.restartApp();

  await phone.tapTab('Chats');
  await expect(getChatRow(phone, 'Ada')).toContainText('Draft: Half a thought');
  await openChat(phone, 'Ada');
  await expect(phone.getText('Hello')).toBeVisible();
  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('scrolling back loads the history to its start', async ({ stack, openPhone }) => {
  const { ada, conversationId } = await createContacts(stack);
  await appendNotes(ada, conversationId, 130);
  const phone = await openPhone(ada);
  await openChat(phone, 'Ben');
  await expect(phone.getText('Note 130')).toBeInViewport();

  await phone.page.mouse.move(100, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.getText('Hello')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await phone.tapButton('Go to the latest message');
  await expect(phone.getText('Note 130')).toBeInViewport();
});

test('a link with a seq opens the conversation at that message', async ({ stack, openPhone }) => {
  const { ada, conversationId } = await createContacts(stack);
  await appendNotes(ada, conversationId, 400);
  const phone = await openPhone(ada);
  await phone.openLink(`/conversations/${conversationId}?seq=90`);
  await expect(phone.getText('Note 90')).toBeInViewport();

  await sendMessage(phone, 'Back to now');
  await expect(phone.getText('Back to now')).toBeInViewport();
});

test('many unread messages open at the first of them', async ({ stack, openPhone }) => {
  const { ada, ben, conversationId } = await createContacts(stack);
  await appendNotes(ada, conversationId, 80);
  const phone = await openPhone(ben);
  await expectTabBadge(phone, 80);
  await openChat(phone, 'Ada');
  await expect(phone.getText('New messages')).toBeInViewport();
});

test.describe('notifications', () => {
  test('a new message raises one, which opens the conversation', async ({ stack, openPhone }) => {
    const { ada, ben, conversationId } = await createContacts(stack);
    const phone = await openPhone(ben);
    await expectTabBadge(phone, 1);
    await sendTextAs(ada, conversationId, 'Dinner is ready');
    await expectTabBadge(phone, 2);

    await phone.notifications.getByText('Dinner is ready').click();
    await expect(getBubble(phone, 'Hello')).toBeVisible();
    await phone.tapButton('Back');
    await expectTabBadge(phone, 0);
  });

  test('reading a conversation dismisses it on every device', async ({ stack, openPhone }) => {
    const { ada, ben, conversationId } = await createContacts(stack);
    const phone = await openPhone(ben);
    await expectTabBadge(phone, 1);
    await sendTextAs(ada, conversationId, 'Dinner is ready');
    await expect(phone.notifications).toContainText('Dinner is ready');

    await openChat(await openPhone(ben), 'Ada');
    await expect(phone.notifications).toHaveCount(0);
  });

  test('the conversation on screen raises none', async ({ stack, openPhone }) => {
    const { ada, ben, conversationId } = await createContacts(stack);
    const phone = await openPhone(ben);
    await openChat(phone, 'Ada');
    await sendTextAs(ada, conversationId, 'Dinner is ready');

    await expect(phone.getText('Dinner is ready')).toBeVisible();
    await expect(phone.notifications).toHaveCount(0);
  });

  test('a muted conversation raises none', async ({ stack, openPhone }) => {
    const { ada, ben, conversationId } = await createContacts(stack);
    const phone = await openPhone(ben);
    await openChat(phone, 'Ada');
    await phone.tapButton('Chat details');
    await phone.tapSwitch('Mute');
    await phone.tapButton('Back');
    await phone.tapButton('Back');
    await sendTextAs(ada, conversationId, 'Dinner is ready');

    await expect(getChatRow(phone, 'Ada, 1 unread, Muted')).toBeVisible();
    await expect(phone.notifications).toHaveCount(0);
  });

  test('the background task raises one without a socket', async ({ stack, openPhone }) => {
    const { ada, ben, conversationId } = await createContacts(stack);
    const phone = await openPhone(ben, { now: new Date().toISOString() });
    await expectTabBadge(phone, 1);
    await phone.page.routeWebSocket(/\/socket$/, (socket) => socket.close());
    await phone.restartApp();
    await sendTextAs(ada, conversationId, 'Dinner is ready');

    await phone.page.clock.fastForward('31:00');
    await expect(phone.notifications).toContainText('Dinner is ready');
  });
});

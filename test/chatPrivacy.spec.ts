import { createDirectChat, sendTextAs } from '../dev/server/chat/chatClient';
import {
  chooseMessageAction,
  createContacts,
  createNamedUser,
  getBubble,
  getChatRow,
  openChat,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';

const REFUSAL = "This person isn't accepting messages";

test('acceptance 7: a stranger lands in Requests, and cannot write after a decline', async ({
  stack,
  openPhone,
}) => {
  const ada = await createNamedUser(stack, 'Ada');
  const ben = await createNamedUser(stack, 'Ben');
  const benPhone = await openPhone(ben);
  await benPhone.tapTab('Chats');
  await benPhone.tapButton('Privacy settings');
  await benPhone.page.getByRole('radio', { name: 'Contacts only' }).click();
  await benPhone.tapButton('Back');

  const adaPhone = await openPhone(ada);
  await adaPhone.tapTab('Chats');
  await adaPhone.tapButton('New chat');
  await adaPhone.fillField('Name or @handle', `@${ben.session.user.handle}`);
  await adaPhone.tapButton(/^Ben/);
  await sendMessage(adaPhone, 'Hi, we met at the park');

  await expect(benPhone.page.getByRole('tab', { name: 'Requests (1)' })).toBeVisible();
  await expect(benPhone.getText('No chats yet')).toBeVisible();
  await benPhone.tapTab('Requests');
  await getChatRow(benPhone, 'Ada').click();
  await expect(benPhone.getText('Hi, we met at the park')).toBeVisible();
  await expect(benPhone.notifications).toHaveCount(0);
  const declined = benPhone.page.waitForResponse(/\/decline$/);
  await benPhone.tapButton('Decline');
  await expect(benPhone.getText('No requests')).toBeVisible();
  await declined;

  await sendMessage(adaPhone, 'Hello?');
  await expect(getBubble(adaPhone, REFUSAL).first()).toBeVisible();
  await expect(adaPhone.getButton('Retry')).toBeVisible();
  await expect(benPhone.getText('No requests')).toBeVisible();
});

test('an accepted request moves to the chat list and makes a contact', async ({
  stack,
  openPhone,
}) => {
  const ada = await createNamedUser(stack, 'Ada');
  const ben = await createNamedUser(stack, 'Ben');
  const phone = await openPhone(ben);
  await phone.tapTab('Chats');
  await sendTextAs(ada, await createDirectChat(ada, ben), 'Hello');
  await phone.notifications.getByText('Ada | Message request').click();
  await phone.tapButton('Accept');
  await phone.tapButton('Back');

  await expect(getChatRow(phone, 'Ada')).toBeVisible();
  await phone.tapButton('Privacy settings');
  await phone.tapButton(/^Contacts/);
  await phone.tapButton(/^Ada/);
  await phone.tapButton('Remove contact');
  await phone.tapButton('Remove contact');
  await expect(phone.getText('No contacts yet')).toBeVisible();
});

test('a message refused by a block goes through on Retry after unblocking', async ({
  stack,
  openPhone,
}) => {
  const { ada, ben } = await createContacts(stack);
  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Ada');
  for (const name of ['Chat details', 'Block', 'Block', 'Back', 'Back'])
    await benPhone.tapButton(name);

  const adaPhone = await openPhone(ada);
  await openChat(adaPhone, 'Ben');
  await sendMessage(adaPhone, 'Are you there?');
  await expect(adaPhone.getButton('Retry')).toBeVisible();

  const unblocked = benPhone.page.waitForResponse(/\/blocks\//);
  for (const name of ['Privacy settings', /^Blocked people/, 'Unblock Ada'])
    await benPhone.tapButton(name);
  await unblocked;
  await adaPhone.tapButton('Retry');
  await expect(benPhone.notifications).toContainText('Are you there?');
});

test('a reported message reaches the operator', async ({ stack, openPhone }) => {
  const { ben, conversationId } = await createContacts(stack);
  const phone = await openPhone(ben);
  await openChat(phone, 'Ada');
  await chooseMessageAction(phone, 'Hello', 'Report');
  await phone.selectOption('Reason', 'Harassment');
  await phone.tapButton('Send');

  await expect
    .poll(() => stack.standIns.mailbox.listMail('operator@daycomb.test').at(-1)?.text)
    .toContain(conversationId);
});

test("a new name, handle and photo reach a contact's phone", async ({ stack, openPhone }) => {
  const { ada, ben } = await createContacts(stack);
  const adaPhone = await openPhone(ada);
  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Ada');
  const handle = `${ada.session.user.handle}_new`;

  await adaPhone.tapTab('Chats');
  await adaPhone.tapButton('Profile');
  const photo = { name: 'me.png', mimeType: 'image/png', buffer: await benPhone.page.screenshot() };
  adaPhone.page.once('filechooser', (chooser) => chooser.setFiles(photo));
  await adaPhone.tapButton('Add a photo');
  await adaPhone.tapButton(/library/i);
  await expect(adaPhone.getButton('Change photo')).toBeVisible();
  await adaPhone.fillField('Name', 'Ada King');
  await adaPhone.fillField('Handle', handle);
  await adaPhone.tapButton('Save');

  await expect(benPhone.getText(`@${handle}`)).toBeVisible();
  await benPhone.tapButton('Back');
  await expect(getChatRow(benPhone, 'Ada King').locator('img')).toBeVisible();
});

import { createGroupChat, sendTextAs } from '../dev/server/chat/chatClient';
import {
  createContacts,
  createNamedUser,
  getBubble,
  getChatRow,
  openChat,
  sendMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';

test('a new group adds a contact and invites a stranger', async ({ stack, openPhone }) => {
  const { ada } = await createContacts(stack);
  const cleo = await createNamedUser(stack, 'Cleo');
  const adaPhone = await openPhone(ada);
  const cleoPhone = await openPhone(cleo);

  await adaPhone.tapTab('Chats');
  await adaPhone.tapButton('New chat');
  await adaPhone.tapButton('New group');
  await adaPhone.fillField('Group name', 'Allotment');
  await adaPhone.openField('Members');
  await adaPhone.dialog.getByRole('checkbox', { name: 'Ben' }).click();
  await adaPhone.fillField('Name or @handle', cleo.session.user.handle);
  await adaPhone.dialog.getByRole('checkbox', { name: 'Cleo' }).click();
  await adaPhone.tapButton('Done');
  await adaPhone.tapButton('Create');
  await expect(adaPhone.getText('2 members')).toBeVisible();
  await sendMessage(adaPhone, 'Beans are up');

  await expect(cleoPhone.notifications).toContainText('Ada invited you to this group');
  await cleoPhone.tapTab('Chats');
  await cleoPhone.tapTab('Requests');
  await getChatRow(cleoPhone, 'Allotment').click();
  await cleoPhone.tapButton('Accept');
  await expect(getBubble(cleoPhone, 'Beans are up')).toContainText('Ada');
  await expect(adaPhone.getText('3 members')).toBeVisible();
  await expect(getBubble(adaPhone, 'Beans are up')).toContainText('Read by 1');
});

test('a promoted admin renames the group, adds a person and removes another', async ({
  stack,
  openPhone,
}) => {
  const { ada, ben } = await createContacts(stack);
  const cleo = await createNamedUser(stack, 'Cleo');
  await createGroupChat(ada, 'Allotment', [ben]);
  const adaPhone = await openPhone(ada);
  await openChat(adaPhone, 'Allotment');
  for (const name of ['Chat details', /^Members/, /^Ben/, 'Make admin'])
    await adaPhone.tapButton(name);

  const benPhone = await openPhone(ben);
  await openChat(benPhone, 'Allotment');
  await benPhone.tapButton('Chat details');
  await benPhone.tapButton('Rename group');
  await benPhone.fillField('Group name', 'Plot 9');
  await benPhone.tapButton('Save');
  await expect(adaPhone.getText('Plot 9')).toBeVisible();

  await benPhone.tapButton('Add people');
  await benPhone.fillField('Name or @handle', cleo.session.user.handle);
  await benPhone.dialog.getByRole('checkbox', { name: 'Cleo' }).click();
  await benPhone.tapButton('Done');
  await expect(adaPhone.getButton(/^Cleo/)).toContainText('Invited');

  for (const name of [/^Members/, /^Ada/, 'Remove from group', 'Remove from group'])
    await benPhone.tapButton(name);
  await expect(adaPhone.getText('No longer available')).toBeVisible();
});

test('leaving removes the group from the chat list', async ({ stack, openPhone }) => {
  const { ada, ben } = await createContacts(stack);
  await createGroupChat(ada, 'Allotment', [ben]);
  const phone = await openPhone(ben);
  await openChat(phone, 'Allotment');
  for (const name of ['Chat details', 'Leave group', 'Leave group']) await phone.tapButton(name);

  await expect(getChatRow(phone, 'Ada')).toBeVisible();
  await expect(getChatRow(phone, 'Allotment')).toBeHidden();
});

test("a blocked member's message is folded away", async ({ stack, openPhone }) => {
  const { ada, ben } = await createContacts(stack);
  await sendTextAs(ada, await createGroupChat(ada, 'Allotment', [ben]), 'Beans are up');
  await ben.call('PUT', `/blocks/${ada.id}`);
  const phone = await openPhone(ben);
  await openChat(phone, 'Allotment');

  await expect(phone.getButton('Show blocked message')).toBeVisible();
  await expect(phone.getText('Beans are up')).toBeHidden();
  await phone.tapButton('Show blocked message');
  await expect(phone.getText('Beans are up')).toBeVisible();
});

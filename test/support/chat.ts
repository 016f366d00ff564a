import { expect } from '@playwright/test';
import { createAcceptedChat } from '../../dev/server/chat/chatClient';
import type { Stack } from '../../dev/web/stack';
import type { Phone } from './phone';

export async function createNamedUser(stack: Stack, displayName: string) {
  const user = await stack.createUser();
  await user.call('PATCH', '/me', { displayName });
  return user;
}

/** Ada and Ben are contacts. Their conversation holds "Hello" from Ada. */
export async function createContacts(stack: Stack) {
  const ada = await createNamedUser(stack, 'Ada');
  const ben = await createNamedUser(stack, 'Ben');
  return { ada, ben, conversationId: await createAcceptedChat(ada, ben) };
}

export function getChatRow(phone: Phone, title: string) {
  return phone.getButton(new RegExp(`^${title}, `));
}

export function getBubble(phone: Phone, text: string) {
  return phone.page
    .getByRole('button')
    .filter({ has: phone.page.getByText(text, { exact: true }) });
}

export async function openChat(phone: Phone, title: string) {
  await phone.tapTab('Chats');
  await getChatRow(phone, title).click();
}

export async function sendMessage(phone: Phone, text: string) {
  await phone.fillField('Message', text);
  await phone.tapButton('Send');
}

export async function chooseMessageAction(phone: Phone, text: string, action: string) {
  await getBubble(phone, text).first().click();
  await phone.dialog.getByRole('button', { name: action, exact: true }).click();
}

export function expectTabBadge(phone: Phone, count: number) {
  const name = count > 0 ? `Chats, ${count} new` : 'Chats';
  return expect(phone.page.getByRole('tab', { name, exact: true })).toBeVisible();
}

import { createAcceptedChat, createGroupChat } from '../dev/server/chat/chatClient';
import { getSamplePlace } from '../dev/server/travel/gazetteer';
import { addEvent, sendCard, WEEKLY } from '../server/test/sharing/support';
import { NOW } from './calendarSupport';
import { createContacts, createNamedUser, openChat } from './support/chat';
import { expect, test } from './support/fixtures';

async function openFamilyPhones(openPhone, stack) {
  const contacts = await createContacts(stack);
  const groupId = await createGroupChat(contacts.ada, 'Family', [contacts.ben]);
  const adaPhone = await openPhone(contacts.ada, { now: NOW });
  const benPhone = await openPhone(contacts.ben, { now: NOW });
  return { ...contacts, groupId, adaPhone, benPhone };
}

async function tapButtons(phone, ...names) {
  for (const name of names) await phone.tapButton(name);
}

/** The alerts that are scheduled for the day of `NOW`, such as `reminder 15:05`. */
function pollAlerts(phone) {
  return expect.poll(async () =>
    (await phone.listPendingReminders())
      .filter(({ kind, fireAt }) => kind !== 'notice' && fireAt.startsWith(NOW.slice(0, 10)))
      .map(({ kind, fireAt }) => `${kind} ${fireAt.slice(11, 16)}`)
      .sort(),
  );
}

test('acceptance 8: a group member who joins from the card appears as accepted', async ({
  openPhone,
  stack,
}) => {
  const { ada, adaPhone, benPhone } = await openFamilyPhones(openPhone, stack);
  await addEvent(ada);
  await openChat(benPhone, 'Family');
  await tapButtons(adaPhone, /Swimming/, 'More', 'Invite a chat', 'Family');

  await benPhone.tapButton('Join');

  await expect(benPhone.getText('You joined')).toBeVisible();
  await adaPhone.tapButton('Open');
  await expect(adaPhone.page.getByRole('group', { name: 'Ben: Accepted' })).toBeVisible();
});

test('an invitee has their own reminders, and loses them when the event is deleted', async ({
  openPhone,
  stack,
}) => {
  const { adaPhone, benPhone } = await openFamilyPhones(openPhone, stack);
  await openChat(benPhone, 'Ada');
  await tapButtons(adaPhone, 'Add', 'Event');
  await adaPhone.fillField('Title', 'Lunch');
  await adaPhone.toggleOptions('Invitees', ['Ben']);
  await adaPhone.tapButton('Save');

  await tapButtons(benPhone, 'Join', 'Open', 'My settings');
  await benPhone.toggleOptions('Reminders', [/^30 min/]);
  await tapButtons(benPhone, 'Save', 'Back');
  await pollAlerts(benPhone).toEqual(['reminder 12:30', 'reminder 12:50']);
  await pollAlerts(adaPhone).toEqual(['reminder 12:50']);

  await tapButtons(adaPhone, /Lunch/, 'More', 'Delete event', 'Delete');
  await expect(benPhone.getText('No longer available')).toBeVisible();
  await pollAlerts(benPhone).toEqual([]);
});

test("a card's link opens it, and Join adds the user to the group", async ({
  openPhone,
  stack,
}) => {
  const { ada, ben } = await createContacts(stack);
  const cleo = await createNamedUser(stack, 'Cleo');
  const conversationId = await createAcceptedChat(ada, cleo);
  const targetId = await createGroupChat(ada, 'Book club', [ben]);
  const cardId = await sendCard(ada, { conversationId, type: 'group', targetId });
  const phone = await openPhone(cleo);

  await phone.openLink(`/invitations/${cardId}`);
  await tapButtons(phone, 'Join', 'Open');

  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(phone.getText('Book club')).toBeVisible();
});

test("a shared calendar's changes reach every member until they are removed", async ({
  openPhone,
  stack,
}) => {
  const { adaPhone, benPhone } = await openFamilyPhones(openPhone, stack);
  await openChat(benPhone, 'Ada');
  await adaPhone.tapTab('Calendar');
  await tapButtons(adaPhone, 'Shared calendars', 'New calendar');
  await adaPhone.fillField('Name', 'Home');
  await tapButtons(adaPhone, 'Save', 'New event');
  await adaPhone.fillField('Title', 'Boiler service');
  await tapButtons(adaPhone, 'Save', 'Invite people');
  await adaPhone.dialog.getByRole('checkbox', { name: 'Ben' }).click();
  await tapButtons(adaPhone, 'Done', 'See, add and change events');

  await tapButtons(benPhone, 'Join', 'Open', /Boiler service/, 'Edit');
  await benPhone.pickDateOrTime('Starts time', '17:00');
  await benPhone.tapButton('Save');
  await pollAlerts(adaPhone).toEqual(['reminder 16:50']);
  await pollAlerts(benPhone).toEqual(['reminder 16:50']);

  await tapButtons(adaPhone, /^Ben/, 'Remove from calendar', 'Remove');
  await expect(benPhone.getText('No longer available')).toBeVisible();
  await pollAlerts(benPhone).toEqual([]);
});

test("hand-over: the first to answer gets the alerts, and the sender's are cancelled", async ({
  openPhone,
  stack,
}) => {
  const { ada, adaPhone, benPhone } = await openFamilyPhones(openPhone, stack);
  const adaAlerts = ['leave_now 14:45', 'reminder 14:15'];
  const pickUp = { title: 'School pick-up', reminders: [60], travelAlert: true };
  await addEvent(ada, { ...pickUp, ...WEEKLY, ...getSamplePlace('school') });
  await pollAlerts(adaPhone).toEqual(adaAlerts);
  await openChat(benPhone, 'Family');
  await tapButtons(adaPhone, /^15:15/, 'More', 'Hand over this date', 'Family');

  await benPhone.tapButton("I'll do it");

  await expect(benPhone.getText('You have it')).toBeVisible();
  await expect(adaPhone.getText('Ben has it')).toBeVisible();
  await pollAlerts(benPhone).toEqual(['leave_now 14:45', 'reminder 15:05']);
  await pollAlerts(adaPhone).toEqual([]);

  await tapButtons(benPhone, 'Open', 'Hand back');
  await benPhone.dialog.getByRole('button', { name: 'Hand back' }).click();
  await expect(adaPhone.getText('Ben handed back School pick-up')).toBeVisible();
  await pollAlerts(adaPhone).toEqual(adaAlerts);
  await pollAlerts(benPhone).toEqual([]);
});

test('a card sent from the composer can be declined, then joined, then left', async ({
  openPhone,
  stack,
}) => {
  const { ada, adaPhone, benPhone } = await openFamilyPhones(openPhone, stack);
  await addEvent(ada);
  await openChat(adaPhone, 'Family');
  await openChat(benPhone, 'Family');
  await tapButtons(adaPhone, 'Attach', 'Send an invite card', /^Swimming/, 'Open');

  await benPhone.tapButton('Decline');
  await expect(adaPhone.page.getByRole('group', { name: 'Ben: Declined' })).toBeVisible();
  await benPhone.tapButton('Join');
  await pollAlerts(benPhone).toEqual(['reminder 15:05']);
  await tapButtons(benPhone, 'Open', 'More', 'Leave event', 'Leave');

  await expect(benPhone.getText('You declined')).toBeVisible();
  await pollAlerts(benPhone).toEqual([]);
});

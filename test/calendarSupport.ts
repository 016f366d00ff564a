import { createEventInput } from '../server/test/calendar/support';

/** Tuesday 2 March 2027, the day of the events that `createUserWithEvents` makes by default. */
export const NOW = '2027-03-02T12:05:00Z';

export async function createUserWithEvents(stack, ...events) {
  const user = await stack.createUser();
  for (const fields of events) await user.call('POST', '/events', createEventInput(fields));
  return user;
}

export async function importFile(phone, text) {
  await phone.tapButton('Settings');
  await phone.tapButton('Import or export calendar');
  const chooserOpened = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Import a calendar file');
  await (
    await chooserOpened
  ).setFiles({ name: 'export.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

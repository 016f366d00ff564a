import { profileKind } from '@daycomb/core/chat';
import { expect, test } from 'vitest';
import { uploadImage } from '../business/support';
import { setUpTestServer } from '../support/testServer';
import { createAcceptedChat, createDirectChat, createGroupChat, sendTextAs } from './support';

const server = setUpTestServer();

/** What a new user can read of another's photo once `connectUsers` has run. */
async function readAvatarAfter(connectUsers) {
  const [viewer, subject] = await Promise.all([server.createUser(), server.createUser()]);
  const avatarKey = await uploadImage(subject);
  await subject.call('PUT', '/me/avatar', { avatarKey });

  await connectUsers(viewer, subject);

  const profile = (await viewer.listRecords(profileKind)).find(({ id }) => id === subject.id);
  const { status } = await viewer.request('GET', `/media/${avatarKey}`);
  return { hasKey: profile.avatarKey === avatarKey, status };
}

test.each([
  ['opening a chat with', createDirectChat],
  ['inviting', (viewer, subject) => createGroupChat(viewer, 'Quiz', [subject])],
  ['blocking', (viewer, subject) => viewer.call('PUT', `/blocks/${subject.id}`)],
])('%s a stranger does not disclose their photo', async (_name, connectUsers) => {
  expect(await readAvatarAfter(connectUsers)).toEqual({ hasKey: false, status: 404 });
});

test.each([
  ['accepts a request', createAcceptedChat],
  ['sends a group invitation', (viewer, subject) => createGroupChat(subject, 'Quiz', [viewer])],
  [
    'sends a request',
    async (viewer, subject) => sendTextAs(subject, await createDirectChat(subject, viewer), 'Hi'),
  ],
])('a user who %s shows their photo', async (_name, connectUsers) => {
  expect(await readAvatarAfter(connectUsers)).toEqual({ hasKey: true, status: 200 });
});

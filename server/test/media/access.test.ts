import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@daycomb/core/time';
import { describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { connectChatSocket } from '../../../dev/server/chat/chatClient';
import { deleteOrphanedMediaTask, ORPHAN_RETENTION_DAYS } from '../../src/media/cleanup';
import { getObjectName } from '../../src/media/objects';
import { mediaFiles } from '../../src/media/tables';
import { createTeam, uploadImage } from '../business/support';
import { createActiveGroup, createUsers } from '../sharing/support';
import { setUpTestServer } from '../support/testServer';
import { signMedia, uploadMedia } from './support';

const WORKER_WAIT = { timeout: 15_000 };

const server = setUpTestServer();

async function findMediaRow(key: string) {
  const rows = await server.context.db.select().from(mediaFiles);
  return rows.find((row) => row.key === key);
}

async function sendAttachment(sender, conversationId: string, attachmentKey: string) {
  const socket = await connectChatSocket(sender);
  const message = { conversationId, clientId: randomUUID(), kind: 'file', attachmentKey };
  return socket.sendMessage(message).finally(() => socket.close());
}

async function uploadFile() {
  const uploader = await server.createUser();
  const { body } = await uploadMedia(uploader, 'file', 'content');
  return { uploader, key: body.key };
}

async function shareFileInGroup() {
  const { uploader, key } = await uploadFile();
  const member = await server.createUser();
  const groupId = await createActiveGroup(uploader, [member]);
  await sendAttachment(uploader, groupId, key);
  return { uploader, member, groupId, key };
}

describe('a signed URL', () => {
  test('is given to a viewer of a row that references the file', async () => {
    const { member, key } = await shareFileInGroup();
    expect((await fetch((await signMedia(member, key)).url)).status).toBe(200);
  });

  test('is not given to a stranger', async () => {
    const { key } = await shareFileInGroup();
    const stranger = await server.createUser();
    expect((await stranger.request('GET', `/media/${key}`)).status).toBe(404);
  });

  test('is not given to a former viewer', async () => {
    const { member, groupId, key } = await shareFileInGroup();
    await member.call('POST', `/conversations/${groupId}/leave`);
    expect((await member.request('GET', `/media/${key}`)).status).toBe(404);
  });

  test('expires', async () => {
    const { uploader, key } = await uploadFile();
    const { url } = await signMedia(uploader, key);
    server.advanceClock(11 * 60_000);
    expect((await fetch(url)).status).toBe(403);
  });

  test('is valid for one key only', async () => {
    const [first, second] = [await uploadFile(), await uploadFile()];
    const { url } = await signMedia(first.uploader, first.key);
    expect((await fetch(url.replace(first.key, second.key))).status).toBe(403);
  });
});

test('an upload requires an access token', async () => {
  expect((await uploadMedia(new ApiClient(server.url), 'file', 'content')).status).toBe(401);
});

test("a user cannot attach another user's key", async () => {
  const { key } = await uploadFile();
  const [sender, member] = await createUsers(server, 2);
  const groupId = await createActiveGroup(sender, [member]);
  expect(await sendAttachment(sender, groupId, key)).toMatchObject({
    error: { code: 'not_found' },
  });
});

describe('cleanup', () => {
  async function runCleanupAfter(dayCount: number) {
    server.advanceClock(dayCount * DAY_MS);
    await deleteOrphanedMediaTask.run(server.context);
  }

  test('removes the bytes of an old orphan', async () => {
    const { key } = await uploadFile();
    const objectName = getObjectName((await findMediaRow(key)).objectId, 'full');
    const remove = vi.spyOn(server.context.adapters.mediaStore, 'remove');
    await runCleanupAfter(ORPHAN_RETENTION_DAYS + 1);
    await vi.waitFor(() => expect(remove).toHaveBeenCalledWith(objectName), WORKER_WAIT);
  });

  test('keeps an orphan whose reference may still be on its way', async () => {
    const { key } = await uploadFile();
    await runCleanupAfter(ORPHAN_RETENTION_DAYS - 1);
    expect(await findMediaRow(key)).toBeDefined();
  });

  test('keeps a referenced file', async () => {
    const { key } = await shareFileInGroup();
    await runCleanupAfter(ORPHAN_RETENTION_DAYS + 1);
    expect(await findMediaRow(key)).toBeDefined();
  });

  test("keeps a deleted worker's job photos for the business", async () => {
    const { owner, worker, job } = await createTeam(server);
    const storageKey = await uploadImage(worker);
    await worker.call('POST', '/job-photos', { id: randomUUID(), jobId: job.id, storageKey });
    await worker.call('DELETE', '/account');
    await runCleanupAfter(0);
    expect((await fetch((await signMedia(owner, storageKey)).url)).status).toBe(200);
  });

  test("deletes a deleted account's attachments at once", async () => {
    const { uploader, key } = await shareFileInGroup();
    await uploader.call('DELETE', '/account');
    await expect.poll(() => findMediaRow(key), WORKER_WAIT).toBeUndefined();
  });
});

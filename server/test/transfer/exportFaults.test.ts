import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createImage, uploadMedia } from '../media/support';
import { setUpTestServer } from '../support/testServer';

let storedContent: Readable;
const mediaStore = {
  async write(_objectName: string, content: Readable) {
    await readBuffer(content);
  },
  read: async () => storedContent,
  remove: async () => undefined,
};
const server = setUpTestServer({ adapters: { mediaStore } });

/** Exports an account whose profile photo is read from `content`. */
async function startExport(content: Readable) {
  storedContent = content;
  const user = await server.createUser();
  const { body } = await uploadMedia(user, 'image', await createImage(8, 8).jpeg().toBuffer());
  await user.call('PUT', '/me/avatar', { avatarKey: body.key });
  const headers = { authorization: `Bearer ${user.accessToken}` };
  return fetch(`${server.url}/exports/account.zip`, { headers });
}

test('a media store failure fails the download rather than shortening it', async () => {
  const failingContent = new Readable({
    read() {
      this.destroy(new Error('connection reset'));
    },
  });
  const download = startExport(failingContent).then((response) => response.arrayBuffer());
  await expect(download).rejects.toThrow(/terminated|fetch failed/);
});

test('a cancelled download closes the file that it was reading', async () => {
  const stalledContent = new Readable({ read: () => undefined });
  const response = await startExport(stalledContent);

  await response.body?.cancel();

  await expect.poll(() => stalledContent.destroyed, { timeout: 5000 }).toBe(true);
});

import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { listMessages } from '../dev/server/chat/chatClient';
import { getLaunchOptions } from '../dev/web/browser';
import { createImage, downloadBytes, signMedia } from '../server/test/media/support';
import { createContacts, openChat, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';

test.use({
  launchOptions: { ...getLaunchOptions(), args: ['--use-fake-device-for-media-stream'] },
});

async function openConversation(openPhone, stack) {
  const contacts = await createContacts(stack);
  const adaPhone = await openPhone(contacts.ada, { permissions: ['camera'] });
  const benPhone = await openPhone(contacts.ben);
  await openChat(adaPhone, 'Ben');
  await openChat(benPhone, 'Ada');
  return { ...contacts, adaPhone, benPhone };
}

async function attachFromPicker(phone, source, file) {
  await phone.tapButton('Attach');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(source),
  ]);
  await chooser.setFiles(file);
}

async function attachRotatedPhoto(phone) {
  const buffer = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await attachFromPicker(phone, 'Choose from library', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

function getThumbnail(phone) {
  return phone.getButton('Photo').locator('img');
}

test('a photo, a file and a link reach the other phone and open there', async ({
  openPhone,
  stack,
}) => {
  const { adaPhone, benPhone } = await openConversation(openPhone, stack);

  await attachRotatedPhoto(adaPhone);
  await benPhone.tapButton('Photo');
  await expect(benPhone.page.getByRole('img', { name: 'Photo' }).last()).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
  await benPhone.tapButton('Zoom');
  await benPhone.tapButton('Back');

  const file = { name: 'Packing list.txt', mimeType: 'text/plain', buffer: Buffer.from('Towels') };
  await attachFromPicker(adaPhone, 'Choose a file', file);
  const [download] = await Promise.all([
    benPhone.page.waitForEvent('download'),
    benPhone.tapButton(/^Packing list\.txt/),
  ]);
  expect(download.suggestedFilename()).toBe('Packing list.txt');
  expect(await text(await download.createReadStream())).toBe('Towels');

  await sendMessage(adaPhone, `Times are at ${stack.url}/dev/web/lido.`);
  await benPhone.page.getByRole('link', { name: /^Riverside Lido/ }).click();
  await expect(benPhone.page.frameLocator('iframe').getByRole('heading')).toHaveText(
    'Riverside Lido',
  );
  await benPhone.tapButton('Back');
  await expect(benPhone.getButton('Attach')).toBeVisible();
});

test('a photo attached offline survives a restart and is sent once', async ({
  openPhone,
  stack,
}) => {
  const { ben, conversationId, adaPhone, benPhone } = await openConversation(openPhone, stack);
  await adaPhone.goOffline();
  await attachRotatedPhoto(adaPhone);
  await expect(adaPhone.getButton('Retry upload')).toBeVisible();

  await adaPhone.restartApp();
  await openChat(adaPhone, 'Ben');
  await expect(getThumbnail(adaPhone)).toHaveJSProperty('naturalWidth', 1536);
  await adaPhone.goOnline();

  await expect(getThumbnail(benPhone)).toHaveCount(1);
  const [, { attachmentKey }] = await listMessages(ben, conversationId);
  const { url } = await signMedia(ben, attachmentKey);
  const metadata = await sharp(await downloadBytes(url)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
});

test('a photo chosen as a file arrives without its GPS tags', async ({ openPhone, stack }) => {
  const { ben, conversationId, adaPhone } = await openConversation(openPhone, stack);
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
  const buffer = await createImage(64, 48).withExif({ IFD3: gpsTags }).jpeg().toBuffer();

  await attachFromPicker(adaPhone, 'Choose a file', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  await expect.poll(() => listMessages(ben, conversationId)).toHaveLength(2);
  const [, { attachmentKey }] = await listMessages(ben, conversationId);
  const { url } = await signMedia(ben, attachmentKey);
  expect((await sharp(await downloadBytes(url)).metadata()).exif).toBeUndefined();
});

test('a camera photo that was received stays visible offline', async ({ openPhone, stack }) => {
  const { adaPhone, benPhone } = await openConversation(openPhone, stack);
  for (const name of ['Attach', 'Take a photo', 'Take photo', 'Use photo']) {
    await adaPhone.tapButton(name);
  }
  await expect(getThumbnail(benPhone)).toBeVisible();

  await benPhone.goOffline();
  await benPhone.restartApp();
  await openChat(benPhone, 'Ada');

  await expect(getThumbnail(benPhone)).toHaveJSProperty('naturalWidth', 640);
});

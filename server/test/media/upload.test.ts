import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { MAX_MEDIA_BYTES } from '@daycomb/core/media';
import axios from 'axios';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createImage, downloadBytes, signMedia, uploadMedia } from './support';

const SVG_WITH_SCRIPT = '<svg xmlns="http://www.w3.org/2000/svg"><script>close()</script></svg>';

const server = setUpTestServer();

async function uploadAndSign(kind: 'image' | 'file', content: Buffer | string) {
  const user = await server.createUser();
  const { body } = await uploadMedia(user, kind, content);
  return signMedia(user, body.key);
}

describe('images', () => {
  test('a 4032x3024 photo with orientation 6 becomes an upright 1536x2048 JPEG without EXIF', async () => {
    const photo = await createImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { url } = await uploadAndSign('image', photo);

    const metadata = await sharp(await downloadBytes(url)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
    expect(metadata.exif).toBeUndefined();
  });

  test('the thumbnail is 640 pixels on its long side', async () => {
    const photo = await createImage(2000, 1000).jpeg().toBuffer();
    const { thumbnailUrl } = await uploadAndSign('image', photo);
    const metadata = await sharp(await downloadBytes(thumbnailUrl)).metadata();
    expect(metadata).toMatchObject({ width: 640, height: 320 });
  });

  test('a small PNG keeps its size and transparency', async () => {
    const logo = await createImage(300, 100).ensureAlpha(0.5).png().toBuffer();
    const { url } = await uploadAndSign('image', logo);
    const metadata = await sharp(await downloadBytes(url)).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 300, hasAlpha: true });
  });

  test.each([
    ['an SVG', SVG_WITH_SCRIPT],
    ['an empty body', ''],
    ['a truncated JPEG', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ])('%s is refused as an image', async (_description, content) => {
    const { status } = await uploadMedia(await server.createUser(), 'image', content);
    expect(status).toBe(400);
  });
});

describe('files', () => {
  test('a file is returned byte for byte', async () => {
    const content = randomBytes(200_000);
    const { url } = await uploadAndSign('file', content);
    expect(content.equals(await downloadBytes(url))).toBe(true);
  });

  test.each([
    ['text/html', '<script>close()</script>'],
    ['image/svg+xml', SVG_WITH_SCRIPT],
  ])('%s is served as an inert download', async (contentType, content) => {
    const user = await server.createUser();
    const headers = { 'content-type': contentType };
    const { key } = await user.call<{ key: string }>('POST', '/media', content, headers);

    const response = await fetch((await signMedia(user, key)).url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('size limit', () => {
  test.each([
    [MAX_MEDIA_BYTES, 200],
    [MAX_MEDIA_BYTES + 1, 413],
  ])('a body of %i bytes gets status %i', async (sizeBytes, expectedStatus) => {
    const user = await server.createUser();
    const { status } = await uploadMedia(user, 'file', Buffer.alloc(sizeBytes));
    expect(status).toBe(expectedStatus);
  });

  test('a chunked body without Content-Length is cut off', async () => {
    const user = await server.createUser();
    const chunks = Array(52).fill(Buffer.alloc(1024 * 1024));
    const { status } = await axios.post(`${server.url}/media`, Readable.from(chunks), {
      headers: { authorization: `Bearer ${user.accessToken}` },
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
    expect(status).toBe(413);
  });
});

describe('a repeated key', () => {
  test('succeeds and keeps the first content', async () => {
    const user = await server.createUser();
    const first = await uploadMedia(user, 'file', 'first');

    const second = await uploadMedia(user, 'file', 'replacement', first.body.key);

    const { url } = await signMedia(user, first.body.key);
    expect(second.body).toEqual(first.body);
    expect(String(await downloadBytes(url))).toBe('first');
  });

  test('is refused for another user', async () => {
    const { body } = await uploadMedia(await server.createUser(), 'file', 'first');
    const { status } = await uploadMedia(await server.createUser(), 'file', 'other', body.key);
    expect(status).toBe(409);
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '@/platform/files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { url: 'https://daycomb.test/media', headers: { Authorization: 'Bearer token' } };

test('a written file holds the text', async () => {
  const { uri } = await files.writeText('times.csv', 'text/csv', 'Zoë,90');

  expect(await new File(uri).text()).toBe('Zoë,90');
});

test('a file URI has no character that Android rejects', async () => {
  const { uri } = await files.download(REQUEST, 'Plan[2]|a^b.pdf');

  expect(uri).toMatch(/\/Plan_2__a_b\.pdf$/);
});

test('an upload reports its progress as a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200 });
  const onProgress = jest.fn();
  await files.upload({ uri: 'file:///cache/photo.jpg' }, REQUEST, onProgress);

  const [, options] = upload.mock.lastCall;
  options.onProgress({ bytesSent: 25, totalBytes: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('the share sheet receives the media type', async () => {
  await files.share({ uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
});

test('a picked file of unknown type is treated as binary', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/a', name: 'a' }] });

  expect((await files.pickFile()).mimeType).toBe('application/octet-stream');
});

test('a cancelled pick resolves to null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

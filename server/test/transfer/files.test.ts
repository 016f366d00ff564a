import { clientKind } from '@daycomb/core/business';
import { formatCsv } from '@daycomb/core/csv';
import { todoKind } from '@daycomb/core/todos';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@daycomb/core/transfer';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTestBusiness, type TestBusiness } from '../terminal/testBusiness';
import {
  CLIENTS_CSV,
  createLoopZip,
  createZip,
  importFile,
  requestImport,
  TICKTICK_CSV,
  TODOIST_CSV,
} from './fixtures';

const server = setUpTestServer();
let business: TestBusiness;

beforeAll(async () => {
  business = await createTestBusiness(server, 'pro');
});

function previewFile(content: string | Buffer) {
  return requestImport(business.owner, content, { businessId: business.id, isPreview: 'true' });
}

async function expectRefusal(content: string | Buffer, status: number, message: string) {
  expect(await previewFile(content)).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(message) } },
  });
}

test.each([
  ['semicolons', CLIENTS_CSV.replaceAll(',', ';')],
  ['tabs', CLIENTS_CSV.replaceAll(',', '\t')],
  ['a byte-order mark', `\ufeff${CLIENTS_CSV}`],
  ['upper-case headers', CLIENTS_CSV.replace(/.*/, (line) => line.toUpperCase())],
  ['empty rows', CLIENTS_CSV.replaceAll('\n', '\n\n,,,\n')],
  ['a title that is also a column name', `Customer\n\n${CLIENTS_CSV}`],
  ['a title with commas above semicolons', `Ours, all, May\n${CLIENTS_CSV.replaceAll(',', ';')}`],
  ['mixed line endings', CLIENTS_CSV.replace('\n', '\r\n')],
  ['CR line endings', CLIENTS_CSV.replaceAll('\n', '\r')],
  ['a repeated header', `${CLIENTS_CSV}Name,Email,Phone,Address\n`],
])('a file with %s gives the clients of the clean file', async (_, content) => {
  const { owner, id } = await createTestBusiness(server, 'pro');

  const report = await importFile(owner, content, { businessId: id });

  expect(report).toMatchObject({ importedCount: 2, rows: { skipped: [], changed: [] } });
  expect(await owner.listRecords(clientKind)).toContainEqual(
    expect.objectContaining({
      name: 'Zoë Marsh',
      email: 'zoe@example.com',
      phone: '+44 20 7946 0101',
      address: '4 Mill Lane',
    }),
  );
});

test('quoted cells and multi-byte characters survive chunk boundaries', async () => {
  const user = await server.createUser();
  const notes = Array.from(
    { length: 1500 },
    (_, index) => `${index} "é",\n${'🐝'.repeat(index % 60)}.`,
  );
  const rows = notes.map((text) => ['task', 'Feed bees', text]);

  await importFile(user, formatCsv(['TYPE', 'CONTENT', 'DESCRIPTION'], rows));

  const todos = await user.listRecords(todoKind);
  expect(todos.map((todo) => todo.notes).sort()).toEqual(notes.sort());
});

test.each(['latin1', 'utf16le'] as const)('%s text is refused as not UTF-8', async (encoding) => {
  await expectRefusal(Buffer.from(CLIENTS_CSV, encoding), 400, 'not UTF-8');
});

test('an unclosed quotation mark is refused with its row', async () => {
  await expectRefusal(CLIENTS_CSV.replace('Zoë', '"Zoë'), 400, 'Row 2 has a quotation mark');
});

test('a sheet of something else is refused', async () => {
  await expectRefusal('Name,Price\nTap washer,0.40\n', 400, 'not recognised');
});

test('an empty file is refused', async () => {
  await expectRefusal('', 400, 'empty');
});

test('Habits.csv alone asks for the whole zip', async () => {
  await expectRefusal('Position,Name,NumRepetitions,Interval\n001,Read,1,1', 400, 'whole zip');
});

test('a truncated zip is refused', async () => {
  await expectRefusal((await createLoopZip(['Read'])).subarray(0, 100), 400, 'damaged');
});

test('a file over 25 MB is refused', async () => {
  await expectRefusal(Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, '25 MB');
});

test('a small zip that unpacks to over 25 MB is refused', async () => {
  const zip = await createZip({ 'Habits.csv': Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a') });
  await expectRefusal(zip, 413, '25 MB');
});

test('a file with too many rows is refused', async () => {
  await expectRefusal(`Name\n${'Ann\n'.repeat(MAX_IMPORT_ROW_COUNT)}`, 413, '50,000 rows');
});

test('no corruption of a file causes a server error', async () => {
  const { owner, id } = await createTestBusiness(server, 'pro');
  const file = fc.constantFrom(CLIENTS_CSV, TODOIST_CSV, TICKTICK_CSV);
  const insertion = fc.constantFrom(
    '"',
    ',',
    '\n',
    '\0',
    '9999',
    '-',
    'every ',
    'x'.repeat(12_000),
  );
  await fc.assert(
    fc.asyncProperty(file, fc.nat(), insertion, async (text, position, inserted) => {
      const index = position % text.length;
      const content = text.slice(0, index) + inserted + text.slice(index);
      const { status } = await requestImport(owner, content, { businessId: id });
      expect([200, 400]).toContain(status);
    }),
    { seed: 7, numRuns: 100 },
  );
});

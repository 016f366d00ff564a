import { clientKind } from '@daycomb/core/business';
import { habitKind, habitLogKind } from '@daycomb/core/habits';
import { MAX_TODO_LIST_COUNT, todoKind, todoListKind } from '@daycomb/core/todos';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTestBusiness } from '../terminal/testBusiness';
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

describe.each([
  ['spreadsheet', CLIENTS_CSV],
  ['todoist', TODOIST_CSV],
  ['tickTick', TICKTICK_CSV],
  ['loop', await createLoopZip(['Read', 'Stretch'])],
])('a %s file', (source, content) => {
  test('is previewed without storing anything', async () => {
    const { owner, id } = await createTestBusiness(server, 'pro');
    const { cursor } = await owner.pullChanges();

    const preview = await importFile(owner, content, { businessId: id, isPreview: 'true' });

    expect(preview).toMatchObject({ source, importedCount: 2 });
    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
    expect(await importFile(owner, content, { businessId: id })).toEqual(preview);
  });

  test('adds nothing the second time', async () => {
    const { owner, id } = await createTestBusiness(server, 'pro');
    await importFile(owner, content, { businessId: id });
    const { cursor } = await owner.pullChanges();

    const report = await importFile(owner, content, { businessId: id });

    expect(report).toMatchObject({ importedCount: 0, existingCount: 2 });
    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
  });

  test('is stored once when two devices send it together', async () => {
    const { owner, id } = await createTestBusiness(server, 'pro');
    const reports = await Promise.all(
      [1, 2].map(() => importFile(owner, content, { businessId: id })),
    );
    expect(reports.map(({ importedCount }) => importedCount).sort()).toEqual([0, 2]);
  });
});

describe('to-dos', () => {
  test('go into the list of the same name, or a new one', async () => {
    const user = await server.createUser();
    await importFile(user, TICKTICK_CSV);
    const lists = await user.listRecords(todoListKind);
    expect(lists.map(({ name }) => name).sort()).toEqual(['Inbox', 'Kitchen']);
  });

  test('are not imported again after being renamed', async () => {
    const user = await server.createUser();
    await importFile(user, TODOIST_CSV);
    const [todo] = await user.listRecords(todoKind);
    await user.call('PATCH', `/todos/${todo?.id}`, { title: 'Renamed' });

    expect(await importFile(user, TODOIST_CSV)).toMatchObject({ importedCount: 0 });
  });

  test('beyond the limit on lists go into the first list, and are named', async () => {
    const rows = Array.from(
      { length: MAX_TODO_LIST_COUNT },
      (_, index) => `List ${index},Task ${index},0`,
    );
    const report = await importFile(
      await server.createUser(),
      ['List Name,Title,Status', ...rows].join('\n'),
    );
    expect(report.rows.changed).toMatchObject([
      { title: 'Task 199', detail: expect.stringContaining('first list') },
    ]);
  });
});

describe('habits', () => {
  const SIX_NAMES = ['Read', 'Stretch', 'Walk', 'Floss', 'Sketch', 'Swim'];

  test('beyond the Free plan are named, while archived ones come in', async () => {
    const user = await server.createUser();

    const report = await importFile(user, await createLoopZip([...SIX_NAMES, 'Old diary']));

    expect(report).toMatchObject({ importedCount: 6, isPlanLimited: true });
    expect(report.rows.skipped).toMatchObject([
      { title: 'Swim', detail: expect.stringContaining('up to 5 habits') },
    ]);
    expect(await user.listRecords(habitKind)).toHaveLength(6);
  });

  test('that the plan left out come in after an upgrade', async () => {
    const user = await server.createUser();
    await importFile(user, await createLoopZip(SIX_NAMES));
    await user.call('POST', '/dev/session', { handle: user.session.user.handle, plan: 'pro' });

    const report = await importFile(user, await createLoopZip(SIX_NAMES));

    expect(report).toMatchObject({ importedCount: 1, existingCount: 5, isPlanLimited: false });
  });

  test('gain only the new days of a later export', async () => {
    const user = await server.createUser();
    await importFile(user, await createLoopZip(['Read'], ['2026-03-01']));

    const report = await importFile(
      user,
      await createLoopZip(['Read'], ['2026-03-02', '2026-03-01']),
    );

    expect(report.tickCount).toBe(1);
    expect(await user.listRecords(habitLogKind)).toMatchObject([{ count: 1 }, { count: 1 }]);
  });

  test('take their history from the top-level file even if a comma shifts its header', async () => {
    const zip = await createZip({
      'Habits.csv': 'Position,Name,NumRepetitions,Interval\n001,"Eat, slowly",1,1\n002,Walk,1,1',
      'Checkmarks.csv': 'Date,Eat, slowly,Walk,\n2026-03-02,0,2,\n2026-03-01,2,2,\n',
    });
    const report = await importFile(await server.createUser(), zip);
    expect(report.rows.unchanged.map(({ detail }) => detail)).toEqual([
      '1 ticked day',
      '2 ticked days',
    ]);
  });
});

describe('clients', () => {
  test('need a plan with business mode', async () => {
    const response = await requestImport(await server.createUser(), CLIENTS_CSV);
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'plan_limit' } } });
  });

  test('are refused after a downgrade', async () => {
    const business = await createTestBusiness(server, 'pro');
    await business.changePlan('free');
    const response = await requestImport(business.owner, CLIENTS_CSV, { businessId: business.id });
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'plan_limit' } } });
  });

  test.each([
    ['worker', 403],
    ['stranger', 404],
  ] as const)('cannot be previewed by a %s', async (role, expectedStatus) => {
    const business = await createTestBusiness(server, 'pro');
    const query = { businessId: business.id, isPreview: 'true' };
    const { status } = await requestImport(await business.createUser(role), CLIENTS_CSV, query);
    expect(status).toBe(expectedStatus);
  });

  test('that repeat a row, or a client with other details, are named', async () => {
    const { owner, id } = await createTestBusiness(server, 'pro');
    const content = 'Name,Phone\nAnn Lee,0101\nann lee,01 01\nHARBOUR BAKERY,0102';

    const report = await importFile(owner, content, { businessId: id });

    expect(report.rows.skipped).toMatchObject([
      { rowNumber: 3, detail: expect.stringContaining('as row 2') },
      { rowNumber: 4, detail: expect.stringContaining('already have this client') },
    ]);
  });

  test('of one name with different details are different people', async () => {
    const business = await createTestBusiness(server, 'pro');
    await business.createClient('Ann Lee', { phone: '0101' });

    await importFile(business.owner, 'Name,Phone\nAnn Lee,0202', { businessId: business.id });

    const clients = await business.owner.listRecords(clientKind);
    expect(clients.filter(({ name }) => name === 'Ann Lee')).toHaveLength(2);
  });
});

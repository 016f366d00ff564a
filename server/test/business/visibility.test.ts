import { businessKind, clientKind } from '@daycomb/core/business';
import { beforeAll, expect, test } from 'vitest';
import { businessFeature } from '../../src/business';
import { setUpTestServer } from '../support/testServer';
import { createRoleFixture, ROLES } from './roleFixture';

const server = setUpTestServer();

const ADMIN_ROLES = ['owner', 'admin'];
const TEAM_ROLES = [...ADMIN_ROLES, 'worker'];
const JOB_KINDS = [
  'client',
  'job',
  'checklistItem',
  'jobNote',
  'jobPhoto',
  'signature',
  'timeEntry',
];
/** Each row: kind, description, the roles that receive it, and the record in the fixture. */
const RECORDS = [
  ['business', 'itself', TEAM_ROLES, ({ business }) => business],
  ['documentNumbers', 'of the business', ADMIN_ROLES, ({ business }) => business],
  ['teamMember', 'who is active', TEAM_ROLES, ({ adminMember }) => adminMember],
  ['teamMember', 'who is invited', [...ADMIN_ROLES, 'invited'], ({ invitation }) => invitation],
  ['teamMember', 'who was removed', ADMIN_ROLES, ({ removedMember }) => removedMember],
  ...JOB_KINDS.flatMap((kind) => [
    [kind, "of the worker's job", TEAM_ROLES, ({ assigned }) => assigned[kind]],
    [kind, 'of another job', ADMIN_ROLES, ({ other }) => other[kind]],
  ]),
];

let fixture;
beforeAll(async () => {
  fixture = await createRoleFixture(server);
  for (const records of [fixture.assigned, fixture.other]) {
    const body = { signerName: 'Priya', imageKey: records.imageKey };
    records.signature = await fixture.owner.call('POST', `/jobs/${records.job.id}/signature`, body);
  }
});

test('the table covers every business kind', () => {
  const kindNames = businessFeature.syncedTables.map(({ kind }) => kind.name);
  expect(new Set(RECORDS.map(([kind]) => kind))).toEqual(new Set(kindNames));
});

test.for(RECORDS)('%s %s reaches %j', async ([kind, , expectedRoles, getRecord]) => {
  const { id } = getRecord(fixture);
  const receivingRoles = [];
  for (const role of ROLES) {
    const { changes } = await fixture[role].pullChanges();
    const isReceived = changes.some((change) => change.kind === kind && change.record?.id === id);
    if (isReceived) receivingRoles.push(role);
  }
  expect(receivingRoles).toEqual(expectedRoles);
});

test("a worker receives the business with the owner's plan, and no price or bank details", async () => {
  expect(await fixture.worker.listRecords(businessKind)).toMatchObject([
    {
      name: 'Sparks',
      plan: 'max',
      hourlyRate: 0,
      taxRatePct: 0,
      bankDetails: null,
      taxNumber: null,
    },
  ]);
});

test("a worker receives a client's contact details, and not the notes", async () => {
  expect(await fixture.worker.listRecords(clientKind)).toMatchObject([
    { phone: '01632 960100', notes: null },
  ]);
});

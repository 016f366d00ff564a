import { randomUUID } from 'node:crypto';
import * as businessModule from '@daycomb/core/business';
import { getCommandName } from '@daycomb/core/records';
import { expect, test } from 'vitest';
import { businessFeature } from '../../src/business';
import { setUpTestServer } from '../support/testServer';
import { createRoleFixture, ROLES } from './roleFixture';
import { uploadImage } from './support';

const server = setUpTestServer();

const PERIOD = { startedAt: '2025-06-02T09:00:00Z', endedAt: '2025-06-02T10:00:00Z' };
const UNREPEATABLE_ROUTE_PATTERN = /DELETE|team-members|signature/;

// Expected statuses, in the order of ROLES.
const OWNER = [200, 403, 403, 404, 404, 404];
const ADMINS = [200, 200, 403, 404, 404, 404];
const TEAM = [200, 200, 200, 404, 404, 404];
const HIDDEN_FROM_WORKER = [200, 200, 404, 404, 404, 404];

/** Each row: route, statuses, and a function of the fixture that returns the command's input. */
const BUSINESS_ROUTES = [
  [
    'POST /businesses',
    [200, 403, 403, 403, 403, 403],
    () => ({ id: randomUUID(), name: 'Second', currency: 'EUR' }),
  ],
  ['PATCH /businesses/:id', OWNER, ({ business }) => ({ id: business.id, bankDetails: 'Other' })],
  ['DELETE /businesses/:id', OWNER, ({ business }) => ({ id: business.id })],
  [
    'POST /businesses/:id/transfer',
    OWNER,
    ({ business, admin }) => ({ id: business.id, userId: admin.id }),
  ],
  [
    'POST /team-members',
    ADMINS,
    ({ business, invitee }) => ({ businessId: business.id, handle: invitee.session.user.handle }),
  ],
  [
    'POST /team-members/:id/accept',
    [404, 404, 404, 200, 404, 404],
    ({ invitation }) => ({ id: invitation.id }),
  ],
  ['PATCH /team-members/:id', OWNER, ({ member }) => ({ id: member.id, role: 'admin' })],
  ['DELETE /team-members/:id', ADMINS, ({ adminMember }) => ({ id: adminMember.id })],
  [
    'POST /clients',
    ADMINS,
    ({ business }) => ({ id: randomUUID(), businessId: business.id, name: 'New' }),
  ],
  [
    'POST /jobs',
    ADMINS,
    ({ client }) => ({
      id: randomUUID(),
      businessId: client.businessId,
      clientId: client.id,
      title: 'New',
    }),
  ],
];

/** Each row: route, statuses on the assigned job, the input, and any unusual statuses on the other. */
const JOB_ROUTES = [
  ['PATCH /clients/:id', ADMINS, ({ client }) => ({ id: client.id, name: 'Renamed' })],
  ['PATCH /jobs/:id', TEAM, ({ job }) => ({ id: job.id, status: 'completed' })],
  ['DELETE /jobs/:id', ADMINS, ({ job }) => ({ id: job.id })],
  ['POST /checklist-items', TEAM, ({ job }) => ({ id: randomUUID(), jobId: job.id, text: 'Test' })],
  ['PATCH /checklist-items/:id', TEAM, ({ checklistItem: { id } }) => ({ id, done: true })],
  ['DELETE /checklist-items/:id', TEAM, ({ checklistItem: { id } }) => ({ id })],
  ['POST /job-notes', TEAM, ({ job }) => ({ id: randomUUID(), jobId: job.id, text: 'Done' })],
  [
    'PATCH /job-notes/:id',
    [403, 403, 200, 404, 404, 404],
    ({ jobNote: { id } }) => ({ id, text: 'Edited' }),
    [200, 403, 404, 404, 404, 404],
  ],
  ['DELETE /job-notes/:id', TEAM, ({ jobNote: { id } }) => ({ id })],
  [
    'POST /job-photos',
    TEAM,
    async ({ job }, user) => ({
      id: randomUUID(),
      jobId: job.id,
      storageKey: await uploadImage(user),
    }),
  ],
  ['DELETE /job-photos/:id', TEAM, ({ jobPhoto: { id } }) => ({ id })],
  ['GET /media/:key', TEAM, ({ imageKey }) => ({ key: imageKey })],
  [
    'POST /jobs/:jobId/signature',
    TEAM,
    async ({ job }, user) => ({
      jobId: job.id,
      signerName: 'Priya',
      imageKey: await uploadImage(user),
    }),
  ],
  [
    'POST /time-entries',
    TEAM,
    ({ job }) => ({ id: randomUUID(), jobId: job.id, startedAt: PERIOD.startedAt }),
  ],
  ['POST /time-entries/:id/stop', TEAM, ({ timeEntry: { id } }) => ({ id })],
  [
    'POST /jobs/:jobId/time-entries',
    TEAM,
    ({ job }) => ({ id: randomUUID(), jobId: job.id, ...PERIOD }),
  ],
  ['PATCH /time-entries/:id', TEAM, ({ timeEntry: { id } }) => ({ id, ...PERIOD })],
  ['DELETE /time-entries/:id', TEAM, ({ timeEntry: { id } }) => ({ id })],
];

function sendRequest(user, route, input) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/, (_match, name) => input[name]);
  const bodyEntries = Object.entries(input).filter(([name]) => !pathPattern.includes(`:${name}`));
  return user.request(method, path, method === 'GET' ? undefined : Object.fromEntries(bodyEntries));
}

/** Tries the least privileged role first. A write that cannot be repeated discards the fixture. */
async function getStatusesByRole(route, getInput) {
  const statuses = [];
  let fixture;
  for (const role of ROLES.toReversed()) {
    fixture ??= await createRoleFixture(server);
    const { status } = await sendRequest(
      fixture[role],
      route,
      await getInput(fixture, fixture[role]),
    );
    statuses.unshift(status);
    if (status === 200 && UNREPEATABLE_ROUTE_PATTERN.test(route)) fixture = undefined;
  }
  return statuses;
}

test('the tables cover every business command', () => {
  const commands = Object.values(businessModule).filter((value) => value.getChanges);
  const testedRoutes = [...BUSINESS_ROUTES, ...JOB_ROUTES].map(([route]) => route);
  expect(commands).toHaveLength(businessFeature.commands.length);
  expect(testedRoutes).toEqual(expect.arrayContaining(commands.map(getCommandName)));
});

test.for(BUSINESS_ROUTES)('%s', async ([route, expected, getInput]) => {
  expect(await getStatusesByRole(route, getInput)).toEqual(expected);
});

test.for(JOB_ROUTES)("%s on the worker's job", async ([route, expected, getInput]) => {
  const statuses = await getStatusesByRole(route, ({ assigned }, user) => getInput(assigned, user));
  expect(statuses).toEqual(expected);
});

test.for(JOB_ROUTES)('%s on another job', async ([route, , getInput, expected]) => {
  const statuses = await getStatusesByRole(route, ({ other }, user) => getInput(other, user));
  expect(statuses).toEqual(expected ?? HIDDEN_FROM_WORKER);
});

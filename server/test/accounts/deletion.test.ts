import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { ApiClient, signInAs } from '../../../dev/server/apiClient';
import { createVerificationFlow } from '../support/signInFlow';
import { listTableNames, listTablesContaining } from '../support/tableContents';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

beforeAll(async () => {
  await new ApiClient(server.url).call('POST', '/dev/samples', { zone: 'Europe/London' });
});

/** Tables that no foreign key connects to `users`, with the reason that this is safe. */
const UNLINKED_TABLES = {
  accounting_grants: 'deleted hourly once no business uses them',
  authorization_codes: 'deleted by address',
  email_codes: 'deleted by address',
  leased_jobs: 'ids only, deleted by the next run',
  rate_limits: 'counters that expire within a day',
  worker_heartbeats: 'no user data',
};

test('deleting a user reaches every table through foreign keys', async () => {
  const reachedTables = sql`
    with recursive reached(table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join reached on confrelid = table_id
      where confdeltype in ('c', 'n'))
    select table_id from reached`;

  expect(await listTableNames(server, sql`oid not in (${reachedTables})`)).toEqual(
    Object.keys(UNLINKED_TABLES),
  );
});

test.each(['robin', 'alex'])("no table holds %s's id or address after deletion", async (handle) => {
  const user = await signInAs(server.url, handle);

  await user.call('DELETE', '/account');

  // Other users' feeds keep the id of the removed profile, so that their devices drop it.
  const tablesWithId = await listTablesContaining(server, user.id);
  expect(tablesWithId.filter((name) => name !== 'feed_entries')).toEqual([]);
  expect(await listTablesContaining(server, user.session.user.email)).toEqual([]);
});

test('the web page deletes an account after its address is verified', async () => {
  const user = await server.createUser();
  const flow = createVerificationFlow(
    `${server.url}/delete-account`,
    server.standIns.mailbox,
    user.session.user.email,
  );
  await flow.requestCode();

  await flow.submitCode();

  expect((await user.request('GET', '/sync')).status).toBe(401);
});

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ApiClient, signInAs } from '../../../dev/server/apiClient';
import { createVerificationFlow } from '../support/signInFlow';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

/** Tables that no foreign key connects to `users`, with the reason that this is safe. */
const UNLINKED_TABLES = {
  authorization_codes: 'deleted by address',
  email_codes: 'deleted by address',
  rate_limits: 'counters that expire within a day',
};

async function listTableNames(condition = sql`true`) {
  const { rows } = await server.context.db.execute(sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and ${condition} order by 1`);
  return rows.map((row) => row.relname);
}

async function listTablesContaining(text) {
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const { rowCount } = await server.context.db.execute(
      sql`select from ${sql.identifier(tableName)} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

test('deleting a user reaches every table through foreign keys', async () => {
  const reachedTables = sql`
    with recursive reached(table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join reached on confrelid = table_id
      where confdeltype in ('c', 'n'))
    select table_id from reached`;

  expect(await listTableNames(sql`oid not in (${reachedTables})`)).toEqual(
    Object.keys(UNLINKED_TABLES),
  );
});

test.each(['robin', 'alex'])("no table holds %s's id or address after deletion", async (handle) => {
  await new ApiClient(server.url).call('POST', '/dev/samples', { zone: 'Europe/London' });
  const user = await signInAs(server.url, handle);

  await user.call('DELETE', '/account');

  // Other users' feeds keep the id of the removed profile, so that their devices drop it.
  const tablesWithId = await listTablesContaining(user.id);
  expect(tablesWithId.filter((name) => name !== 'feed_entries')).toEqual([]);
  expect(await listTablesContaining(user.session.user.email)).toEqual([]);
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

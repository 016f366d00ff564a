import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { features } from '../../src/features';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

/** The scans in a plan that read a whole table or index. */
function listFullScans(node, leadingColumns) {
  const indexName = node['Index Name'];
  const isFullScan =
    node['Node Type'] === 'Seq Scan' ||
    (indexName && !node['Index Cond']?.includes(`(${leadingColumns.get(indexName)} `));
  return [
    ...(isFullScan ? [indexName ?? node['Relation Name']] : []),
    ...(node.Plans ?? []).flatMap((child) => listFullScans(child, leadingColumns)),
  ];
}

/** The tables are empty, so the planner is told to avoid the plans that suit only small tables. */
function findFullScans(query) {
  return server.context.db.transaction(async (db) => {
    await db.execute(sql`
      set local enable_seqscan = off; set local enable_hashjoin = off; set local enable_mergejoin = off`);
    const indexes = await db.execute(sql`
      select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid, 1, true) as first_column
      from pg_index`);
    const { rows } = await db.execute(sql`explain (format json) ${query}`);
    const leadingColumns = new Map(indexes.rows.map((row) => [row.name, row.first_column]));
    return listFullScans(rows[0]['QUERY PLAN'][0].Plan, leadingColumns);
  });
}

test('every foreign key is the first column of an index', async () => {
  const { rows } = await server.context.db.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);

  expect(rows).toEqual([]);
});

test.each(features.flatMap(({ syncedTables = [] }) => syncedTables))(
  'the viewers of a $kind.name are found through indexes',
  async ({ table, viewers }) => {
    const query = sql`select array(${viewers}) from ${table} where ${table.id} = ${crypto.randomUUID()}`;

    expect(await findFullScans(query)).toEqual([]);
  },
);

test.each(features.flatMap(({ mediaReferences = [] }) => mediaReferences))(
  'the viewers of a file in $column.name are found through indexes',
  async ({ column, viewers }) => {
    const query = sql`select array(${viewers}) from ${column.table} where ${column} = ${crypto.randomUUID()}`;

    expect(await findFullScans(query)).toEqual([]);
  },
);

import { sql } from 'drizzle-orm';

/** Copies every row, and returns a function that puts the copy back, as a disk snapshot would. */
export async function takeSnapshot({ context: { db } }) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const tables = [];
  for (const { tablename } of rows) {
    const table = sql.identifier(tablename);
    const result = await db.execute(
      sql`select json_agg(source)::text as json from ${table} source`,
    );
    tables.push({ table, json: result.rows[0].json });
  }

  return () =>
    db.transaction(async (transaction) => {
      // Turns foreign keys off, so that the tables can be filled in any order.
      await transaction.execute(sql`set local session_replication_role = replica`);
      for (const { table, json } of tables) {
        await transaction.execute(sql`delete from ${table}`);
        await transaction.execute(
          sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json})`,
        );
      }
    });
}

/** The statement that docs/server.md gives for after a restore. */
export function startNewEpoch({ context: { db } }) {
  return db.execute(sql`update feed_counters set epoch = default`);
}

import { sql } from 'drizzle-orm';

export async function listTableNames(server, condition = sql`true`) {
  const { rows } = await server.context.db.execute(sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and ${condition} order by 1`);
  return rows.map((row) => row.relname);
}

export async function listTablesContaining(server, text) {
  const tableNames = [];
  for (const tableName of await listTableNames(server)) {
    const { rowCount } = await server.context.db.execute(
      sql`select from ${sql.identifier(tableName)} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

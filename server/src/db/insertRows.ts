import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './connect';

/**
 * Inserts rows that all have the same keys, as one JSON parameter. Drizzle's insert binds each value
 * separately, which is slow for thousands of rows and stops at 65,535 parameters.
 */
export async function insertRows(db: Queryable, table: PgTable, rows: object[]): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => `"${toSnakeCase(column.name)}"`).join(', ');
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  await db.execute(sql`
    insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as source(${sql.raw(definitions)})`);
}

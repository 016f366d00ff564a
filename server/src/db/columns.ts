import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string, as records carry it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** A required foreign key whose row is deleted with its parent. */
export function parentId(getParentColumn: () => AnyPgColumn) {
  return uuid().notNull().references(getParentColumn, { onDelete: 'cascade' });
}

/** `inArray` with one array parameter, so that the statement is the same for any number of ids. */
export function isAnyOf(column: SQLWrapper, ids: string[]): SQL {
  // pg encodes an array one element at a time, which blocks the event loop for a large import.
  const arrayLiteral = `{${JSON.stringify(ids).slice(1, -1)}}`;
  return sql`${column} = any(${arrayLiteral}::uuid[])`;
}

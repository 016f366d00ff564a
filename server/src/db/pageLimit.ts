import { sql, type Placeholder } from 'drizzle-orm';

/**
 * A `limit` for reading one user's rows in index order. The planner expects an average user, whose
 * rows fit in one page, and would read and sort all of a large account for every page. It cannot
 * see the value of a subquery, so it chooses the plan that stops early.
 */
export function createPageLimit(pageSize: number): Placeholder {
  // Drizzle renders any SQL as a limit, but types only numbers and placeholders.
  return sql`(select ${pageSize}::int)` as unknown as Placeholder;
}

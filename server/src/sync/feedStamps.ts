import { getOrCreate } from '@daycomb/core/collections';
import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connect';
import { defineTopic, publishExpression } from '../realtime/messageBus';
import type { SyncedTable, TableWithId } from './syncedTable';
import type { TableRegistry } from './tableRegistry';

/** Carries the id of a user whose feed has new entries. */
export const feedChangedTopic = defineTopic<string>('feed');

/** Selects the users who see the rows now, and those who saw them at their previous stamp. */
function selectAudience({ kind, table, viewers }: SyncedTable, ids: string[]): SQL {
  return sql`
    select ${kind.name}::text as kind, ${table.id} as record_id, viewer.user_id, true as visible
    from ${table}, lateral (${viewers}) as viewer(user_id)
    where ${isAnyOf(table.id, ids)}
    union all
    select kind, record_id, user_id, false from feed_entries
    where ${isAnyOf(sql`record_id`, ids)} and kind = ${kind.name} and visible`;
}

/** Collects the rows that one transaction changes, and stamps them into every affected feed. */
export class FeedStamps {
  private readonly idsByTable = new Map<TableWithId, Set<string>>();

  constructor(
    private readonly db: Queryable,
    private readonly tables: TableRegistry,
  ) {}

  /** Marks rows that were changed with a direct query. `Write.apply` marks its own. */
  mark(table: TableWithId, ids: string[]): void {
    for (const id of ids) getOrCreate(this.idsByTable, table, () => new Set()).add(id);
  }

  async markWhere(table: TableWithId, where: SQL | undefined): Promise<string[]> {
    // The lock orders this transaction against a concurrent edit, which would stamp old viewers.
    const rows = await this.db.select({ id: table.id }).from(table).where(where).for('share');
    const ids = rows.map(({ id }) => String(id));
    this.mark(table, ids);
    return ids;
  }

  /** Marks rows with their descendants and companions: everything whose visibility follows them. */
  async markTree(table: TableWithId, ids: string[]): Promise<void> {
    await this.markSubtree(table, ids, new Map());
  }

  async markCompanions(table: TableWithId, ids: string[]): Promise<void> {
    for (const companion of this.tables.listCompanions(table, ids)) {
      await this.markWhere(companion.table, companion.where);
    }
  }

  private async markSubtree(
    table: TableWithId,
    candidateIds: string[],
    visitedIdsByTable: Map<TableWithId, Set<string>>,
  ): Promise<void> {
    const visitedIds = getOrCreate(visitedIdsByTable, table, () => new Set());
    const ids = candidateIds.filter((id) => !visitedIds.has(id));
    if (ids.length === 0) return;
    for (const id of ids) visitedIds.add(id);

    this.mark(table, ids);
    await this.markCompanions(table, ids);
    for (const child of this.tables.listChildren(table, ids)) {
      const childIds = await this.markWhere(child.table, child.where);
      await this.markSubtree(child.table, childIds, visitedIdsByTable);
    }
  }

  /**
   * Returns each affected user's new feed position. Called once, at the end of the transaction:
   * counters are locked in id order, and a second call would break that order and deadlock.
   */
  async write(): Promise<Map<string, number>> {
    const audiences = [...this.idsByTable].flatMap(([table, ids]) =>
      this.tables.listByTable(table).map((syncedTable) => selectAudience(syncedTable, [...ids])),
    );
    if (audiences.length === 0) return new Map();

    const { rows } = await this.db.execute<{ user_id: string; position: string }>(sql`
      with stamps as (
        select user_id, kind, record_id, bool_or(visible) as visible
        from (${sql.join(audiences, sql` union all `)}) as audience
        where exists (select from users where users.id = audience.user_id)
        group by user_id, kind, record_id
      ), counters as (
        insert into feed_counters (user_id, position)
        select user_id, count(*) from stamps group by user_id order by user_id
        on conflict (user_id) do update set position = feed_counters.position + excluded.position
        returning user_id, position
      ), entries as (
        insert into feed_entries (record_id, kind, user_id, visible, position)
        select record_id, kind, user_id, visible,
          counters.position + 1 - row_number() over (partition by user_id)
        from stamps join counters using (user_id)
        on conflict (record_id, kind, user_id)
        do update set position = excluded.position, visible = excluded.visible
      )
      select user_id, position, ${publishExpression(feedChangedTopic, sql`user_id`)} from counters`);
    return new Map(rows.map((row) => [row.user_id, Number(row.position)]));
  }
}

import { getOrCreate } from '@daycomb/core/collections';
import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connect';
import { defineTopic, publishExpression } from '../realtime/messageBus';
import type { RowSelection, SyncedTable, TableWithId } from './syncedTable';
import type { TableRegistry } from './tableRegistry';

/** Carries the id of a user whose feed has new entries. */
export const feedChangedTopic = defineTopic<string>('feed');

type IdsByTable = Map<TableWithId, Set<string>>;

/** Adds `ids` and returns those that were not there yet. */
function addIds(idsByTable: IdsByTable, table: TableWithId, ids: string[]): string[] {
  const newIds = ids.filter((id) => !idsByTable.get(table)?.has(id));
  for (const id of newIds) getOrCreate(idsByTable, table, () => new Set()).add(id);
  return newIds;
}

/** Selects the users who see the rows now, and those who saw them at their previous stamp. */
function selectAudience(
  { kind, table, viewers }: SyncedTable,
  ids: string[],
  isChanged: boolean,
): SQL {
  return sql`
    select ${kind.name}::text as kind, ${table.id} as record_id, viewer.user_id,
      true as visible, ${isChanged}::boolean as is_changed
    from ${table}, lateral (${viewers}) as viewer(user_id)
    where ${isAnyOf(table.id, ids)}
    union all
    select kind, record_id, user_id, false, false from feed_entries
    where ${isAnyOf(sql`record_id`, ids)} and kind = ${kind.name} and visible`;
}

/** Collects the rows that one transaction changes, and stamps them into every affected feed. */
export class FeedStamps {
  private readonly changedIds: IdsByTable = new Map();
  /** Rows that are unchanged, but may have gained or lost viewers. */
  private readonly resharedIds: IdsByTable = new Map();

  constructor(
    private readonly db: Queryable,
    private readonly tables: TableRegistry,
  ) {}

  /** Marks rows that were changed with a direct query. `Write.apply` marks its own. */
  mark(table: TableWithId, ids: string[]): void {
    addIds(this.changedIds, table, ids);
  }

  async markWhere(table: TableWithId, where: SQL | undefined): Promise<string[]> {
    const ids = await this.lockIds({ table, where });
    this.mark(table, ids);
    return ids;
  }

  async markCompanions(table: TableWithId, ids: string[]): Promise<void> {
    for (const companion of this.tables.listCompanions(table, ids)) {
      await this.markWhere(companion.table, companion.where);
    }
  }

  /** Marks rows with their descendants and companions as changed, for every viewer. */
  async markTree(table: TableWithId, ids: string[]): Promise<void> {
    await this.collectTree(table, ids, this.changedIds, new Map());
  }

  /**
   * Marks rows whose viewers have changed. Unlike `markTree`, it stamps their descendants and
   * companions only for the users who gained or lost them.
   */
  async markViewerChange(table: TableWithId, ids: string[]): Promise<void> {
    this.mark(table, ids);
    await this.collectTree(table, ids, this.resharedIds, new Map());
  }

  private async lockIds({ table, where }: RowSelection): Promise<string[]> {
    // The lock orders this transaction against a concurrent edit, which would stamp old viewers.
    const rows = await this.db.select({ id: table.id }).from(table).where(where).for('share');
    return rows.map(({ id }) => String(id));
  }

  private async collectTree(
    table: TableWithId,
    rootIds: string[],
    collectedIds: IdsByTable,
    visitedIds: IdsByTable,
  ): Promise<void> {
    const ids = addIds(visitedIds, table, rootIds);
    if (ids.length === 0) return;

    addIds(collectedIds, table, ids);
    for (const companion of this.tables.listCompanions(table, ids)) {
      addIds(collectedIds, companion.table, await this.lockIds(companion));
    }
    for (const child of this.tables.listChildren(table, ids)) {
      await this.collectTree(child.table, await this.lockIds(child), collectedIds, visitedIds);
    }
  }

  private listAudiences(idsByTable: IdsByTable, isChanged: boolean): SQL[] {
    return [...idsByTable].flatMap(([table, ids]) =>
      this.tables.listByTable(table).map((syncedTable) =>
        // A viewer who keeps a row can still gain or lose its restricted fields.
        selectAudience(syncedTable, [...ids], isChanged || Boolean(syncedTable.restricted)),
      ),
    );
  }

  /**
   * Returns each affected user's new feed position. Called once, at the end of the transaction:
   * counters are locked in id order, and a second call would break that order and deadlock.
   */
  async write(): Promise<Map<string, number>> {
    const audiences = [
      ...this.listAudiences(this.changedIds, true),
      ...this.listAudiences(this.resharedIds, false),
    ];
    if (audiences.length === 0) return new Map();

    const { rows } = await this.db.execute<{ user_id: string; position: string }>(sql`
      with stamps as (
        select user_id, kind, record_id, bool_or(visible) as visible
        from (${sql.join(audiences, sql` union all `)}) as audience
        where exists (select from users where users.id = audience.user_id)
        group by user_id, kind, record_id
        having bool_or(is_changed) or bool_or(visible) = bool_and(visible)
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

import { requireWriteAccess } from '@daycomb/core/business';
import { getOrCreate } from '@daycomb/core/collections';
import { createConflictError } from '@daycomb/core/errors';
import { getUserPlan } from '@daycomb/core/lists';
import { assertPlanFeature } from '@daycomb/core/plans';
import type { LocalDate } from '@daycomb/core/time';
import type { ImportReport } from '@daycomb/core/transfer';
import {
  ClientIndex,
  createClientPlanner,
  createHabitPlanner,
  createTodoPlanner,
  ImportPlan,
  type RowPlanner,
} from '@daycomb/core/transfer/planning';
import type { ParsedRow } from '@daycomb/core/transfer/sources';
import { eq } from 'drizzle-orm';
import { loadMembership } from '../../business/access';
import { clients } from '../../business/tables';
import { processInSlices } from '../../slices';
import { isAnyOf } from '../../db/columns';
import { syncedHabits } from '../../habits/synced';
import { habitLogs, habits } from '../../habits/tables';
import type { UserWrite } from '../../sync/write';
import { syncedTodoLists } from '../../todos/synced';
import { todoLists, todos } from '../../todos/tables';
import type { ImportFile } from './readImportFile';

async function loadWritableBusiness(write: UserWrite, businessId: string | undefined) {
  if (!businessId) {
    assertPlanFeature(getUserPlan(write), 'businessMode');
    throw createConflictError('This file holds clients. Set up your business first, in Business.');
  }
  await loadMembership(write, businessId);
  return requireWriteAccess(write, businessId, 'admin').business;
}

async function loadClientPlanner(write: UserWrite, businessId: string) {
  const { id, name, email, phone, address } = clients;
  const rows = await write.db
    .select({ id, name, email, phone, address })
    .from(clients)
    .where(eq(clients.businessId, businessId));
  const existingClients = new ClientIndex();
  await processInSlices(rows, (client) => existingClients.addClient(client));
  return createClientPlanner(write, businessId, existingClients);
}

async function loadTodoPlanner(write: UserWrite) {
  const lists = await write.loadWhere(syncedTodoLists, eq(todoLists.userId, write.userId));
  const listIds = lists.map(({ id }) => id);
  const rows = await write.db
    .select({ id: todos.id })
    .from(todos)
    .where(isAnyOf(todos.listId, listIds));
  return createTodoPlanner(write, new Set(rows.map(({ id }) => id)));
}

async function loadHabitPlanner(write: UserWrite) {
  const ownHabits = await write.loadWhere(syncedHabits, eq(habits.userId, write.userId));
  const habitIds = ownHabits.map(({ id }) => id);
  const logs = await write.db
    .select({ habitId: habitLogs.habitId, date: habitLogs.date })
    .from(habitLogs)
    .where(isAnyOf(habitLogs.habitId, habitIds));
  const loggedDatesByHabitId = new Map<string, Set<LocalDate>>();
  await processInSlices(logs, ({ habitId, date }) =>
    getOrCreate(loggedDatesByHabitId, habitId, () => new Set()).add(date),
  );
  return createHabitPlanner(write, loggedDatesByHabitId);
}

async function planRows<Item>(
  { source, target, rows }: Pick<ImportReport, 'source' | 'target'> & { rows: ParsedRow<Item>[] },
  planRow: RowPlanner<Item>,
  businessName: string | null = null,
) {
  const plan = new ImportPlan({ source, target, businessName }, planRow);
  await processInSlices(rows, (row) => plan.addRow(row));
  return plan;
}

/** Compares `file` with what the account holds, and checks access and limits. Stores nothing. */
export async function planImport(write: UserWrite, file: ImportFile, businessId?: string) {
  if (file.target === 'todos') return planRows(file, await loadTodoPlanner(write));
  if (file.target === 'habits') return planRows(file, await loadHabitPlanner(write));
  const business = await loadWritableBusiness(write, businessId);
  return planRows(file, await loadClientPlanner(write, business.id), business.name);
}

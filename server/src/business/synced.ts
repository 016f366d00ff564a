import {
  businessKind,
  checklistItemKind,
  clientKind,
  documentNumbersKind,
  jobKind,
  jobNoteKind,
  jobPhotoKind,
  REDACTED_BUSINESS_FIELDS,
  REDACTED_CLIENT_FIELDS,
  signatureKind,
  teamMemberKind,
  timeEntryKind,
} from '@daycomb/core/business';
import { getTableColumns, sql, type GetColumnData } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { isAnyOf } from '../db/columns';
import { defineSyncedTable, selectIdList, type TableWithId } from '../sync/syncedTable';
import {
  businesses,
  checklistItems,
  clients,
  documentNumbers,
  jobAssignees,
  jobNotes,
  jobPhotos,
  jobs,
  signatures,
  teamMembers,
  timeEntries,
} from './tables';
import {
  selectAdmins,
  selectAdminsAndUser,
  selectClientViewers,
  selectJobViewers,
  selectMembers,
} from './viewers';

/** Selects `column` from the row of `table` that `foreignKey` references. */
function selectParentColumn<Column extends AnyPgColumn>(
  table: TableWithId,
  column: Column,
  foreignKey: AnyPgColumn,
) {
  // Drizzle drops table names from a field's top-level columns, so the subquery is nested.
  const subquery = sql`select ${column} from ${table} where ${table.id} = ${foreignKey}`;
  return sql<GetColumnData<Column>>`(${subquery})`.mapWith(column);
}

export const syncedBusinesses = defineSyncedTable({
  kind: businessKind,
  table: businesses,
  fields: {
    ...getTableColumns(businesses),
    plan: selectParentColumn(users, users.plan, businesses.ownerId),
    planExpiresAt: selectParentColumn(users, users.planExpiresAt, businesses.ownerId),
  },
  viewers: selectMembers(businesses.id),
  restricted: { viewers: selectAdmins(businesses.id), replacement: REDACTED_BUSINESS_FIELDS },
});

export const syncedDocumentNumbers = defineSyncedTable({
  kind: documentNumbersKind,
  table: documentNumbers,
  fields: getTableColumns(documentNumbers),
  viewers: selectAdmins(documentNumbers.id),
});

export const syncedTeamMembers = defineSyncedTable({
  kind: teamMemberKind,
  table: teamMembers,
  fields: {
    ...getTableColumns(teamMembers),
    displayName: selectParentColumn(users, users.displayName, teamMembers.userId),
    handle: selectParentColumn(users, users.handle, teamMembers.userId),
    businessName: selectParentColumn(businesses, businesses.name, teamMembers.businessId),
  },
  viewers: sql`
    ${selectAdmins(teamMembers.businessId)}
    union ${selectMembers(teamMembers.businessId)} and ${teamMembers.status} = 'active'
    union select ${teamMembers.userId} where ${teamMembers.status} = 'invited'`,
});

export const syncedClients = defineSyncedTable({
  kind: clientKind,
  table: clients,
  fields: getTableColumns(clients),
  viewers: selectClientViewers(clients.id, clients.businessId),
  restricted: { viewers: selectAdmins(clients.businessId), replacement: REDACTED_CLIENT_FIELDS },
});

const assigneeIds = { parentColumn: jobAssignees.jobId, valueColumn: jobAssignees.userId };

export const syncedJobs = defineSyncedTable({
  kind: jobKind,
  table: jobs,
  fields: { ...getTableColumns(jobs), assigneeIds: selectIdList(assigneeIds, jobs.id) },
  idLists: { assigneeIds },
  viewers: selectJobViewers(jobs.id, jobs.businessId),
  getCompanions: (ids) => [
    {
      table: clients,
      where: sql`${clients.id} in (select ${jobs.clientId} from ${jobs} where ${isAnyOf(jobs.id, ids)})`,
    },
  ],
});

export const syncedChecklistItems = defineSyncedTable({
  kind: checklistItemKind,
  table: checklistItems,
  fields: getTableColumns(checklistItems),
  viewers: selectJobViewers(checklistItems.jobId),
});

export const syncedJobNotes = defineSyncedTable({
  kind: jobNoteKind,
  table: jobNotes,
  fields: getTableColumns(jobNotes),
  viewers: selectJobViewers(jobNotes.jobId),
});

export const syncedJobPhotos = defineSyncedTable({
  kind: jobPhotoKind,
  table: jobPhotos,
  fields: getTableColumns(jobPhotos),
  viewers: selectJobViewers(jobPhotos.jobId),
});

export const syncedSignatures = defineSyncedTable({
  kind: signatureKind,
  table: signatures,
  fields: getTableColumns(signatures),
  viewers: selectJobViewers(signatures.jobId),
});

export const syncedTimeEntries = defineSyncedTable({
  kind: timeEntryKind,
  table: timeEntries,
  fields: getTableColumns(timeEntries),
  viewers: selectAdminsAndUser(timeEntries.businessId, timeEntries.userId),
});

import { documentKind, paymentKind } from '@daycomb/core/documents';
import { getTableColumns } from 'drizzle-orm';
import { selectAdmins } from '../business/viewers';
import { defineSyncedTable } from '../sync/syncedTable';
import { documents, payments } from './tables';

const { frozenParties, frozenLogoKey, ...documentColumns } = getTableColumns(documents);

export const frozenColumns = { frozenParties, frozenLogoKey };
export { documentColumns };

export const syncedDocuments = defineSyncedTable({
  kind: documentKind,
  table: documents,
  fields: documentColumns,
  viewers: selectAdmins(documents.businessId),
});

export const syncedPayments = defineSyncedTable({
  kind: paymentKind,
  table: payments,
  fields: getTableColumns(payments),
  viewers: selectAdmins(payments.businessId),
});

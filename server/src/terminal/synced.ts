import { cardAccountKind, cardTerminalKind } from '@daycomb/core/terminal';
import { getTableColumns } from 'drizzle-orm';
import { selectAdmins } from '../business/viewers';
import { defineSyncedTable } from '../sync/syncedTable';
import { cardAccounts, cardTerminals } from './tables';

export const syncedCardAccounts = defineSyncedTable({
  kind: cardAccountKind,
  table: cardAccounts,
  fields: { id: cardAccounts.id, merchantAccount: cardAccounts.merchantAccount },
  viewers: selectAdmins(cardAccounts.id),
});

export const syncedCardTerminals = defineSyncedTable({
  kind: cardTerminalKind,
  table: cardTerminals,
  fields: getTableColumns(cardTerminals),
  viewers: selectAdmins(cardTerminals.businessId),
});

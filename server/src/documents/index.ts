import { documentKind, formatDocumentNumber } from '@daycomb/core/documents';
import { requireRecord, updateRecord, type Change } from '@daycomb/core/records';
import { issueDocumentNumber } from '../business/documentNumbers';
import type { ServerFeature } from '../feature';
import type { Write } from '../sync/write';
import { addClientPageRoutes } from './clientPage';
import { documentCommands } from './commands';
import { markPassedDeadlinesTask } from './deadlines';
import { mailDocumentTask } from './mail';
import { paymentCommands } from './paymentCommands';
import { preloadFonts } from './pdf/canvas';
import { addReadRoutes } from './readRoutes';
import { sendCommands } from './sendCommands';
import { syncedDocuments, syncedPayments } from './synced';
import { documents } from './tables';

/** Numbers each new document in the transaction that stores it, whichever command created it. */
async function numberNewDocuments(write: Write, changes: Change[]): Promise<void> {
  const newDocuments = changes
    .filter(({ type, kind }) => type === 'create' && kind === documentKind.name)
    .map(({ id }) => requireRecord(write.records, documentKind, id));
  for (const { id, businessId, kind } of newDocuments.filter(({ number }) => number === null)) {
    const number = formatDocumentNumber(kind, await issueDocumentNumber(write, businessId, kind));
    await write.apply([updateRecord(documentKind, id, { number })]);
  }
}

export const documentsFeature: ServerFeature = {
  syncedTables: [syncedDocuments, syncedPayments],
  commands: [...documentCommands, ...sendCommands, ...paymentCommands],
  mediaReferences: [{ column: documents.frozenLogoKey, viewers: syncedDocuments.viewers }],
  tasks: [mailDocumentTask, markPassedDeadlinesTask],
  addRoutes: addReadRoutes,
  addPublicRoutes: addClientPageRoutes,
  onStart: preloadFonts,
  onChanges: numberNewDocuments,
};

import type { ServerFeature } from '../feature';
import { prepareAccountDeletion } from './accountDeletion';
import { businessCommands } from './businessCommands';
import { clientCommands } from './clients/commands';
import { markDerivedFields } from './derivedFields';
import { jobChildCommands } from './jobs/childCommands';
import { jobCommands } from './jobs/commands';
import {
  syncedBusinesses,
  syncedChecklistItems,
  syncedClients,
  syncedDocumentNumbers,
  syncedJobNotes,
  syncedJobPhotos,
  syncedJobs,
  syncedSignatures,
  syncedTeamMembers,
  syncedTimeEntries,
} from './synced';
import { businesses, jobPhotos, signatures } from './tables';
import { teamCommands } from './team/commands';
import { timeCommands } from './time/commands';

export const businessFeature: ServerFeature = {
  syncedTables: [
    syncedBusinesses,
    syncedDocumentNumbers,
    syncedTeamMembers,
    syncedClients,
    syncedJobs,
    syncedChecklistItems,
    syncedJobNotes,
    syncedJobPhotos,
    syncedSignatures,
    syncedTimeEntries,
  ],
  commands: [
    ...businessCommands,
    ...teamCommands,
    ...clientCommands,
    ...jobCommands,
    ...jobChildCommands,
    ...timeCommands,
  ],
  mediaReferences: [
    { column: businesses.logoKey, viewers: syncedBusinesses.viewers },
    { column: jobPhotos.storageKey, viewers: syncedJobPhotos.viewers },
    { column: signatures.imageKey, viewers: syncedSignatures.viewers },
  ],
  onChanges: markDerivedFields,
  onAccountDeleting: prepareAccountDeletion,
};

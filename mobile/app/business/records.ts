import * as business from '@daycomb/core/business';

export const businessKinds = [
  business.businessKind,
  business.documentNumbersKind,
  business.teamMemberKind,
  business.clientKind,
  business.jobKind,
  business.checklistItemKind,
  business.jobNoteKind,
  business.jobPhotoKind,
  business.signatureKind,
  business.timeEntryKind,
];

/** The commands that work offline. Team changes and closing a business need a connection. */
export const businessCommands = [
  business.createBusiness,
  business.updateBusiness,
  business.createClient,
  business.updateClient,
  business.createJob,
  business.updateJob,
  business.deleteJob,
  business.createChecklistItem,
  business.updateChecklistItem,
  business.deleteChecklistItem,
  business.createJobNote,
  business.updateJobNote,
  business.deleteJobNote,
  business.createJobPhoto,
  business.deleteJobPhoto,
  business.createSignature,
  business.startTimer,
  business.stopTimer,
  business.createTimeEntry,
  business.updateTimeEntry,
  business.deleteTimeEntry,
];

/** Applies to the uploaded file and, for a zip, to the sum of its unpacked entries. */
export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export type ImportSource =
  'googleContacts' | 'xero' | 'spreadsheet' | 'todoist' | 'tickTick' | 'loop' | 'daycomb';

export type ImportTarget = 'clients' | 'todos' | 'habits';

/** In the order of the report. A `changed` row is imported, but not exactly as it was written. */
export const ROW_OUTCOMES = ['skipped', 'changed', 'unchanged'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export interface ReportedRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  title: string;
  /** The reasons for a skipped or changed row; a short description of an unchanged one. */
  detail: string;
}

/** What an import does. A preview returns the same report and stores nothing. */
export interface ImportReport {
  source: ImportSource;
  target: ImportTarget;
  /** The business that receives imported clients. */
  businessName: string | null;
  /** The list that receives the first imported to-do. */
  listId?: string;
  importedCount: number;
  existingCount: number;
  tickCount: number;
  /** Whether a higher plan would admit some of the skipped rows. */
  isPlanLimited: boolean;
  /** Every skipped and changed row, and the first of the unchanged ones. */
  rows: Record<RowOutcome, ReportedRow[]>;
}

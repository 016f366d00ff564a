export const MAX_ICS_BYTES = 25 * 1024 * 1024;

export interface SkippedEvent {
  title: string;
  reason: string;
}

/** The response of `POST /imports/ics`. */
export interface IcsImportSummary {
  imported: number;
  skipped: SkippedEvent[];
  /** Events whose UID the account already has. They are left unchanged. */
  existingCount: number;
  /** Alarms after the start, more than four weeks before it, or beyond an event's fifth. */
  droppedAlarmCount: number;
  /** Events whose title, location or notes exceeded the maximum length. */
  truncatedCount: number;
}

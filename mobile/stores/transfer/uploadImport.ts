import type { LocalFile } from '@/services/interfaces/device';
import { reportError } from '../feedback';
import { getSession } from '../session';

/** The fraction of the progress bar at which each stage starts. */
const STAGE_FRACTIONS = { uploading: 0, reading: 0.5, syncing: 0.75 };

export interface ImportProgress {
  stage: keyof typeof STAGE_FRACTIONS;
  fraction: number;
}

interface UploadOptions {
  /** A preview stores nothing, so nothing is pulled. */
  isPreview?: boolean;
  onProgress(progress: ImportProgress): void;
}

/** Uploads `file` to the import route at `path`, pulls the imported records, and returns the report. */
export async function uploadImport<Report>(
  path: string,
  file: LocalFile,
  { isPreview, onProgress }: UploadOptions,
): Promise<Report> {
  const { api, sync } = getSession();
  const { body } = await api.upload<Report>(path, file, (uploadedFraction) =>
    onProgress({
      stage: uploadedFraction < 1 ? 'uploading' : 'reading',
      fraction: uploadedFraction * STAGE_FRACTIONS.reading,
    }),
  );
  if (!isPreview) {
    onProgress({ stage: 'syncing', fraction: STAGE_FRACTIONS.syncing });
    // The import has succeeded by now, and the sync engine retries a failed pull.
    await sync.pull().catch(reportError);
  }
  return body;
}

import { MAX_ICS_BYTES, type IcsImportSummary } from '@daycomb/core/calendar';
import { Refusal } from '@daycomb/core/errors';
import { t } from 'i18next';
import { create } from 'zustand';
import { useLocale } from '../clock';
import { reportError } from '../feedback';
import { getServices } from '../runtime';
import { getSession } from '../session';

/** The fraction of the progress bar at which each stage starts. */
const STAGE_FRACTIONS = { uploading: 0, reading: 0.5, syncing: 0.75 };

interface ImportState {
  progress: { stage: keyof typeof STAGE_FRACTIONS; fraction: number } | null;
  summary: IcsImportSummary | null;
}

export const useCalendarImport = create<ImportState>(() => ({ progress: null, summary: null }));

export function resetCalendarImport(): void {
  useCalendarImport.setState(useCalendarImport.getInitialState());
}

function setStage(stage: keyof typeof STAGE_FRACTIONS, fraction = STAGE_FRACTIONS[stage]): void {
  useCalendarImport.setState({ progress: { stage, fraction }, summary: null });
}

function reportUploadProgress(fraction: number): void {
  if (useCalendarImport.getState().progress?.stage !== 'uploading') return;
  setStage(fraction < 1 ? 'uploading' : 'reading', fraction * STAGE_FRACTIONS.reading);
}

export async function importCalendarFile(): Promise<void> {
  const file = await getServices().files.pickFile();
  if (!file) return;
  if (file.sizeBytes > MAX_ICS_BYTES)
    throw new Refusal(413, 'too_large', t('calendar.transfer.tooLarge'));

  const { api, sync } = getSession();
  const path = `/imports/ics?zone=${encodeURIComponent(useLocale.getState().zone)}`;
  setStage('uploading');
  try {
    const { body: summary } = await api.upload<IcsImportSummary>(
      path,
      { ...file, mimeType: 'text/calendar' },
      reportUploadProgress,
    );
    setStage('syncing');
    // The import has succeeded by now, and the sync engine retries a failed pull.
    await sync.pull().catch(reportError);
    useCalendarImport.setState({ summary });
  } finally {
    useCalendarImport.setState({ progress: null });
  }
}

export async function shareCalendarExport(): Promise<void> {
  const file = await getSession().api.download('/exports/calendar.ics', 'calendar.ics');
  await getServices().files.share(file);
}

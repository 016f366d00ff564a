import { MAX_ICS_BYTES, type IcsImportSummary } from '@daycomb/core/calendar';
import { Refusal } from '@daycomb/core/errors';
import { t } from 'i18next';
import { create } from 'zustand';
import type { LocalFile } from '@/services/interfaces/device';
import { useLocale } from '../clock';
import { getServices } from '../runtime';
import { getSession } from '../session';
import { uploadImport, type ImportProgress } from '../transfer/uploadImport';

interface ImportState {
  progress: (ImportProgress & { file: LocalFile }) | null;
  summary: IcsImportSummary | null;
}

export const useCalendarImport = create<ImportState>(() => ({ progress: null, summary: null }));

export function resetCalendarImport(): void {
  useCalendarImport.setState(useCalendarImport.getInitialState());
}

/** Does nothing after a sign-out, so that a late response is not shown to the next account. */
function updateImport(file: LocalFile, state: Partial<ImportState>): void {
  if (useCalendarImport.getState().progress?.file === file) useCalendarImport.setState(state);
}

export async function importCalendarFile(): Promise<void> {
  const file = await getServices().files.pickFile();
  if (!file) return;
  if (file.sizeBytes > MAX_ICS_BYTES)
    throw new Refusal(413, 'too_large', t('calendar.transfer.tooLarge'));

  const path = `/imports/ics?zone=${encodeURIComponent(useLocale.getState().zone)}`;
  useCalendarImport.setState({
    progress: { file, stage: 'uploading', fraction: 0 },
    summary: null,
  });
  try {
    const summary = await uploadImport<IcsImportSummary>(
      path,
      { ...file, mimeType: 'text/calendar' },
      { onProgress: (progress) => updateImport(file, { progress: { file, ...progress } }) },
    );
    updateImport(file, { summary });
  } finally {
    updateImport(file, { progress: null });
  }
}

export async function shareCalendarExport(): Promise<void> {
  const file = await getSession().api.download('/exports/calendar.ics', 'calendar.ics');
  await getServices().files.share(file);
}

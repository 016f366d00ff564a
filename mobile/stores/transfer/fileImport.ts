import { Refusal } from '@daycomb/core/errors';
import { MAX_IMPORT_BYTES, type ImportReport } from '@daycomb/core/transfer';
import { t } from 'i18next';
import { create } from 'zustand';
import type { LocalFile } from '@/services/interfaces/device';
import { useLocale } from '../clock';
import { isMonthFirst } from '../format';
import { selectListsSegment } from '../lists/segment';
import { openTab } from '../navigation';
import { getServices } from '../runtime';
import { selectTodoList } from '../todos/selectedList';
import { uploadImport, type ImportProgress } from './uploadImport';

const FILE_ERROR_CODES = ['invalid_input', 'too_large'];

interface ImportRequest {
  file: LocalFile;
  /** The business that receives the rows if they turn out to be clients. */
  businessId: string | undefined;
  isPreview: boolean;
}

export interface ImportResult extends ImportRequest {
  report: ImportReport;
}

interface ImportState {
  progress: (ImportProgress & { request: ImportRequest }) | null;
  result: ImportResult | null;
  /** Why the chosen file cannot be read. It stays on the screen, because it says what to fix. */
  fileError: string | null;
}

export const useFileImport = create<ImportState>(() => ({
  progress: null,
  result: null,
  fileError: null,
}));

export function resetFileImport(): void {
  useFileImport.setState(useFileImport.getInitialState());
}

function buildImportPath({ file, businessId = '', isPreview }: ImportRequest): string {
  const locale = useLocale.getState();
  const query = new URLSearchParams({
    fileName: file.name,
    zone: locale.zone,
    isMonthFirst: String(isMonthFirst(locale)),
    isPreview: String(isPreview),
    businessId,
  });
  return `/imports/file?${query}`;
}

/** Does nothing after a sign-out, so that a late response is not shown to the next account. */
function updateImport(request: ImportRequest, state: Partial<ImportState>): void {
  if (useFileImport.getState().progress?.request === request) useFileImport.setState(state);
}

async function sendImport(request: ImportRequest): Promise<void> {
  useFileImport.setState({ progress: { request, stage: 'uploading', fraction: 0 } });
  try {
    const report = await uploadImport<ImportReport>(
      buildImportPath(request),
      { ...request.file, mimeType: 'application/octet-stream' },
      {
        isPreview: request.isPreview,
        onProgress: (progress) => updateImport(request, { progress: { request, ...progress } }),
      },
    );
    updateImport(request, { result: { ...request, report } });
  } catch (error) {
    const isFileError = error instanceof Refusal && FILE_ERROR_CODES.includes(error.code);
    if (!isFileError) throw error;
    updateImport(request, { result: null, fileError: error.message });
  } finally {
    updateImport(request, { progress: null });
  }
}

export async function previewImport(businessId: string | undefined): Promise<void> {
  const file = await getServices().files.pickFile();
  if (!file) return;
  resetFileImport();
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    return useFileImport.setState({ fileError: t('transfer.import.tooLarge') });
  }
  await sendImport({ file, businessId, isPreview: true });
}

export function confirmImport({ file, businessId }: ImportResult): Promise<void> {
  return sendImport({ file, businessId, isPreview: false });
}

export function openImportTarget({ target, listId }: ImportReport): void {
  if (listId) selectTodoList(listId);
  if (target !== 'clients') selectListsSegment(target);
  openTab(target === 'clients' ? 'Business' : 'Lists');
  resetFileImport();
}

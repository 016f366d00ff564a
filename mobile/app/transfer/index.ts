import { ExportBeforeDeletionCard } from '@/components/transfer/ExportBeforeDeletionCard';
import { TransferSettingsRows } from '@/components/transfer/TransferSettingsRows';
import type { AppFeature } from '@/stores/feature';
import { resetFileImport } from '@/stores/transfer/fileImport';
import { AccountExportScreen } from './AccountExportScreen';
import { FileImportScreen } from './FileImportScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    FileImport: undefined;
    AccountExport: undefined;
  }
}

export const transferFeature: AppFeature = {
  screens: {
    FileImport: { Component: FileImportScreen },
    AccountExport: { Component: AccountExportScreen },
  },
  settingsRows: [{ order: 60, Component: TransferSettingsRows }],
  accountDeletionCards: [{ order: 10, Component: ExportBeforeDeletionCard }],
  onSessionStart: () => resetFileImport,
};

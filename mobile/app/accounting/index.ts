import { accountingConnectionKind, accountingErrorKind } from '@daycomb/core/accounting';
import type { AppFeature } from '@/stores/feature';
import { IntegrationsScreen } from './IntegrationsScreen';
import { MappingScreen } from './MappingScreen';
import { SyncErrorsScreen } from './SyncErrorsScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Integrations: { businessId: string };
    AccountingMapping: { businessId: string };
    AccountingErrors: { businessId: string };
  }
}

export const accountingFeature: AppFeature = {
  kinds: [accountingConnectionKind, accountingErrorKind],
  screens: {
    Integrations: { Component: IntegrationsScreen, path: 'integrations/:businessId' },
    AccountingMapping: { Component: MappingScreen },
    AccountingErrors: { Component: SyncErrorsScreen },
  },
};

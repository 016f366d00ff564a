import { subscriptionKind } from '@daycomb/core/plans';
import { PlanSettingsRow } from '@/components/plans/PlanSettingsRow';
import { SubscriptionWarning } from '@/components/plans/SubscriptionWarning';
import type { AppFeature } from '@/stores/feature';
import { monitorPurchases } from '@/stores/plans/purchases';
import { PlansScreen } from './PlansScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Plans: { reason?: string } | undefined;
  }
}

export const plansFeature: AppFeature = {
  kinds: [subscriptionKind],
  screens: { Plans: { Component: PlansScreen, path: 'plans' } },
  settingsRows: [{ order: 5, Component: PlanSettingsRow }],
  accountDeletionCards: [{ order: 5, Component: SubscriptionWarning }],
  onSessionStart: monitorPurchases,
};

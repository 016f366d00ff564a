import { updateAccount, userKind } from '@daycomb/core/accounts';
import type { AppFeature } from '@/stores/feature';
import { requestNotificationPermission } from '@/stores/reminders';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';
import { UnsavedChangesScreen } from './UnsavedChangesScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Settings: undefined;
    DeleteAccount: undefined;
    UnsavedChanges: undefined;
  }
}

export const accountsFeature: AppFeature = {
  kinds: [userKind],
  commands: [updateAccount],
  screens: {
    Settings: { Component: SettingsScreen, path: 'settings' },
    DeleteAccount: { Component: DeleteAccountScreen },
    UnsavedChanges: { Component: UnsavedChangesScreen },
  },
  permissionSteps: [
    {
      icon: 'bell',
      titleKey: 'accounts.onboarding.notificationsTitle',
      textKey: 'accounts.onboarding.notificationsText',
      request: requestNotificationPermission,
    },
  ],
};

import { resetQuickAdd } from '@/stores/capture/quickAdd';
import type { AppFeature } from '@/stores/feature';
import { ChooseJobScreen } from './ChooseJobScreen';
import { SearchScreen } from './SearchScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Search: undefined;
  }
}

export const captureFeature: AppFeature = {
  screens: {
    Search: { Component: SearchScreen },
    ChooseJobForPhoto: { Component: ChooseJobScreen },
  },
  onSessionStart: () => resetQuickAdd,
};

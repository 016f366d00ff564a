import type { AppFeature } from '@/stores/feature';
import { clearLinkPreviews } from '@/stores/sharing/linkPreviews';
import { BrowserScreen } from './BrowserScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Browser: { url: string };
  }
}

export const sharingFeature: AppFeature = {
  screens: { Browser: { Component: BrowserScreen } },
  onSessionStart: () => clearLinkPreviews,
};

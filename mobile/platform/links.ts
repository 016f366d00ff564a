import * as Linking from 'expo-linking';
import { combineUnsubscribes } from '@/services/emitter';
import type { LinkService } from '@/services/interfaces/device';
import { subscribeToResume } from '@/stores/clock';

/** `daycomb://events/1?a=b` and `daycomb:///events/1?a=b` both give `/events/1?a=b`. */
function toAppPath(url: string): string {
  return url.replace(/^[^:]+:\/*/, '/');
}

export const links: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  createUrl: (path) => Linking.createURL(path),
  subscribe(listener) {
    function reportUrl(url: string | null) {
      if (!url) return;
      Linking.clearInitialURL();
      listener(toAppPath(url));
    }
    reportUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    return combineUnsubscribes([
      () => subscription.remove(),
      // Android sends no `url` event if the link creates the activity after a background launch.
      subscribeToResume(() => reportUrl(Linking.getLinkingURL())),
    ]);
  },
};

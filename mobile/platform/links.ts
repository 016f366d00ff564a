import * as Linking from 'expo-linking';
import type { LinkService } from '@/services/interfaces/device';

/** `daycomb://events/1?a=b` and `daycomb:///events/1?a=b` both give `/events/1?a=b`. */
function toAppPath(url: string): string {
  return url.replace(/^[^:]+:\/*/, '/');
}

export const links: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  createUrl: (path) => Linking.createURL(path),
  subscribe(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(toAppPath(launchUrl));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(toAppPath(url)));
    return () => subscription.remove();
  },
};

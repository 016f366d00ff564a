import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { loadAsync as loadFonts } from 'expo-font';
import { FONT_FAMILY } from '@/constants/theme';
import { initializeTranslations } from '@/locales';
import type { Services } from '@/services/interfaces';
import { restoreSession } from '@/stores/authentication';
import { runBackgroundWork } from '@/stores/backgroundRun';
import { startClock } from '@/stores/clock';
import { reportError } from '@/stores/feedback';
import { openLink, openNotificationLink } from '@/stores/navigation';
import { configureRuntime } from '@/stores/runtime';
import { useSession } from '@/stores/session';
import { loadThemeChoice } from '@/stores/theme';
import { features } from './features';

async function loadStartupState(): Promise<void> {
  const steps = [
    restoreSession(),
    loadThemeChoice(),
    loadFonts({ [FONT_FAMILY]: Oxanium_400Regular }),
  ];
  await Promise.all(steps.map((step) => step.catch(reportError)));
  useSession.setState({ isAppReady: true });
}

/** Starts everything that runs without a screen. An entry point calls it before rendering `App`. */
export function startApp(services: Services): void {
  configureRuntime(services, features);
  initializeTranslations();
  startClock();
  services.push.onReceive(openNotificationLink);
  services.links.subscribe(openLink);

  const startup = loadStartupState();
  services.background.register(() => startup.then(runBackgroundWork)).catch(reportError);
}

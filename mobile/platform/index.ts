import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '@/services/interfaces';
import { background } from './background';
import { businessServices } from './business';
import { crashReporter, startCrashReporting } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { documentsServices } from './documents';
import { files } from './files';
import { links } from './links';
import { readLocale } from './locale';
import { mediaServices } from './media';
import { plansServices } from './plans';
import { createPushGateway } from './push';
import { createSignInService } from './signIn';
import { storage, tokenStorage } from './storage';
import { travelServices } from './travel';

export function createPhoneServices(): Services {
  startCrashReporting();
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
  // The default reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  SplashScreen.preventAutoHideAsync().catch(crashReporter.report);

  return {
    apiUrl,
    clock: { now: () => new Date() },
    createId: randomUUID,
    createSocket: (url) => new WebSocket(url),
    readLocale,
    signIn: createSignInService(apiUrl),
    tokenStorage,
    storage,
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    push: createPushGateway(),
    background,
    crashReporter,
    links,
    files,
    clipboard: { copy: setStringAsync },
    haptics: { confirm: () => impactAsync(ImpactFeedbackStyle.Light) },
    splashScreen: SplashScreen,
    DateTimePicker,
    ...businessServices,
    ...documentsServices,
    ...mediaServices,
    ...plansServices,
    ...travelServices,
  };
}

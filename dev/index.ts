import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { startApp } from '@/app/startApp';
import { browserServices } from './app/browserServices';
import { DevApp } from './app/DevApp';
import { applyPhoneLayoutRules } from './app/phoneLayout';

// The sign-in page redirects its pop-up here, which only has to hand the code to its opener.
if (maybeCompleteAuthSession().type !== 'success') {
  // Off by default in a browser, where inactive tabs would then stay visible.
  enableScreens();
  applyPhoneLayoutRules();
  startApp(browserServices);
  registerRootComponent(DevApp);
}

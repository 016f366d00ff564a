import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { startApp } from '@/app/startApp';
import { browserServices } from './app/browserServices';
import { DevApp } from './app/DevApp';

// The sign-in page redirects its pop-up here, which only has to hand the code to its opener.
if (maybeCompleteAuthSession().type !== 'success') {
  startApp(browserServices);
  registerRootComponent(DevApp);
}

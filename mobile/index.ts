import './platform/polyfills';
import { registerRootComponent } from 'expo';
import { App } from './app/root/App';
import { startApp } from './app/startApp';
import { createPhoneServices } from './platform';

startApp(createPhoneServices());
registerRootComponent(App);

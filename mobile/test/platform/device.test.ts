import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { background } from '@/platform/background';
import { crashReporter, startCrashReporting } from '@/platform/crashReporter';
import { links } from '@/platform/links';
import { readLocale } from '@/platform/locale';
import { storage, tokenStorage } from '@/platform/storage';

jest.mock('expo-linking');
jest.mock('expo-task-manager');

test('the token stays readable while the phone is locked', async () => {
  await tokenStorage.write('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('storage returns values in the order of the requested keys', async () => {
  await storage.write([
    ['a', '1'],
    ['b', '2'],
  ]);

  expect(await storage.read(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('the first weekday is renumbered so that Sunday is 0', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/Chicago', firstWeekday: 1 }]);

  expect(readLocale()).toMatchObject({ zone: 'America/Chicago', firstWeekday: 0 });
});

test('a crash report omits the error message', () => {
  crashReporter.report(new TypeError('Cannot parse "Therapy at 5"'));

  const [, reportedError] = recordError.mock.lastCall;
  expect(reportedError.message + reportedError.stack).not.toContain('Therapy');
});

test('an uncaught error reaches the previous handler without its message', () => {
  const previousHandler = jest.fn();
  ErrorUtils.setGlobalHandler(previousHandler);
  getCrashlytics.mockReturnValueOnce({ isCrashlyticsCollectionEnabled: true });
  startCrashReporting();

  ErrorUtils.getGlobalHandler()(new TypeError('Cannot parse "Therapy at 5"'), true);

  expect(previousHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('the launch URL is reported as an in-app path', () => {
  Linking.getLinkingURL.mockReturnValueOnce('daycomb://events/1?occurrence=2027-03-01');
  const listener = jest.fn();

  links.subscribe(listener);

  expect(listener).toHaveBeenCalledWith('/events/1?occurrence=2027-03-01');
});

test('a URL that opens the app after a background launch is reported', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  Linking.getLinkingURL.mockReturnValueOnce('daycomb://invitations/1');

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');

  expect(listener.mock.calls).toEqual([['/invitations/1']]);
});

test('the background task is registered for every 30 minutes', async () => {
  await background.register(jest.fn());

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

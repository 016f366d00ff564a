// Imported here so that their first transform does not count towards the test's timeout.
import '@/platform/polyfills';
import '@/app/root/App';
import '@/app/startApp';
import '@/platform';
import { BackgroundTaskResult } from 'expo-background-task';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { NOW } from './fixtures';
import { installMockServer, storeCredentials } from './mockServer';

jest.mock('expo-task-manager');
jest.useFakeTimers({ now: new Date(NOW) });

test('a launch that renders nothing pulls an event and schedules its reminder', async () => {
  installMockServer();
  await storeCredentials();
  jest.requireActual('../../index');
  const [, runTask] = defineTask.mock.lastCall;

  const result = runTask();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toBe(BackgroundTaskResult.Success);
  const requests = await getAllScheduledNotificationsAsync();
  expect(requests.map(({ content }) => content.title)).toContain('Swimming lesson');
});

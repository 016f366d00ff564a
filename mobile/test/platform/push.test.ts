import * as Notifications from 'expo-notifications';
import { createPushGateway } from '@/platform/push';

jest.useFakeTimers({ now: new Date('2030-01-01T09:00:00Z') });

const push = createPushGateway();
const reminder = {
  key: 'event 1',
  kind: 'reminder',
  fireAt: '2030-01-01T14:30:00.000Z',
  title: 'Dentist',
  body: '15:00',
  link: '/events/1',
} as const;

function createResponse(actionIdentifier, request) {
  return { actionIdentifier, notification: { request } };
}

afterEach(() => push.clear());

test('schedules a reminder with a date trigger', async () => {
  await push.schedule(reminder);

  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { title: 'Dentist' }, trigger: { type: 'date', date: new Date(reminder.fireAt) } },
  ]);
});

test('shows a reminder at once if its time has passed', async () => {
  await push.schedule({ ...reminder, fireAt: new Date().toISOString() });

  const [{ trigger }] = await Notifications.getAllScheduledNotificationsAsync();
  expect(trigger).toEqual({ channelId: 'reminder' });
});

test('cancels by the id that schedule returned', async () => {
  await push.cancel(await push.schedule(reminder));

  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test('reports the link of the notification that launched the app', async () => {
  await push.schedule(reminder);
  const [request] = await Notifications.getAllScheduledNotificationsAsync();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('default', request));
  const listener = jest.fn();

  push.onReceive(listener);

  expect(listener.mock.calls).toEqual([['/events/1']]);
});

test("reports the action's link when its button is tapped", async () => {
  await push.schedule({ ...reminder, action: { label: 'Done', link: '/done' } });
  const [request] = await Notifications.getAllScheduledNotificationsAsync();
  const [, [action]] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  const listener = jest.fn();
  push.onReceive(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse(action.identifier, request));

  expect(listener.mock.calls).toEqual([['/done']]);
});

test('removes a tapped notification from the tray', async () => {
  await push.schedule({ ...reminder, key: 'habit 2' });
  const [request] = await Notifications.getAllScheduledNotificationsAsync();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('action', request));

  push.onReceive(jest.fn());

  expect(Notifications.dismissNotificationAsync).toHaveBeenLastCalledWith('habit 2');
});

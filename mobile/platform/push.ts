import type { Reminder } from '@daycomb/core/reminders';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { PushGateway } from '@/services/interfaces/device';
import { crashReporter } from './crashReporter';

const ACTION_ID = 'action';
/** iOS rounds a trigger date down to the second, and rejects it if it is then in the past. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Android lets the user silence each channel separately. Other systems ignore the call. */
async function createChannel(kind: Reminder['kind']): Promise<string> {
  await Notifications.setNotificationChannelAsync(kind, {
    name: t(`common.notificationChannels.${kind}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return kind;
}

/** A notification's buttons are declared by its category. */
async function createCategory(buttonTitle: string): Promise<string> {
  const categoryId = buttonTitle.replace(/\W/g, '_');
  await Notifications.setNotificationCategoryAsync(categoryId, [
    { identifier: ACTION_ID, buttonTitle },
  ]);
  return categoryId;
}

async function scheduleNotification({ key, kind, fireAt, title, body, link, action }: Reminder) {
  const channelId = await createChannel(kind);
  const category = action && { categoryIdentifier: await createCategory(action.label) };
  const isDue = kind === 'notice' || Date.parse(fireAt) - Date.now() < MIN_TRIGGER_DELAY_MS;
  return Notifications.scheduleNotificationAsync({
    // Scheduling an identifier again replaces it, so an interrupted run leaves no duplicate.
    identifier: key,
    content: {
      title,
      body,
      sound: true,
      data: { link, actionLink: action?.link ?? link },
      ...category,
    },
    trigger: isDue
      ? { channelId }
      : {
          channelId,
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
        },
  });
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel('reminder');
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
    schedule: scheduleNotification,
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    dismiss: (key) => Notifications.dismissNotificationAsync(key),
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onReceive(listener) {
      function handleResponse({
        actionIdentifier,
        notification,
      }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after its button is tapped.
        Notifications.dismissNotificationAsync(notification.request.identifier).catch(
          crashReporter.report,
        );
        const link =
          notification.request.content.data?.[
            actionIdentifier === ACTION_ID ? 'actionLink' : 'link'
          ];
        if (typeof link === 'string') listener(link);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

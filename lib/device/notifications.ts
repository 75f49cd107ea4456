import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";

const CHANNEL = "leave-reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
});

/** Shows the system's prompt only when `ask` is set. */
export async function mayNotify(ask: boolean) {
  // Android shows no prompt until a channel exists, and lets the user silence the channel alone.
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Leave reminders`,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted } = await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync());
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const scheduleNotification = (identifier: string, title: string, data: Record<string, string>, seconds: number) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, data },
    // Without `type`, a trigger with a channel fires at once.
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId: CHANNEL },
  });

/** Whether it is still waiting or already on show. */
export async function withdrawNotification(identifier: string) {
  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.dismissNotificationAsync(identifier);
}

export const cancelAllNotifications = () => Notifications.cancelAllScheduledNotificationsAsync();

/** Reports each tap, starting with the one that launched the app. A tap can be reported more than once. */
export function onNotificationTap(listener: (identifier: string, data: unknown) => void) {
  function report({ notification: { request } }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(request.identifier, request.content.data);
  }
  const launching = Notifications.getLastNotificationResponse();
  if (launching) report(launching);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

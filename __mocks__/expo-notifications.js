const { Platform } = require("react-native");
const { listen, permission, system } = require("../__tests__/support/phoneSystem");

const { AndroidImportance } = jest.requireActual("expo-notifications/src/NotificationChannelManager.types");
const { SchedulableTriggerInputTypes } = jest.requireActual("expo-notifications/src/Notifications.types");

function removeIf(test) {
  for (const [identifier, notification] of system.scheduled)
    if (test(notification, notification.dueAt <= Date.now())) system.scheduled.delete(identifier);
}

module.exports = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (handler) => (system.process.notificationHandler = handler),
  async setNotificationChannelAsync(id, channel) {
    if (Platform.OS !== "android") return null;
    // Once a channel exists, its importance is the user's.
    if (!system.channels.has(id)) system.channels.set(id, { ...channel });
    return system.channels.get(id);
  },
  getPermissionsAsync: async () => permission("notifications"),
  requestPermissionsAsync: async () => permission("notifications", Platform.OS === "ios" || system.channels.size > 0),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    const seconds = trigger.type === SchedulableTriggerInputTypes.TIME_INTERVAL ? trigger.seconds : 0;
    system.scheduled.set(identifier, { identifier, content, dueAt: Date.now() + seconds * 1000 });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id) => removeIf(({ identifier }, shown) => identifier === id && !shown),
  dismissNotificationAsync: async (id) => removeIf(({ identifier }, shown) => identifier === id && shown),
  cancelAllScheduledNotificationsAsync: async () => removeIf((_, shown) => !shown),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => listen(system.process.tapListeners, listener),
};

import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const REMINDER_DELAYS = [15, 30, 60, 120] as const;

/** The permissions that reminders need, in the order they are asked for. */
export const REMINDER_PERMISSIONS = ["location-services", "location", "precise-location", "background-location", "notifications"] as const;
export type ReminderPermission = (typeof REMINDER_PERMISSIONS)[number];

export const MISSING_PERMISSION_WORDS: Record<ReminderPermission, MessageDescriptor> = {
  "location-services": msg`Reminders are off because this phone’s location is turned off. Turn it on, then try again.`,
  location: msg`Reminders are off because location is not allowed. They need it to tell when you leave a place.`,
  "precise-location": msg`Reminders are off because only approximate location is allowed. They need precise location to tell when you leave a place.`,
  "background-location": msg`Reminders are off because location is not allowed all the time. They need it to notice you leaving while the app is closed.`,
  notifications: msg`Reminders are off because notifications are not allowed. A reminder arrives as a notification.`,
};

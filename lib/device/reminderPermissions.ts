import * as Location from "expo-location";
import type { ReminderPermission } from "@/models/reminders/reminderSettings";
import { mayNotify } from "./notifications";

/** The first permission that reminders lack, or null. With `ask`, prompts for each in the order that the systems require. */
export async function findMissingPermission(ask: boolean): Promise<ReminderPermission | null> {
  // First, since iOS then reports the permission as denied, and Android would accept the regions and watch none.
  if (!(await Location.hasServicesEnabledAsync())) return "location-services";
  const foreground = await (ask ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync());
  if (!foreground.granted) return "location";
  if (foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse") return "precise-location";
  const background = await (ask ? Location.requestBackgroundPermissionsAsync() : Location.getBackgroundPermissionsAsync());
  if (!background.granted) return "background-location";
  return (await mayNotify(ask)) ? null : "notifications";
}

import { z } from "zod";
import { readPhoneLocale } from "@/device/locale";
import { getLocalUnits } from "@/models/geo";
import { LANGUAGE_CHOICES } from "@/models/locale";
import { REMINDER_DELAYS, REMINDER_PERMISSIONS } from "@/models/reminders/reminderSettings";
import { savedStore } from "./savedStore";

const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).catch("phone"),
  units: z.enum(["km", "mi"]).catch(() => getLocalUnits(readPhoneLocale().region)),
  placePhotos: z.enum(["unasked", "on", "off"]).catch("unasked"),
  reminderOn: z.boolean().catch(false),
  reminderDelayMin: z.literal(REMINDER_DELAYS).catch(30),
  /** Why reminders were last turned off for the user. */
  missingPermission: z.enum(REMINDER_PERMISSIONS).nullable().catch(null),
  /** When the feed was last asked. */
  lastCheck: z.number().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = savedStore("settings", settingsSchema);

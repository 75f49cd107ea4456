import { t } from "@lingui/core/macro";
import { switchReminders } from "@/reminders/control";
import { useWrite } from "./useWrite";

export const useSwitchReminders = () => useWrite(switchReminders, t`Reminders could not be changed.`);

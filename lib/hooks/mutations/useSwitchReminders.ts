import { switchReminders } from "@/reminders/control";
import { useWrite } from "./useWrite";

export const useSwitchReminders = () => useWrite(switchReminders, "Reminders could not be changed.");

import { registerReminders } from "@/reminders/control";
import { registerWidget } from "@/widget/refresh";

// The system can start the app for a region event or a widget without mounting any layout, so these cannot wait for one.
registerReminders();
registerWidget();

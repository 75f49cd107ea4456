import { widgetSummarySchema } from "@/models/widgetContent";
import { savedStore } from "./savedStore";

/** What Android's widget draws from when the system wakes it without the app. */
export const useWidgetStore = savedStore("widget", widgetSummarySchema);

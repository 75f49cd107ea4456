import { widgetSummarySchema } from "@/models/widgetFace";
import { savedStore } from "./savedStore";

/** What Android's widget draws from when the system wakes it without the app. */
export const widgetStore = savedStore("widget", widgetSummarySchema);

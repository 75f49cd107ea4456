import type { WidgetSummary } from "@/models/widgetContent";

export interface HomeWidget {
  register?: () => void;
  show: (summary: WidgetSummary, year: number) => Promise<void>;
}

/** The web has no widget; see the iOS and Android twins. */
export const homeWidget = null as HomeWidget | null;

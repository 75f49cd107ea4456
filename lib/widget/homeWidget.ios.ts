import { createWidget } from "expo-widgets";
import { PALETTES } from "@/config/palette";
import { WIDGET_NAME } from "@/config/widgetName";
import { widgetContentFor } from "@/models/widgetContent";
import type { HomeWidget } from "./homeWidget";
import { IosLayout } from "./IosLayout";

export const homeWidget: HomeWidget = {
  async show(summary, year) {
    const entryFor = (shown: number, date: Date) => ({ date, props: { ...widgetContentFor(shown, summary), palettes: PALETTES } });
    // A timeline never rolls over by itself. After two New Years no stored goal applies.
    const newYears = [year + 1, year + 2].map((next) => entryFor(next, new Date(next, 0, 1)));
    createWidget(WIDGET_NAME, IosLayout).updateTimeline([entryFor(year, new Date()), ...newYears]);
  },
};

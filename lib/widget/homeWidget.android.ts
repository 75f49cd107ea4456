import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { WIDGET_NAME } from "@/config/widgetName";
import { today, yearOf } from "@/models/calendar";
import { faceIn } from "@/models/widgetContent";
import { widgetStore } from "@/stores/widgetStore";
import { androidLayouts } from "./AndroidLayout";
import type { HomeWidget } from "./homeWidget";

const draw = () => androidLayouts(faceIn(yearOf(today()), widgetStore.getState()));

export const homeWidget: HomeWidget = {
  register: () =>
    registerWidgetTaskHandler(async ({ renderWidget }) => {
      await widgetStore.load();
      renderWidget(draw());
    }),
  async show(summary) {
    await widgetStore.load();
    await Promise.all([widgetStore.save(summary), requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: draw })]);
  },
};

import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { WIDGET_NAME } from "@/config/widgetName";
import { today, getYear } from "@/models/calendar";
import { widgetContentFor } from "@/models/widgetContent";
import { loadLanguage } from "@/stores/language";
import { useWidgetStore } from "@/stores/widgetStore";
import { androidLayouts } from "./AndroidLayout";
import type { HomeWidget } from "./homeWidget";

const draw = () => androidLayouts(widgetContentFor(getYear(today()), useWidgetStore.getState()));

export const homeWidget: HomeWidget = {
  register: () =>
    registerWidgetTaskHandler(async ({ renderWidget }) => {
      await Promise.all([useWidgetStore.load(), loadLanguage()]);
      renderWidget(draw());
    }),
  async show(summary) {
    await useWidgetStore.load();
    await Promise.all([useWidgetStore.save(summary), requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: draw })]);
  },
};

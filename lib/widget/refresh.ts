import { read } from "@/db/connection";
import { selectGoals } from "@/db/goals";
import { selectLastTemple } from "@/db/visits/counts";
import { onCommit } from "@/journal/commit";
import { today, getYear } from "@/models/calendar";
import { findPrimaryGoal } from "@/models/goals/goal";
import { loadLanguage } from "@/stores/language";
import { createQueue } from "@/utils/queue";
import { buildWidgetSummary } from "@/models/widgetContent";
import { homeWidget } from "./homeWidget";

const enqueue = createQueue();

export const refreshWidget = () =>
  enqueue(async () => {
    if (!homeWidget) return;
    await loadLanguage();
    const year = getYear(today());
    const summary = await read(async (sql) => {
      const years = [await selectGoals(sql, year), await selectGoals(sql, year + 1)];
      return buildWidgetSummary(
        years.flatMap((goals) => findPrimaryGoal(goals) ?? []),
        await selectLastTemple(sql)
      );
    });
    await homeWidget.show(summary, year);
  });

/** Runs as the app's code loads, with or without a screen. */
export function registerWidget() {
  homeWidget?.register?.();
  onCommit((change) => change !== "achievements" && refreshWidget());
}

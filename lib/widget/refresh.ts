import { read } from "@/db/connection";
import { selectGoals } from "@/db/goals";
import { selectPeople } from "@/db/people";
import { selectLastTemple } from "@/db/visits/counts";
import { onCommit } from "@/journal/commit";
import { today, getYear } from "@/models/calendar";
import { findPrimaryGoal } from "@/models/goals/goal";
import { findPerson } from "@/models/people/person";
import { loadLanguage } from "@/stores/language";
import { useChosenPeopleStore } from "@/stores/peopleStore";
import { createQueue } from "@/utils/queue";
import { buildWidgetSummary } from "@/models/widgetContent";
import { homeWidget } from "./homeWidget";

const enqueue = createQueue();

export const refreshWidget = () =>
  enqueue(async () => {
    if (!homeWidget) return;
    await loadLanguage();
    await useChosenPeopleStore.load();
    const year = getYear(today());
    const summary = await read(async (sql) => {
      const people = await selectPeople(sql);
      const { id, name } = findPerson(people, useChosenPeopleStore.getState().widgetId);
      const years = [await selectGoals(sql, id, year), await selectGoals(sql, id, year + 1)];
      return buildWidgetSummary(
        years.flatMap((goals) => findPrimaryGoal(goals) ?? []),
        await selectLastTemple(sql, id),
        people.length > 1 ? name : ""
      );
    });
    await homeWidget.show(summary, year);
  });

/** Runs as the app's code loads, with or without a screen. */
export function registerWidget() {
  homeWidget?.register?.();
  onCommit(({ kind }) => kind !== "achievements" && refreshWidget());
}

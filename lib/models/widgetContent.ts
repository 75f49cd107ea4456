import { t } from "@lingui/core/macro";
import { z } from "zod";
import { formatDate, type Day } from "./calendar";
import { goalName, getPercent, type TrackedGoal } from "./goals/goal";
import { formatCount } from "./wording";

// Finished strings and numbers, and never null: the iOS widget runs apart from the app's code.
const goalLinesSchema = z.object({ year: z.number(), label: z.string(), reading: z.string(), percent: z.number() });

export const widgetSummarySchema = z.object({
  /** The primary goals of this year and the next, so that the widget can turn the year by itself. */
  goals: z.array(goalLinesSchema).catch([]),
  templeName: z.string().catch(""),
  templeDate: z.string().catch(""),
});

export type WidgetSummary = z.infer<typeof widgetSummarySchema>;

export const buildWidgetSummary = (goals: TrackedGoal[], lastTemple: { name: string; date: Day } | null, owner: string): WidgetSummary => ({
  goals: goals.map((goal) => ({
    year: goal.year,
    label: [owner, t`${{ what: goalName(goal.type) }} in ${{ year: goal.year }}`].filter(Boolean).join(" · "),
    reading: `${formatCount(goal.progress)} / ${goal.target}`,
    percent: getPercent(goal),
  })),
  templeName: lastTemple?.name ?? "",
  templeDate: lastTemple ? formatDate(lastTemple.date) : "",
});

/** What the widget shows during a year. */
export function widgetContentFor(year: number, { goals, templeName, templeDate }: WidgetSummary) {
  const goal = goals.find((one) => one.year === year);
  const { label = "", reading = t`Set a goal`, percent = 0 } = goal ?? {};
  return { hasGoal: goal !== undefined, label, reading, percent, templeName, templeDate };
}

export type WidgetContent = ReturnType<typeof widgetContentFor>;

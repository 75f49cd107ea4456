import { getYear, type VisitDate } from "../calendar";
import type { OwnCategory } from "../places/place";
import { sumOfOrdinances } from "../visits/ordinances";
import { type Visit } from "../visits/visit";
import { METRIC_IDS, METRICS, type Amount, type Metric } from "./metrics";
import { applyRules, type AchievementRule, type Measurements } from "./rules";

/** The stored record of an unlocked achievement. */
export interface Unlock {
  /** Null once the crossing visit was deleted or stopped counting. */
  visitId: string | null;
  date: VisitDate;
  placeId: string;
  placeName: string;
  announced: boolean;
  /** Of the linked visit. */
  seq: number | null;
}

/** Where an unlock stands, beside the present state of the visit that it links to. */
export interface StoredCrossing extends Pick<Unlock, "date" | "placeId"> {
  /** `amount` is what the visit adds, if the unlock's metric is a sum. */
  visit: { seq: number; date: VisitDate; placeId: string; category: OwnCategory; amount: number } | null;
}

/** Tells an achievement to take that visit's date and place or, with null, to drop its link and keep those it has. */
export interface CrossingUpdate {
  achievementId: string;
  seq: number | null;
}

function stillCounts(visit: NonNullable<StoredCrossing["visit"]>, { metric, year }: AchievementRule) {
  const { measure } = METRICS[metric];
  if (measure.kind === "sum") return visit.amount > 0 && visit.category !== "other";
  return visit.category === measure.category && (!year || visit.date.startsWith(`${year}-`));
}

const isLinkedTo = ({ visit, date, placeId }: StoredCrossing, seq: number | null) =>
  visit ? visit.seq === seq && visit.date === date && visit.placeId === placeId : seq === null;

const adds = ({ ordinances, minutesServed }: Visit, amount: Amount) =>
  ({ ...ordinances, ordinances: sumOfOrdinances(ordinances), minutesServed })[amount] > 0;

/** What a write must measure again: these metrics, and of a yearly one, these years. */
export interface Scope {
  metrics: Metric[];
  years: number[];
}

/** What adding or removing these visits, at places of these categories, can move. */
export const findScope = (visits: Visit[], categories: (OwnCategory | undefined)[]): Scope => ({
  metrics: METRIC_IDS.filter((metric) => {
    const { measure } = METRICS[metric];
    return measure.kind === "sum" ? visits.some((visit) => adds(visit, measure.of)) : categories.includes(measure.category);
  }),
  years: visits.map(({ date }) => getYear(date)),
});

/** Decides the achievements. Returns the updates to store, and the ids of those newly unlocked, both in the table's order. */
export function evaluateAchievements(measurements: Measurements, storedById: Map<string, StoredCrossing>) {
  const updates: CrossingUpdate[] = [];
  const unlocked: string[] = [];
  for (const rule of applyRules(measurements, [...storedById.keys()])) {
    const stored = storedById.get(rule.id);
    const seq = rule.crossingSeq ?? (stored?.visit && stillCounts(stored.visit, rule) ? stored.visit.seq : null);
    if (stored ? isLinkedTo(stored, seq) : seq === null) continue;
    updates.push({ achievementId: rule.id, seq });
    if (!stored) unlocked.push(rule.id);
  }
  return { updates, unlocked };
}

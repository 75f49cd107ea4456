import type { Day } from "../calendar";
import { MEASURES, ACHIEVEMENT_RULES, type Metric } from "./rules";
import type { Category } from "../places/place";

/** A visit, by its order of entry, and what it adds to a metric (at least 1). */
type Contribution = [seq: number, amount: number];

/** Each metric's contributions in journal order, as far as its highest threshold needs them. */
export type Contributions = Record<Metric, Contribution[]>;

/** An unlocked achievement. */
export interface Unlock {
  achievementId: string;
  /** Null once the crossing visit was deleted or stopped counting. */
  visitId: string | null;
  date: Day;
  placeId: string;
  announced: boolean;
}

/** A stored unlock beside the present state of the visit that it links to. */
export interface StoredUnlock extends Unlock {
  visit: { seq: number; date: Day; placeId: string; category: Category; ordinances: number } | null;
}

/** Tells an achievement to take that visit's date and place or, with null, to drop its link and keep those it has. */
export interface CrossingUpdate {
  achievementId: string;
  seq: number | null;
}

function crossingOf(run: Contribution[], threshold: number) {
  let total = 0;
  return run.find((contribution) => (total += contribution[1]) >= threshold)?.[0];
}

function stillCounts(visit: NonNullable<StoredUnlock["visit"]>, metric: Metric) {
  const measure = MEASURES[metric];
  return measure.of === "ordinances" ? visit.ordinances > 0 : visit.category === measure.category;
}

const isLinkedTo = ({ visit, date, placeId }: StoredUnlock, seq: number | null) =>
  visit ? visit.seq === seq && visit.date === date && visit.placeId === placeId : seq === null;

/** Decides every achievement. Returns the links to store, and the ids of those newly unlocked, both in the table's order. */
export function evaluateAchievements(contributions: Contributions, stored: StoredUnlock[]) {
  const changed: CrossingUpdate[] = [];
  const unlocked: string[] = [];
  for (const { id, metric, threshold } of ACHIEVEMENT_RULES) {
    const held = stored.find(({ achievementId }) => achievementId === id);
    const keptVisit = held?.visit && stillCounts(held.visit, metric) ? held.visit.seq : null;
    const seq = crossingOf(contributions[metric], threshold) ?? keptVisit;
    if (held ? isLinkedTo(held, seq) : seq === null) continue;
    changed.push({ achievementId: id, seq });
    if (!held) unlocked.push(id);
  }
  return { changed, unlocked };
}

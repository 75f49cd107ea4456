import type { Day } from "../calendar";
import { MEASURES, MILESTONES, type Metric } from "./rules";
import type { Category } from "../places/place";

/** A visit, by its order of entry, and what it adds to a metric (at least 1). */
type Candidate = [seq: number, amount: number];

/** Each metric's candidates in journal order, as far as its highest threshold needs them. */
export type Runs = Record<Metric, Candidate[]>;

/** An unlocked milestone. */
export interface Award {
  milestoneId: string;
  /** Null once the crossing visit was deleted or stopped counting. */
  visitId: string | null;
  date: Day;
  placeId: string;
  announced: boolean;
}

/** A stored award beside the present state of the visit that it links to. */
export interface HeldAward extends Award {
  visit: { seq: number; date: Day; placeId: string; category: Category; ordinances: number } | null;
}

/** Tells a milestone to take that visit's date and place or, with null, to drop its link and keep those it has. */
export interface Link {
  milestoneId: string;
  seq: number | null;
}

function crossingOf(run: Candidate[], threshold: number) {
  let total = 0;
  return run.find((candidate) => (total += candidate[1]) >= threshold)?.[0];
}

function stillCounts(visit: NonNullable<HeldAward["visit"]>, metric: Metric) {
  const measure = MEASURES[metric];
  return measure.of === "ordinances" ? visit.ordinances > 0 : visit.category === measure.category;
}

const isLinkedTo = ({ visit, date, placeId }: HeldAward, seq: number | null) =>
  visit ? visit.seq === seq && visit.date === date && visit.placeId === placeId : seq === null;

/** Decides every milestone. Returns the links to store, and the ids of those newly unlocked, both in the table's order. */
export function judgeMilestones(runs: Runs, stored: HeldAward[]) {
  const changed: Link[] = [];
  const unlocked: string[] = [];
  for (const { id, metric, threshold } of MILESTONES) {
    const held = stored.find(({ milestoneId }) => milestoneId === id);
    const keptVisit = held?.visit && stillCounts(held.visit, metric) ? held.visit.seq : null;
    const seq = crossingOf(runs[metric], threshold) ?? keptVisit;
    if (held ? isLinkedTo(held, seq) : seq === null) continue;
    changed.push({ milestoneId: id, seq });
    if (!held) unlocked.push(id);
  }
  return { changed, unlocked };
}

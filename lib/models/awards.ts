import type { Day } from "./calendar";
import { MEASURES, MILESTONES, type Metric, type Milestone } from "./milestones";
import type { Category } from "./place";

/** A visit that adds `amount` (at least 1) to a metric. */
export interface Candidate {
  visitId: string;
  date: Day;
  placeId: string;
  amount: number;
}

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
  visit: { date: Day; placeId: string; category: Category; ordinances: number } | null;
}

function crossingOf(run: Candidate[], threshold: number) {
  let total = 0;
  return run.find(({ amount }) => (total += amount) >= threshold);
}

function stillCounts(visit: NonNullable<HeldAward["visit"]>, metric: Metric) {
  const measure = MEASURES[metric];
  return measure.of === "ordinances" ? visit.ordinances > 0 : visit.category === measure.category;
}

function awardFor({ id, metric, threshold }: Milestone, run: Candidate[], held: HeldAward | undefined): Award | undefined {
  const base = { milestoneId: id, announced: held?.announced ?? false };
  const crossing = crossingOf(run, threshold);
  if (crossing) return { ...base, visitId: crossing.visitId, date: crossing.date, placeId: crossing.placeId };
  if (!held) return undefined;
  const linked = held.visit && stillCounts(held.visit, metric) ? held.visit : null;
  return { ...base, visitId: linked && held.visitId, date: (linked ?? held).date, placeId: (linked ?? held).placeId };
}

/** Decides every milestone. Returns the awards to store, and which of them are new, both in the table's order. */
export function judgeMilestones(runs: Runs, stored: HeldAward[]) {
  const changed: Award[] = [];
  const unlocked: string[] = [];
  for (const milestone of MILESTONES) {
    const held = stored.find(({ milestoneId }) => milestoneId === milestone.id);
    const award = awardFor(milestone, runs[milestone.metric], held);
    if (!award) continue;
    if (!held) unlocked.push(milestone.id);
    if (!held || held.visitId !== award.visitId || held.date !== award.date || held.placeId !== award.placeId) changed.push(award);
  }
  return { changed, unlocked };
}

import type { Award, Runs } from "./crossings";
import { highestThreshold, MILESTONES, type Milestone } from "./rules";

export type NamedAward = Award & { placeName: string };

/** A milestone as the screens show it. */
export interface Standing extends Milestone {
  /** The metric's value, capped at its highest threshold. */
  progress: number;
  award: NamedAward | null;
  /** Unlocked, though the journal no longer meets the threshold. */
  kept: boolean;
  /** The lowest locked milestone of its metric. */
  next: boolean;
}

export type Earned = Standing & { award: NamedAward };

export function standingsOf(runs: Runs, awards: NamedAward[]): Standing[] {
  const awardOf = ({ id }: Milestone) => awards.find(({ milestoneId }) => milestoneId === id) ?? null;
  return MILESTONES.map((milestone) => {
    const { metric, threshold } = milestone;
    const total = runs[metric].reduce((sum, [, amount]) => sum + amount, 0);
    const award = awardOf(milestone);
    return {
      ...milestone,
      progress: Math.min(total, highestThreshold(metric)),
      award,
      kept: award !== null && total < threshold,
      next: milestone === MILESTONES.find((other) => other.metric === metric && !awardOf(other)),
    };
  });
}

export const isEarned = (standing: Standing): standing is Earned => standing.award !== null;

/** Oldest first; the table's order within a day. */
export const timelineOf = (standings: Standing[]) =>
  standings.filter(isEarned).sort((a, b) => Date.parse(a.award.date) - Date.parse(b.award.date));

export const earnedByVisit = (standings: Standing[], visitId: string) =>
  standings.filter(isEarned).filter(({ award }) => award.visitId === visitId);

export const earnedAtPlace = (standings: Standing[], placeId: string) =>
  timelineOf(standings).filter(({ award }) => award.placeId === placeId);

export const unannounced = (standings: Standing[]) => standings.filter(isEarned).filter(({ award }) => !award.announced);

/** The locked milestone with the largest share done. */
export const nearestNext = (standings: Standing[]): Standing | undefined =>
  standings.filter(({ next }) => next).sort((a, b) => b.progress / b.threshold - a.progress / a.threshold)[0];

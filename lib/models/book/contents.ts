import type { UnlockedAchievement } from "../achievements/status";
import { getYear, isDay, type VisitDate } from "../calendar";
import type { Place } from "../places/place";
import type { VisitDescription } from "../visits/description";
import { byOrdinance } from "../visits/ordinances";
import type { Visit } from "../visits/visit";
import { listGroups } from "@/utils/groupBy";

export interface BookVisit {
  visit: Visit;
  place: Place;
  description: VisitDescription;
  /** The whole journal's first visit to this place. */
  isFirst: boolean;
  achievements: UnlockedAchievement[];
}

export interface BookContents {
  /** Empty until the person has a name. */
  author: string;
  /** For the title page. */
  temple: Place | null;
  /** Oldest first. */
  visits: BookVisit[];
  achievements: UnlockedAchievement[];
  /** A search or filter left some of these years' visits out. */
  isExcerpt: boolean;
}

/** One day's visits. A visit that is known only by its month or year is an entry by itself. */
export interface Entry {
  date: VisitDate;
  visits: BookVisit[];
}

/** All of a visit that someone typed. */
export const listTexts = ({ visit, place }: { visit: Visit; place: { name: string } }) => [
  visit.title,
  visit.notes,
  place.name,
  ...visit.names.map(({ name }) => name),
];

export const isMemorable = ({ visit, description }: BookVisit) => Boolean(description.notes || visit.title || visit.photo || visit.starred);

const groupIntoEntries = (visits: BookVisit[]): Entry[] =>
  listGroups(visits, ({ visit }) => (isDay(visit.date) ? visit.date : visit.id)).map((day) => ({ date: day[0].visit.date, visits: day }));

export const groupIntoYears = (all: BookVisit[]) =>
  listGroups(all, ({ visit }) => getYear(visit.date)).map((visits) => {
    const entries = groupIntoEntries(visits);
    return {
      year: getYear(visits[0].visit.date),
      visits,
      memorable: entries.filter((entry) => entry.visits.some(isMemorable)),
      routine: entries.filter((entry) => !entry.visits.some(isMemorable)),
    };
  });

export type BookYear = ReturnType<typeof groupIntoYears>[number];

/** In the order of their first visits among these. */
export const groupByPlace = (all: BookVisit[]) =>
  listGroups(all, ({ place }) => place.id).map((visits) => ({ place: visits[0].place, since: visits[0].visit.date, count: visits.length }));

export type VisitedPlace = ReturnType<typeof groupByPlace>[number];

export const isAtTemple = ({ place }: { place: Place }) => place.category === "temple";

/** The temple with the most of these visits, or with no temple among them, the place. */
export const findMostVisited = (visits: BookVisit[]) =>
  groupByPlace(visits).sort((a, b) => Number(isAtTemple(b)) - Number(isAtTemple(a)) || b.count - a.count)[0]?.place ?? null;

export function addUpVisits(visits: BookVisit[]) {
  const atTemples = visits.filter(isAtTemple);
  // As in Summary, a place of one's own in the category "other" counts toward nothing.
  const counted = visits.filter(({ place }) => place.category !== "other");
  const sum = (amountOf: (visit: Visit) => number) => counted.reduce((total, { visit }) => total + amountOf(visit), 0);
  return {
    templeVisits: atTemples.length,
    temples: groupByPlace(atTemples).length,
    otherVisits: visits.length - atTemples.length,
    ordinances: byOrdinance((type) => sum(({ ordinances }) => ordinances[type])),
    minutesServed: sum(({ minutesServed }) => minutesServed),
  };
}

export type Totals = ReturnType<typeof addUpVisits>;

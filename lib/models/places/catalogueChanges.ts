import { formatCount, formatList } from "../wording";
import type { CatalogueEntry } from "./place";

const latestUpdate = (places: CatalogueEntry[]) => places.reduce((latest, { updatedAt }) => Math.max(latest, Date.parse(updatedAt)), 0);

export const isNewerThan = (places: CatalogueEntry[], others: CatalogueEntry[]) => latestUpdate(places) > latestUpdate(others);

const differs = (before: CatalogueEntry, after: CatalogueEntry) =>
  (Object.keys(after) as (keyof CatalogueEntry)[]).some(
    (field) => field !== "updatedAt" && JSON.stringify(before[field]) !== JSON.stringify(after[field])
  );

/** The ids that one catalogue adds to another, changes and removes. */
export function changesBetween(before: CatalogueEntry[], after: CatalogueEntry[]) {
  const left = new Map(before.map((place) => [place.id, place]));
  const added: string[] = [];
  const changed: string[] = [];
  for (const place of after) {
    const earlier = left.get(place.id);
    if (!earlier) added.push(place.id);
    else if (differs(earlier, place)) changed.push(place.id);
    left.delete(place.id);
  }
  return { added, changed, removed: [...left.keys()] };
}

export function describeChanges(changes: ReturnType<typeof changesBetween>) {
  const parts = Object.entries(changes).flatMap(([what, ids]) => (ids.length > 0 ? `${formatCount(ids.length)} ${what}` : []));
  return parts.length > 0 ? `Places were updated: ${formatList(parts)}.` : "Places are up to date.";
}

const MOST_NAMED = 3;

/** For visited places that a catalogue has dropped. */
export function describeRetired(places: CatalogueEntry[]) {
  const names = formatList(places.map(({ name }) => name));
  if (places.length === 1) return `${names} is no longer in the catalogue. Your visits to it are kept.`;
  return places.length <= MOST_NAMED
    ? `${names} are no longer in the catalogue. Your visits to them are kept.`
    : `${formatCount(places.length)} places that you visited are no longer in the catalogue. Your visits to them are kept.`;
}

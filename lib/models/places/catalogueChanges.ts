import { plural, t } from "@lingui/core/macro";
import { formatList } from "../wording";
import type { CatalogueEntry, CataloguePlace } from "./place";
import { translatePlace } from "./translation";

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
  const [added, changed, removed] = [changes.added.length, changes.changed.length, changes.removed.length];
  const counts = [
    added > 0 && t({ message: plural(added, { one: "# added", other: "# added" }), context: "places" }),
    changed > 0 && t({ message: plural(changed, { one: "# changed", other: "# changed" }), context: "places" }),
    removed > 0 && t({ message: plural(removed, { one: "# removed", other: "# removed" }), context: "places" }),
  ].filter((count) => count !== false);
  return counts.length > 0 ? t`Places were updated: ${{ counts: formatList(counts) }}.` : t`Places are up to date.`;
}

const MOST_NAMED = 3;

/** For visited places that a catalogue has dropped. */
export function describeRetired(places: CataloguePlace[]) {
  const count = places.length;
  const names = formatList(places.map((place) => translatePlace(place).name));
  return count <= MOST_NAMED
    ? plural(count, {
        one: `${names} is no longer in the catalogue. Your visits to it are kept.`,
        other: `${names} are no longer in the catalogue. Your visits to them are kept.`,
      })
    : plural(count, {
        one: "# place that you visited is no longer in the catalogue. Your visits to it are kept.",
        other: "# places that you visited are no longer in the catalogue. Your visits to them are kept.",
      });
}

import { t } from "@lingui/core/macro";
import type { VisitDate } from "@/models/calendar";
import { problemWith } from "@/models/errors";
import { ownPlaceSchema, type OwnCategory, type Place } from "@/models/places/place";
import { placesWith, toSearchWords } from "@/models/places/searchWords";
import { STATE_CODES } from "@/models/places/stateCodes";
import { toSortKey } from "@/models/search";
import { OWN_PLACE_MARK } from "@/models/visits/spreadsheet";
import { sumOfOrdinances } from "@/models/visits/ordinances";
import { deriveOwnPlaceId, type VisitContent } from "./importedIds";
import { matchPlace, seemsTemple } from "./matchPlace";
import { readCategory } from "./rows";

/** A place as a row writes it. */
export interface WrittenPlace {
  name: string;
  category: OwnCategory | null;
  /** Null unless the name surely means one place on the row's date. */
  match: Place | null;
  /** The file itself says that it is a place of one's own. */
  own: boolean;
  /** The id that the file gives a place of one's own. */
  writtenId: string | null;
  /** Its id, should it become a place of one's own. */
  ownId: string;
  /** A bracket after the name that is no part of it, such as "(open house)". */
  remark: string;
}

export function indexPlaces(places: Place[]) {
  const byName = new Map(places.map(({ name }): [string, Place[]] => [name, []]));
  for (const place of places) byName.get(place.name)?.push(place);
  const catalogue = places.filter((place) => !place.own);
  const areas = new Set([...catalogue.flatMap(({ city, region, country }) => [city, region ?? "", country]), ...[...STATE_CODES].flat()]);
  return { places, catalogue, byName, byId: new Map(places.map((place) => [place.id, place])), areas: new Set([...areas].map(toSortKey)) };
}

type PlaceIndex = ReturnType<typeof indexPlaces>;

export function splitRemark(written: string) {
  const [, name = written, remark = ""] = /^(.*\S)\s*([([（][^()[\]（）]+[)\]）])\s*$/.exec(written) ?? [];
  return { name, remark };
}

/** Null unless the bracket is only a remark. In "Paris (Idaho)" and "Nauvoo (visitors' center)" it says which place is meant. */
function findRemark({ catalogue, areas, byName }: PlaceIndex, written: string) {
  const split = splitRemark(written);
  if (!split.remark || (readCategory(split.remark) ?? "temple") !== "temple") return null;
  const isWholeName = byName.get(split.name)?.some(({ own }) => !own);
  return isWholeName || !(areas.has(toSortKey(split.remark)) || placesWith(catalogue, toSearchWords(written)).length > 0) ? split : null;
}

/** The place as it reads on a date, or why the row has none. */
export function readPlace(index: PlaceIndex, written: string, type: string, id: string) {
  const { places, byId, byName } = index;
  const name = ownPlaceSchema.shape.name.safeParse(written).data;
  if (!name) return written.trim() ? String(problemWith(ownPlaceSchema.shape.name, written)) : t`It has no place.`;
  const category = readCategory(type);
  const own = id.split(":")[0] === OWN_PLACE_MARK;
  const writtenId = (own && id.slice(OWN_PLACE_MARK.length + 1)) || null;
  const namesakes = (byName.get(name) ?? []).filter((place) => (own ? place.own && place.category === category : place.id === id));
  const named = namesakes.find((place) => place.id === writtenId) ?? namesakes[0];

  const describe = (words: Pick<WrittenPlace, "name" | "remark">) => {
    const ownId = deriveOwnPlaceId({ own, name: words.name, category });
    return { ...words, category, own, writtenId, ownId, match: byId.get(ownId) ?? null };
  };
  const whole = describe({ name, remark: "" });
  const split = own ? null : findRemark(index, name);
  const short = split && describe(split);

  return (date: VisitDate): WrittenPlace => {
    const match = named ?? (own ? null : matchPlace(places, name, category, date));
    if (match || !short) return { ...whole, match: match ?? whole.match };
    const shortMatch = matchPlace(places, short.name, category, date);
    return shortMatch ? { ...short, match: shortMatch } : seemsTemple(short.name, places) ? short : whole;
  };
}

/** The category that this visit would give its place, as one of the user's own. */
export const guessCategory = ({ place, content }: { place: WrittenPlace; content: VisitContent }, places: Place[]): OwnCategory =>
  place.category ?? (sumOfOrdinances(content.ordinances) > 0 || seemsTemple(place.name, places) ? "temple" : "other");

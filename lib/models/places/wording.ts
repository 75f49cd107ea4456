import { t } from "@lingui/core/macro";
import { formatCount } from "../wording";
import { CATEGORY_NAMES, isUnbuilt, STATUS_NAMES, getShownStatus, type CataloguePlace, type Place } from "./place";

const joinKnown = (parts: (string | null)[]) => parts.filter((part, index) => part && part !== parts[index - 1]).join(", ");

const COUNTRIES_OF_STATES = ["United States", "Canada", "Australia"];

const isInState = (place: CataloguePlace) => COUNTRIES_OF_STATES.includes((place.original ?? place).country);

export const getArea = (place: CataloguePlace) => (isInState(place) && place.region) || place.country;

export const formatLocality = (place: Place) =>
  place.own
    ? t`Your own place`
    : joinKnown([place.city, ...(isInState(place) ? [place.region] : []), place.countryCode === "US" ? t`USA` : place.country]);

/** "Bountiful" for the Bountiful Utah Temple, and "Templo de Lima" for the Templo de Lima, Perú. */
export function formatShortName(place: Place) {
  if (place.own) return place.name;
  return [place.country, place.region].reduce<string>(
    (name, ending) =>
      ending && name.endsWith(` ${ending}`) && !/ d[aeou]$/.test(name.slice(0, -ending.length - 1))
        ? name.slice(0, -ending.length - 1)
        : name,
    place.name.replace(place.category === "temple" ? / Temple$|, .*| \(.*/ : "", "")
  );
}

export const formatAddress = (place: CataloguePlace) => joinKnown([place.address, place.city, place.region, place.country]);

const SQUARE_METRES_PER_SQUARE_FOOT = 0.09290304;

export const formatFloorArea = (sqFt: number) =>
  t`${{ feet: formatCount(sqFt) }} sq ft (${{ metres: formatCount(sqFt * SQUARE_METRES_PER_SQUARE_FOOT) }} m²)`;

/** What a traveller must know before setting out, if anything. */
export function formatCondition(place: Place) {
  if (place.own) return null;
  if (place.retired) return t({ message: "Retired", context: "a place’s status", comment: "It is no longer in the catalogue." });
  return place.closed || isUnbuilt(place) ? t(STATUS_NAMES[getShownStatus(place)]) : null;
}

/** "Temple · Operating". A historical site is not also called historical. */
export function describeKind(place: Place) {
  const status = place.own
    ? t`Your own place`
    : (formatCondition(place) ?? (place.status !== place.category && t(STATUS_NAMES[place.status])));
  return [t(CATEGORY_NAMES[place.category].one), status].filter(Boolean).join(" · ");
}

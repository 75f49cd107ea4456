import { getLanguage } from "@/config/i18n";
import countries from "../../../assets/data/countries.json";
import { TRANSLATED_FIELDS, type Catalogue, type CatalogueEntry, type Place } from "./place";

/** By language. Hermes has no `Intl.DisplayNames`. */
export const getCountryNames = ({ countryCode }: CatalogueEntry) =>
  (countries as Record<string, Record<string, string>>)[countryCode ?? ""] ?? {};

/** The place in the app's language, for showing. Only its original is ever stored. */
export function translatePlace<Kind extends Place>(place: Kind): Kind {
  const language = getLanguage();
  if (place.own || language === "en") return place;
  const { otherNames, ...texts } = place.translations?.[language] ?? {};
  return { ...place, ...texts, country: getCountryNames(place)[language] ?? place.country, original: place };
}

function fillInTranslations(entry: CatalogueEntry, bundled: CatalogueEntry) {
  const translations = { ...entry.translations };
  for (const [language, known] of Object.entries(bundled.translations ?? {})) {
    const given = translations[language];
    const texts = TRANSLATED_FIELDS.map((field) => [field, given?.[field] ?? (entry[field] === bundled[field] ? known[field] : undefined)]);
    translations[language] = { ...Object.fromEntries(texts), otherNames: given?.otherNames ?? known.otherNames };
  }
  return translations;
}

const LASTING_FIELDS = ["kind", "form", "stone", "setting", "announcedDate", "groundbreakingDate", "dedicatedBy"] as const;

/** What a feed leaves out of a place stays as it came with the app, unless the feed has changed the English that it stands for. */
export function fillInFromBundled({ version, places }: Catalogue, bundledPlaces: CatalogueEntry[]): Catalogue {
  const bundledById = new Map(bundledPlaces.map((place) => [place.id, place]));
  const fillIn = (entry: CatalogueEntry, bundled = bundledById.get(entry.id)): CatalogueEntry =>
    !bundled
      ? entry
      : {
          ...entry,
          ...Object.fromEntries(LASTING_FIELDS.map((field) => [field, entry[field] ?? bundled[field]])),
          countryCode: entry.countryCode ?? (entry.country === bundled.country ? bundled.countryCode : null),
          scheduled:
            entry.scheduled ?? (entry.progressNote === bundled.progressNote && entry.status === bundled.status ? bundled.scheduled : null),
          translations: fillInTranslations(entry, bundled),
        };
  return { version, places: places.map((entry) => fillIn(entry)) };
}

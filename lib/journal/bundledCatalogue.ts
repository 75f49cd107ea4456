import { parseCatalogue } from "@/models/places/catalogueSchema";
import type { CataloguePlace } from "@/models/places/place";

/** The `version` of `assets/data/catalogue.json`, repeated here so that a launch need not load that file. */
export const BUNDLED_VERSION = "2027-01-09";

export const loadBundledCatalogue = async () => parseCatalogue((await import("../../assets/data/catalogue.json")).default);

export const loadBundledPlaces = async () =>
  (await loadBundledCatalogue()).places.map((entry): CataloguePlace => ({ ...entry, own: false, retired: false }));

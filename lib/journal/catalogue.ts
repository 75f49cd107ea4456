import { storeCatalogue } from "@/db/places";
import type { Catalogue, CatalogueOrigin } from "@/models/places/place";
import { reevaluate } from "./achievements";
import { commit } from "./commit";

/** Makes this the current catalogue. Places that it lacks are flagged as retired. Returns the newly unlocked achievement ids. */
export const applyCatalogue = (catalogue: Catalogue, origin: CatalogueOrigin) =>
  commit("all", async (sql) => {
    await storeCatalogue(sql, catalogue, origin);
    return reevaluate(sql);
  });

import { read } from "@/db/connection";
import { selectPlaces, storeCatalogue } from "@/db/places";
import { selectPlacesVisitedByAnyone } from "@/db/visits/counts";
import { changesBetween, isNewerThan } from "@/models/places/catalogueChanges";
import { isInCatalogue, type Catalogue, type CatalogueOrigin } from "@/models/places/place";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";

/** What applying this catalogue would do. `retired` is the visited places that it lacks. */
export const previewCatalogue = ({ places }: Catalogue) =>
  read(async (sql) => {
    const stored = (await selectPlaces(sql)).filter(isInCatalogue);
    const visited = await selectPlacesVisitedByAnyone(sql);
    const changes = changesBetween(stored, places);
    const removed = new Set(changes.removed);
    return { changes, isNewer: isNewerThan(places, stored), retired: stored.filter(({ id }) => removed.has(id) && visited.includes(id)) };
  });

/** Makes this the current catalogue. Places that it lacks are flagged as retired. Returns the newly unlocked achievement ids. */
export const applyCatalogue = (catalogue: Catalogue, origin: CatalogueOrigin) =>
  commit({ kind: "all" }, async (sql) => {
    await storeCatalogue(sql, catalogue, origin);
    return reevaluateEveryone(sql);
  });

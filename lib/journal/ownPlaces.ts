import { t } from "@lingui/core/macro";
import { moveUnlocks } from "@/db/achievements/unlocks";
import { markNamed, selectOwnPlaces, selectPlace, storeOwnPlaces } from "@/db/places";
import { selectVisitsAt, storeVisits } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { parseOrRefuse, UserFacingError } from "@/models/errors";
import { editPlace } from "@/models/merge/mergePlace";
import { editVisit } from "@/models/merge/mergeVisit";
import { ownPlaceSchema, type OwnPlace } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import { ordinancesAt } from "@/models/visits/visit";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";

/** Renames or recategorises the place with that id, or adds one. Adding the same place again finds the first. Returns its id. */
export const saveOwnPlace = ({ id, name, category }: Pick<OwnPlace, "name" | "category"> & { id?: string }) =>
  commit({ kind: "all" }, async (sql) => {
    const places = await selectOwnPlaces(sql);
    const stored = places.find((other) =>
      id ? other.id === id : other.category === category && toSortKey(other.name) === toSortKey(name)
    );
    const place = parseOrRefuse(ownPlaceSchema, { own: true, id: id ?? stored?.id ?? newId(), name, category });
    await storeOwnPlaces(sql, [stored ? editPlace(stored, place, newId()) : place]);
    await markNamed(sql, place.id);
    await reevaluateEveryone(sql);
    return place.id;
  });

/** Moves everyone's visits at one place to another, as editing each would. */
export const moveVisits = ({ from, to }: { from: string; to: string }) =>
  commit({ kind: "all" }, async (sql) => {
    const place = await selectPlace(sql, to);
    if (!place) throw new UserFacingError(t`That place is not in the catalogue. Choose another.`);
    const edit = { id: newId(), at: new Date().toISOString() };
    const visits = await selectVisitsAt(sql, from);
    await storeVisits(
      sql,
      visits.map((visit) => editVisit(visit, { ...visit, placeId: to, ordinances: ordinancesAt(place, visit.ordinances, visit) }, edit))
    );
    await reevaluateEveryone(sql);
    await moveUnlocks(sql, from, to);
  });

import { selectCatalogueStamp, selectPlace, selectPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectPlacesVisitedByAnyone, selectVisitsPerPlace } from "@/db/visits/counts";
import type { PersonId } from "@/models/people/person";
import { keyPlaces, listedAmong } from "@/models/places/placeList";
import { wordsOfPlace } from "@/models/places/searchWords";
import { translatePlace } from "@/models/places/translation";
import { appQueryClient } from "@/query/client";
import { personalQueryOptions, sqlQueryOptions } from "@/query/invalidation";
import { getPersonId, useIsFamily, usePersonId } from "@/stores/peopleStore";
import { forEachInTurns, trackProgress } from "@/utils/progress";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { useRead } from "../useRead";

async function selectKeyedPlaces(sql: Sql) {
  const all = keyPlaces((await selectPlaces(sql)).map(translatePlace));
  return { all, byId: new Map(all.map((place) => [place.id, place])) };
}

const placesQuery = { ...sqlQueryOptions("places/all", selectKeyedPlaces), structuralSharing: false, gcTime: Infinity };

export const loadPlaces = async () => (await appQueryClient.fetchQuery(placesQuery)).all;

/** Works out every place's words, in four languages, while the keyboard comes up. */
export const preparePlaceSearch = () =>
  void runIgnoringErrors(async () => forEachInTurns(await loadPlaces(), trackProgress(), wordsOfPlace));

/** Every place ever listed, retired ones too. */
export const usePlacesById = () => useRead(placesQuery).data?.byId;

/** From the whole catalogue, if that is in memory and current. */
export async function selectShownPlace(sql: Sql, id: string) {
  const catalogue = appQueryClient.getQueryState(placesQuery.queryKey);
  if (catalogue?.data && !catalogue.isInvalidated) return catalogue.data.byId.get(id) ?? null;
  const place = await selectPlace(sql, id);
  return place && translatePlace(place);
}

/** For a screen that has no need of the whole catalogue. */
export const usePlace = (id: string) => useRead(sqlQueryOptions("places/one", selectShownPlace, id)).data;

const visitsPerPlaceQuery = (personId: PersonId) => personalQueryOptions("visits/perPlace", selectVisitsPerPlace, personId);

export const useVisitsPerPlace = () => useRead(visitsPerPlaceQuery(usePersonId())).data;

/** Every screen but Summary and Settings needs these. */
export const readPlacesAhead = () => Promise.all([loadPlaces(), appQueryClient.prefetchQuery(visitsPerPlaceQuery(getPersonId()))]);

/** Places of one's own are the whole family's. Undefined for someone alone. */
export function usePlacesVisitedByAnyone() {
  const isFamily = useIsFamily();
  const { data } = useRead({ ...sqlQueryOptions("allVisits/places", selectPlacesVisitedByAnyone), enabled: isFamily });
  return isFamily ? data : undefined;
}

/** The places that lists and the map show, alphabetically, with the user's visits to them. */
export function useListedPlaces() {
  const all = useRead(placesQuery).data?.all;
  const visits = useVisitsPerPlace();
  const shared = usePlacesVisitedByAnyone();
  return all && visits && { places: listedAmong(all, shared ? new Set(shared) : visits), visits };
}

export const useCatalogueStamp = () => useRead(sqlQueryOptions("places/stamp", selectCatalogueStamp)).data;

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { selectCatalogueStamp, selectPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectVisitsPerPlace } from "@/db/visits/counts";
import { keyPlaces, listedAmong } from "@/models/places/placeList";
import { readCache } from "@/query/client";
import { readOf } from "@/query/topics";

async function selectKeyedPlaces(sql: Sql) {
  const all = keyPlaces(await selectPlaces(sql));
  return { all, byId: new Map(all.map((place) => [place.id, place])) };
}

const placesRead = { ...readOf("places", selectKeyedPlaces), structuralSharing: false, gcTime: Infinity };
const visitsPerPlaceRead = readOf("visitsPerPlace", selectVisitsPerPlace);

export const loadPlaces = async () => (await readCache.fetchQuery(placesRead)).all;

/** Every place ever listed, retired ones too. */
export const usePlacesById = () => useQuery(placesRead).data?.byId;

export const useVisitsPerPlace = () => useQuery(visitsPerPlaceRead).data;

/** The places that lists and the map show, alphabetically, with the user's visits to them. */
export function useListedPlaces() {
  const all = useQuery(placesRead).data?.all;
  const visits = useVisitsPerPlace();
  return useMemo(() => all && visits && { places: listedAmong(all, visits), visits }, [all, visits]);
}

export const useCatalogueStamp = () => useQuery(readOf("catalogueStamp", selectCatalogueStamp)).data;

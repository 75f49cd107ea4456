import { selectOrdinanceTotalsAt, selectPlaceMemories } from "@/db/visits/ordinanceTotals";
import { personalQueryOptions, sqlQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";
import { useRead } from "../useRead";

export const useOrdinanceTotalsAt = (placeId: string) =>
  useRead(sqlQueryOptions("allVisits/ordinanceTotals", selectOrdinanceTotalsAt, placeId)).data;

export const usePlaceMemories = (placeId: string) =>
  useRead(personalQueryOptions("visits/memories", selectPlaceMemories, usePersonId(), placeId)).data;

import { useQuery } from "@tanstack/react-query";
import { selectOrdinanceTotalsAt, selectPlaceMemories } from "@/db/visits/ordinanceTotals";
import { personalQueryOptions, sqlQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";

export const useOrdinanceTotalsAt = (placeId: string) =>
  useQuery(sqlQueryOptions("allVisits/ordinanceTotals", selectOrdinanceTotalsAt, placeId)).data;

export const usePlaceMemories = (placeId: string) =>
  useQuery(personalQueryOptions("visits/memories", selectPlaceMemories, usePersonId(), placeId)).data;

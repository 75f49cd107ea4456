import { useQuery } from "@tanstack/react-query";
import { selectOrdinanceTotalsAt } from "@/db/visits/ordinanceTotals";
import { sqlQueryOptions } from "@/query/invalidation";

export const useOrdinanceTotalsAt = (placeId: string) =>
  useQuery(sqlQueryOptions("allVisits/ordinanceTotals", selectOrdinanceTotalsAt, placeId)).data;

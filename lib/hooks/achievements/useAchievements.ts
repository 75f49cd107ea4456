import { useQuery } from "@tanstack/react-query";
import { selectEvaluatedAchievements } from "@/db/achievements/unlocks";
import { unannounced } from "@/models/achievements/status";
import { appQueryClient } from "@/query/client";
import { sqlQueryOptions } from "@/query/invalidation";

const achievementsQuery = sqlQueryOptions("achievements/all", selectEvaluatedAchievements);

export const loadAchievements = () => appQueryClient.fetchQuery(achievementsQuery);

export const useAchievements = () => useQuery(achievementsQuery).data;

/** For use above the screens, where there is no error page to show. */
const quietQuery = { ...achievementsQuery, throwOnError: false };

export const useUnannounced = () => useQuery({ ...quietQuery, select: unannounced }).data;

export const useKeptAchievements = () => useQuery({ ...quietQuery, select: (all) => all.filter(({ kept }) => kept) }).data;

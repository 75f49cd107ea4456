import { useQuery } from "@tanstack/react-query";
import { selectEvaluatedAchievements } from "@/db/achievements/unlocks";
import type { PersonId } from "@/models/people/person";
import { appQueryClient } from "@/query/client";
import { personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";

const achievementsQuery = (personId: PersonId) => personalQueryOptions("achievements/all", selectEvaluatedAchievements, personId);

export const loadAchievements = (personId: PersonId) => appQueryClient.fetchQuery(achievementsQuery(personId));

export const useAchievements = () => useQuery(achievementsQuery(usePersonId())).data;

/** For use above the screens, where there is no error page to show. */
const quietQuery = (personId: PersonId) => ({ ...achievementsQuery(personId), throwOnError: false });

export const useKeptAchievements = () => useQuery({ ...quietQuery(usePersonId()), select: (all) => all.filter(({ kept }) => kept) }).data;

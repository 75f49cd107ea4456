import { selectEvaluatedAchievements } from "@/db/achievements/unlocks";
import { isUnlocked, type AchievementStatus } from "@/models/achievements/status";
import type { PersonId } from "@/models/people/person";
import { appQueryClient } from "@/query/client";
import { personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";
import { useRead } from "../useRead";

export const achievementsQuery = (personId: PersonId) => personalQueryOptions("achievements/all", selectEvaluatedAchievements, personId);

export const loadAchievements = (personId: PersonId) => appQueryClient.fetchQuery(achievementsQuery(personId));

export const useAchievements = () => useRead(achievementsQuery(usePersonId())).data;

const selectUnlocked = (all: AchievementStatus[]) => all.filter(isUnlocked).map((one) => ({ ...one, progress: one.threshold }));

/** Unlike the whole list, these stay the same through a save that unlocks nothing. */
export const useUnlockedAchievements = () => useRead({ ...achievementsQuery(usePersonId()), select: selectUnlocked }).data;

/** For use above the screens, where there is no error page to show. */
const quietQuery = (personId: PersonId) => ({ ...achievementsQuery(personId), throwOnError: false });

export const useKeptAchievements = () => useRead({ ...quietQuery(usePersonId()), select: (all) => all.filter(({ kept }) => kept) }).data;

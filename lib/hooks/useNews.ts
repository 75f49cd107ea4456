// What the journal reaches now, and the user has not been told.
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { selectGoalsToAnnounce } from "@/db/goals";
import type { PersonId } from "@/models/people/person";
import { personalQueryOptions } from "@/query/invalidation";
import { usePersonId } from "@/stores/peopleStore";
import { showToast } from "@/stores/toastStore";
import { useUnannounced } from "./achievements/useAchievements";
import { useAcknowledgeUnlocks } from "./mutations/achievements/useAcknowledgeUnlocks";
import { useAcknowledgeGoals } from "./mutations/goals/useAcknowledgeGoals";

function useNews<Item extends { id: string }>(stored: Item[] | undefined, acknowledging: ReturnType<typeof useAcknowledgeGoals>) {
  const { mutate: acknowledge, variables: acknowledged, reset, problem } = acknowledging;

  // Acknowledged ones are hidden at once, even if storing that fails.
  const items = stored?.filter(({ id }) => !acknowledged?.includes(id)) ?? [];

  // Once that is stored, forget them: a reset achievement or a raised goal is announced again.
  useEffect(() => {
    if (stored?.length === 0) reset();
  }, [stored, reset]);

  useEffect(() => {
    if (problem) showToast(problem);
  }, [problem]);

  return { items, dismiss: () => acknowledge(items.map(({ id }) => id)) };
}

export const useAchievementNews = () => useNews(useUnannounced(), useAcknowledgeUnlocks());

// Read above the screens, where there is no error page to show.
const goalsToAnnounceQuery = (personId: PersonId) => ({
  ...personalQueryOptions("goals/toAnnounce", selectGoalsToAnnounce, personId),
  throwOnError: false,
});

export const useGoalNews = () => useNews(useQuery(goalsToAnnounceQuery(usePersonId())).data, useAcknowledgeGoals());

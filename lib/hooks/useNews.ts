import { useEffect } from "react";
import { selectNews } from "@/db/news";
import { toPersonalKey, type Personal } from "@/models/people/person";
import { sqlQueryOptions } from "@/query/invalidation";
import { showToast } from "@/stores/toastStore";
import { useAcknowledgeUnlocks } from "./mutations/achievements/useAcknowledgeUnlocks";
import { useAcknowledgeGoals } from "./mutations/goals/useAcknowledgeGoals";
import { useRead } from "./useRead";

function useNews<Item extends Personal<{ id: string }>>(stored: Item[] | undefined, acknowledging: ReturnType<typeof useAcknowledgeGoals>) {
  const { mutate: acknowledge, variables: acknowledged, reset, problem } = acknowledging;

  // Acknowledged ones are hidden at once, even if storing that fails.
  const items = stored?.filter((item) => !acknowledged?.map(toPersonalKey).includes(toPersonalKey(item))) ?? [];

  // Once that is stored, forget them: a reset achievement or a raised goal is announced again.
  useEffect(() => {
    if (stored?.length === 0) reset();
  }, [stored, reset]);

  useEffect(() => {
    if (problem) showToast(problem);
  }, [problem]);

  return { items, dismiss: () => acknowledge(items) };
}

// Read above the screens, where there is no error page to show.
const newsQuery = { ...sqlQueryOptions("news/all", selectNews), throwOnError: false };

export const useAchievementNews = () => useNews(useRead(newsQuery).data?.unlocks, useAcknowledgeUnlocks());

export const useGoalNews = () => useNews(useRead(newsQuery).data?.goals, useAcknowledgeGoals());

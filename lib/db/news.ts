// What anyone's journal reaches now, and the user has not been told.
import { unannounced, type UnlockedAchievement } from "@/models/achievements/status";
import type { Goal } from "@/models/goals/goal";
import type { Personal, PersonId } from "@/models/people/person";
import { selectEvaluatedAchievements } from "./achievements/unlocks";
import { selectGoalsToAnnounce } from "./goals";
import type { Sql } from "./sql";

const WAITING = `
  SELECT id, EXISTS (SELECT 1 FROM achievements WHERE personId = people.id AND NOT announced) AS hasUnlocks,
    EXISTS (SELECT 1 FROM goals WHERE personId = people.id AND NOT announced) AS hasGoals
  FROM people ORDER BY seq`;

export async function selectNews(sql: Sql) {
  const news = { unlocks: [] as Personal<UnlockedAchievement>[], goals: [] as Personal<Goal>[] };
  for (const { id: personId, hasUnlocks, hasGoals } of await sql.all<{ id: PersonId; hasUnlocks: number; hasGoals: number }>(WAITING)) {
    const addPerson = <Item>(item: Item) => ({ ...item, personId });
    if (hasUnlocks) news.unlocks.push(...unannounced(await selectEvaluatedAchievements(sql, personId)).map(addPerson));
    if (hasGoals) news.goals.push(...(await selectGoalsToAnnounce(sql, personId)).map(addPerson));
  }
  return news;
}

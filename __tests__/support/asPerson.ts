import { disk } from "expo-sqlite";
import { toVisit } from "../../scripts/sampleJournal";

export const getFirstPersonId = () => disk.database.exec("SELECT id FROM people ORDER BY seq")[0].values[0][0];

/** Those that take the person after `sql`. */
const READS = [
  "reevaluate",
  "selectAchievements",
  "selectEvaluatedAchievements",
  "selectGoals",
  "selectGoalsToAnnounce",
  "selectGoalYears",
  "selectLastTemple",
  "selectMostVisitedTemple",
  "selectNames",
  "selectOnThisDay",
  "selectOrdinanceHabits",
  "selectReadingPage",
  "selectRecentlyEntered",
  "selectStarredVisits",
  "selectSummary",
  "selectUsualVisit",
  "selectVisit",
  "selectVisitRange",
  "selectVisitsPerPlace",
  "selectVisitsPerYear",
  "selectVisitWindow",
  "selectYearCounts",
];

/** Those that take the person first. */
const WRITES = [
  "acknowledgeGoals",
  "acknowledgeUnlocks",
  "chooseTemple",
  "deleteVisit",
  "handOverVisit",
  "removeGoal",
  "renameName",
  "repeatGoals",
  "resetAchievements",
  "setGoal",
  "setPrimaryGoal",
  "setWanted",
];

/** The journal's functions with the person filled in, and some shorthands. */
export function asPerson(modules, getId) {
  const app = {
    ...modules,
    ...Object.fromEntries(READS.map((name) => [name, (sql, ...rest) => modules[name](sql, getId(), ...rest)])),
    ...Object.fromEntries(WRITES.map((name) => [name, (...rest) => modules[name](getId(), ...rest)])),
  };
  return {
    ...app,
    getPersonId: getId,
    save: (...visits) => app.saveVisits(visits.map((visit) => toVisit({ date: "2020-01-01", personId: getId(), ...visit }))),
    achievements: () => app.read(app.selectAchievements),
    lastEntered: async () => (await app.read(app.selectRecentlyEntered))[0] ?? null,
    newest: (period, count) => app.read((sql) => app.selectVisitRange(sql, { ...app.WHOLE_JOURNAL, period }, 0, count)),
    visit: (id) => app.read((sql) => app.selectVisit(sql, id)),
  };
}

import { selectEvaluatedAchievements } from "@/db/achievements/unlocks";
import { read } from "@/db/connection";
import { requirePerson } from "@/db/people";
import { selectPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectFirstTempleVisits, selectMostVisitedTemple } from "@/db/visits/counts";
import { selectVisitRange, selectYearCounts } from "@/db/visits/list";
import { selectVisit } from "@/db/visits/visits";
import { buildTimeline } from "@/models/achievements/status";
import { findMostVisited } from "@/models/book/contents";
import type { BookScope } from "@/models/book/options";
import type { PersonId } from "@/models/people/person";
import { translatePlace } from "@/models/places/translation";
import { describeVisit } from "@/models/visits/description";
import { sumVisits, WHOLE_JOURNAL } from "@/models/visits/visitList";
import { groupBy } from "@/utils/groupBy";
import { mapInTurns, type ReportProgress } from "@/utils/progress";

const NO_LIMIT = -1;

/** Oldest first, each with its place. */
async function selectScope(sql: Sql, personId: PersonId, scope: BookScope) {
  const places = new Map((await selectPlaces(sql)).map((place) => [place.id, translatePlace(place)]));
  const visits =
    "visitId" in scope
      ? [(await selectVisit(sql, personId, scope.visitId)) ?? []].flat()
      : await selectVisitRange(sql, personId, scope.selection, 0, NO_LIMIT);
  return { places, visits: visits.reverse().map((visit) => ({ visit, place: places.get(visit.placeId)! })) };
}

async function selectSources(sql: Sql, personId: PersonId, scope: BookScope) {
  const person = await requirePerson(sql, personId);
  const period = "visitId" in scope ? "overall" : scope.selection.period;
  return {
    ...(await selectScope(sql, personId, scope)),
    author: person.name,
    templeId: person.templeId ?? (await selectMostVisitedTemple(sql, personId)),
    inPeriod: sumVisits(await selectYearCounts(sql, personId, { ...WHOLE_JOURNAL, period })),
    firstIds: new Set((await selectFirstTempleVisits(sql, personId)).map(({ id }) => id)),
    reached: buildTimeline(await selectEvaluatedAchievements(sql, personId)).filter(({ kept }) => !kept),
  };
}

export async function readContents(personId: PersonId, scope: BookScope, report: ReportProgress) {
  const { author, places, templeId, inPeriod, firstIds, reached, ...found } = await read((sql) => selectSources(sql, personId, scope));
  const reachedBy = groupBy(reached, ({ unlock }) => unlock.visitId);
  const visits = await mapInTurns(found.visits, report, ({ visit, place }) => ({
    visit,
    place,
    description: describeVisit(visit, place.name),
    isFirst: firstIds.has(visit.id),
    achievements: reachedBy.get(visit.id) ?? [],
  }));
  return {
    author,
    temple: places.get(templeId ?? "") ?? findMostVisited(visits),
    visits,
    achievements: visits.flatMap(({ achievements }) => achievements),
    isExcerpt: visits.length < inPeriod,
  };
}

import { t } from "@lingui/core/macro";
import { mergeUnlocks, selectUnlocks } from "@/db/achievements/unlocks";
import { selectAllGoals, storeMissingGoals } from "@/db/goals";
import { erasePerson, requirePerson, selectPeople, selectPersonSeq, storePerson } from "@/db/people";
import type { Sql } from "@/db/sql";
import { selectPersonVisits } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import type { Day } from "@/models/calendar";
import { UserFacingError } from "@/models/errors";
import { belongingTo, problemWithName, startPerson, tidyName, type Person, type PersonId } from "@/models/people/person";
import { reevaluate } from "./achievements";
import { commit } from "./commit";
import { putVisitsBack } from "./visits";

async function checkName(sql: Sql, name: string, ownId?: PersonId) {
  const problem = problemWithName(
    name,
    (await selectPeople(sql)).filter(({ id }) => id !== ownId)
  );
  if (problem) throw new UserFacingError(problem);
}

export const addPerson = (name: string) =>
  commit({ kind: "people" }, async (sql) => {
    await checkName(sql, name);
    const person = startPerson(newId(), name);
    await storePerson(sql, person);
    return person;
  });

export const renamePerson = ({ id, name }: Pick<Person, "id" | "name">) =>
  commit({ kind: "people" }, async (sql) => {
    await checkName(sql, name, id);
    await storePerson(sql, { ...(await requirePerson(sql, id)), name: tidyName(name) });
  });

const changePerson = (id: PersonId, change: (person: Person) => Partial<Person>) =>
  commit({ kind: "people" }, async (sql) => {
    const person = await requirePerson(sql, id);
    await storePerson(sql, { ...person, ...change(person) });
  });

export const chooseTemple = (id: PersonId, templeId: string) => changePerson(id, () => ({ templeId }));

/** Without a day, the place is no longer wanted. */
export const setWanted = (id: PersonId, { placeId, from }: { placeId: string; from?: Day }) =>
  changePerson(id, ({ wanted: { [placeId]: _, ...others } }) => ({ wanted: from ? { ...others, [placeId]: from } : others }));

/** Returns what `undoRemovePerson` needs. The photos stay, as strays, until they are discarded. */
export const removePerson = (id: PersonId) =>
  commit({ kind: "all" }, async (sql) => {
    if ((await selectPeople(sql)).length === 1) throw new UserFacingError(t`The last journal cannot be removed.`);
    const removed = {
      person: await requirePerson(sql, id),
      seq: await selectPersonSeq(sql, id),
      visits: await selectPersonVisits(sql, id),
      goals: belongingTo(id, await selectAllGoals(sql)),
      unlocks: await selectUnlocks(sql, id),
    };
    await erasePerson(sql, id);
    return removed;
  });

/** A backup may have brought the person back meanwhile. Then the two are merged, so that nothing written in either is lost. */
export const undoRemovePerson = ({ person, seq, visits, goals, unlocks }: Awaited<ReturnType<typeof removePerson>>) =>
  commit({ kind: "all" }, async (sql) => {
    await storePerson(sql, person, seq);
    await putVisitsBack(sql, visits);
    await storeMissingGoals(sql, person.id, goals);
    await mergeUnlocks(sql, unlocks);
    await reevaluate(sql, person.id);
  });

import { t } from "@lingui/core/macro";
import { selectVisitsNaming } from "@/db/names";
import { storeVisits } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { UserFacingError } from "@/models/errors";
import { editVisit } from "@/models/merge/mergeVisit";
import { tidyNames, toNameKey, type VisitName } from "@/models/names/names";
import { tidyName, type PersonId } from "@/models/people/person";
import { commit } from "./commit";

/** Corrects a name in each of the person's visits, as editing them would. Two that are then spelled alike are one. Returns its key. */
export const renameName = (personId: PersonId, { key, typed }: { key: string; typed: string }) =>
  commit({ kind: "visits", personIds: [personId] }, async (sql) => {
    const name = tidyName(typed.replaceAll(";", ","));
    if (name === "") throw new UserFacingError(t`Enter a name.`);
    const edit = { id: newId(), at: new Date().toISOString() };
    const rename = (names: VisitName[]) => tidyNames(names.map((one) => (toNameKey(one.name) === key ? { ...one, name } : one)));
    const visits = await selectVisitsNaming(sql, personId, key);
    await storeVisits(
      sql,
      visits.map((visit) => editVisit(visit, { ...visit, names: rename(visit.names) }, edit))
    );
    return toNameKey(name);
  });

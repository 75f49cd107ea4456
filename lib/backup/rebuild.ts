import { salvageDatabase } from "@/db/backup/salvage";
import { setDatabaseAside, write } from "@/db/connection";
import { erasePerson, selectPeople, storePerson } from "@/db/people";
import { eraseRescueCopies, writeRescueCopy } from "@/device/files/rescueFiles";
import { newId } from "@/device/ids";
import { loadBundledPlaces } from "@/journal/bundledCatalogue";
import { mergeSnapshot } from "@/journal/merge";
import { openJournal } from "@/journal/open";
import { takeSnapshot } from "@/journal/snapshot";
import { takeBestOfBoth } from "@/models/backup/rescue";
import { serializeSnapshot, type Snapshot } from "@/models/backup/snapshot";
import { startPerson, UNKNOWN_PERSON } from "@/models/people/person";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { findRescueCopy, holdCopies } from "./rescueCopy";

/** The best that can be had of the journal, or of one that was set aside. Null if that is nothing. */
export const findRescue = async (setAsideAt?: number) =>
  takeBestOfBoth(await salvageDatabase(setAsideAt), await findRescueCopy(setAsideAt), await loadBundledPlaces());

/** Sets the journal aside and starts a new one, from the snapshot if there is one. The photos stay where they are. */
export const rebuildJournal = (snapshot: Snapshot | null) =>
  holdCopies(async () => {
    await setDatabaseAside();
    // If the rebuild is interrupted, the next launch offers it again from this copy.
    await (snapshot ? writeRescueCopy(serializeSnapshot(snapshot)) : eraseRescueCopies());
    await openJournal();
    if (!snapshot) return;
    // The people keep their ids, by which drafts, settings and other phones know them.
    await write(async (sql) => {
      for (const { id } of await selectPeople(sql)) await erasePerson(sql, id);
      for (const person of snapshot.people)
        await storePerson(sql, startPerson(person.id === UNKNOWN_PERSON.id ? newId() : person.id, person.name));
    });
    await mergeSnapshot(snapshot);
    // The merge may have joined two things into one, which the next check must not take for a loss.
    await runIgnoringErrors(async () => writeRescueCopy(serializeSnapshot(await takeSnapshot())));
  });

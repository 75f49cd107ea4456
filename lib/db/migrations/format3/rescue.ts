function logChange(name: string, event: string, row: "new" | "old", when = "true") {
  const id = event.endsWith("achievements") ? `${row}.personId || '/' || ${row}.id` : `${row}.id`;
  return `CREATE TRIGGER log${name} AFTER ${event} WHEN ${when} BEGIN INSERT INTO changeLog (id, deleted) VALUES (${id}, ${row === "old"}); END`;
}

export const RESCUE = [
  // The ids of what was written since the rescue copy. Null stands for whatever was written before there was a log.
  "CREATE TABLE changeLog (seq INTEGER PRIMARY KEY, id TEXT, deleted INTEGER NOT NULL) STRICT",
  "INSERT INTO changeLog (id, deleted) SELECT NULL, false FROM catalogue",

  logChange("AddedPerson", "INSERT ON people", "new"),
  logChange("EditedPerson", "UPDATE ON people", "new"),
  logChange("DeletedPerson", "DELETE ON people", "old"),
  logChange("AddedVisit", "INSERT ON visits", "new"),
  // Filling in the search text stores each visit as it was read, which must not vouch for it.
  logChange("EditedVisit", "UPDATE ON visits", "new", "old.searchText IS NOT NULL OR new.editedAt <> old.editedAt"),
  logChange("DeletedVisit", "DELETE ON visits", "old"),
  logChange("AddedGoal", "INSERT ON goals", "new"),
  logChange("EditedGoal", "UPDATE ON goals", "new"),
  logChange("DeletedGoal", "DELETE ON goals", "old"),
  logChange("AddedPlace", "INSERT ON places", "new", "new.own"),
  logChange("EditedPlace", "UPDATE ON places", "new", "new.own"),
  logChange("AddedUnlock", "INSERT ON achievements", "new"),
  // A save can move dozens of crossings, and re-evaluation would find them all again.
  logChange("EditedUnlock", "UPDATE ON achievements", "new", "new.visitId IS NULL OR new.announced <> old.announced"),
  logChange("DeletedUnlock", "DELETE ON achievements", "old"),
  "CREATE TRIGGER logAddedAlias AFTER INSERT ON placeAliases BEGIN INSERT INTO changeLog (id, deleted) VALUES (new.alias, false); END",

  // Text with zeroed bytes reads as if it ended there. Saving it again would pass the loss off as an edit.
  `CREATE TRIGGER refuseCutText BEFORE UPDATE OF title, notes ON visits WHEN instr(CAST(old.title || old.notes AS BLOB), x'00') BEGIN
    SELECT RAISE(ABORT, 'malformed database: the text of a visit is cut off');
  END`,
];

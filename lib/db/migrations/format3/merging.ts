/** What tells one state of a visit from another. A star or a photo can arrive from a file with no edit. */
const selectVersion = (row: string) => `${row}.edits || ${row}.starred || (${row}.photo IS NOT NULL)`;

const NOTE_UNLESS_BACKED_UP = `
  INSERT INTO visitsToBackUp (id, since) SELECT new.id, new.editedAt
  WHERE NOT EXISTS (SELECT 1 FROM backedUpVisits WHERE id = new.id AND version = ${selectVersion("new")}) ON CONFLICT DO NOTHING`;

export const MERGING = [
  // JSON, as `lib/models/merge/history.ts` and `VisitRecord` describe them. Of an earlier edit, only the time is known.
  "ALTER TABLE visits ADD COLUMN edits TEXT NOT NULL DEFAULT '{}'",
  "ALTER TABLE visits ADD COLUMN sourceIds TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE places ADD COLUMN edits TEXT",
  "UPDATE visits SET edits = json_object(editedAt, json_array('?')) WHERE editedAt <> createdAt",
  "UPDATE places SET edits = json_object(updatedAt, json_array('?')), updatedAt = NULL WHERE own AND updatedAt IS NOT NULL",
  // An imported row's id is a UUID of version 5.
  `UPDATE visits SET sourceIds = sources.ids FROM (
    SELECT id, json_group_array(alias) AS ids
    FROM (SELECT id, id AS alias FROM visits WHERE substr(id, 15, 1) = '5' UNION ALL SELECT id, alias FROM aliases) GROUP BY id
  ) AS sources WHERE sources.id = visits.id`,

  // What a file's id or name for a place means here. A name stands as the id that it would have as a place of one's own.
  "CREATE TABLE placeAliases (alias TEXT PRIMARY KEY, placeId TEXT NOT NULL) STRICT, WITHOUT ROWID",
  "INSERT INTO placeAliases SELECT alias, id FROM aliases WHERE id IN (SELECT id FROM places)",
  "DROP TABLE aliases",

  // What undoing the last restore or import takes. `changes` and `before` are JSON.
  `CREATE TABLE lastMerge (
    single INTEGER PRIMARY KEY CHECK (single = 1),
    kind TEXT NOT NULL CHECK (kind IN ('restore', 'import')),
    mergedAt TEXT NOT NULL,
    changes TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE lastMergeVisits (
    id TEXT PRIMARY KEY,
    change TEXT NOT NULL CHECK (change IN ('added', 'updated', 'linked')),
    editedSince INTEGER NOT NULL DEFAULT 0,
    photo TEXT,
    before TEXT
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX lastMergePhotos ON lastMergeVisits (photo) WHERE photo IS NOT NULL",
  `INSERT INTO lastMerge SELECT 1, 'import', importedAt,
    json_object('unlockKeys', json_array(), 'goals', json_array(), 'places', json_array(), 'people', json_array(), 'unlocksBefore', json(
      (SELECT json_group_array(json_set(value, '$.personId', (SELECT id FROM people))) FROM json_each(changes, '$.unlocksBefore'))))
    FROM lastImport`,
  `INSERT INTO lastMergeVisits (id, change, editedSince)
    SELECT visits.id, 'added', editedAt <> createdAt FROM lastImport, json_each(changes, '$.visitIds') CROSS JOIN visits ON visits.id = value`,
  "DROP TABLE lastImport",
  // Words that the user has since removed must not stay behind in the visit as it was.
  `CREATE TRIGGER mergedVisitEdited AFTER UPDATE OF edits ON visits WHEN new.edits <> old.edits BEGIN
    UPDATE lastMergeVisits SET editedSince = 1, photo = NULL, before = NULL WHERE id = new.id;
  END`,
  `CREATE TRIGGER mergedVisitDeleted AFTER DELETE ON visits BEGIN
    DELETE FROM lastMergeVisits WHERE id = old.id AND change <> 'added';
  END`,

  // What the last backup holds, and the visits that it lacks as they now are.
  "CREATE TABLE backedUpVisits (id TEXT PRIMARY KEY, version TEXT NOT NULL) STRICT, WITHOUT ROWID",
  "CREATE TABLE visitsToBackUp (id TEXT PRIMARY KEY, since TEXT NOT NULL) STRICT, WITHOUT ROWID",
  "INSERT INTO visitsToBackUp SELECT id, editedAt FROM visits",
  "CREATE INDEX visitsToBackUpByAge ON visitsToBackUp (since)",
  "DROP INDEX visitsByEdit",
  `CREATE TRIGGER addedSinceBackup AFTER INSERT ON visits BEGIN ${NOTE_UNLESS_BACKED_UP}; END`,
  `CREATE TRIGGER changedSinceBackup AFTER UPDATE OF edits, starred, photo ON visits WHEN ${selectVersion("new")} <> ${selectVersion("old")} BEGIN
    DELETE FROM visitsToBackUp WHERE id = new.id AND (SELECT version FROM backedUpVisits WHERE id = new.id) = ${selectVersion("new")};
    ${NOTE_UNLESS_BACKED_UP};
  END`,
  "CREATE TRIGGER deletedSinceBackup AFTER DELETE ON visits BEGIN DELETE FROM visitsToBackUp WHERE id = old.id; END",
];

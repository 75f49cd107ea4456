const LIST_NAMES = `
  INSERT INTO visitNames (personId, key, date, visitId, position, name, ordinance, placeId)
  SELECT new.personId, value ->> 'key', new.date, new.id, json_each.key, value ->> 'name', value ->> 'done', new.placeId FROM json_each(new.names)`;

export const NAMES = [
  // JSON. Triggers repeat each name in `visitNames`, where they are in order.
  "ALTER TABLE visits ADD COLUMN names TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(names))",
  `CREATE TABLE visitNames (
    personId TEXT NOT NULL,
    key TEXT NOT NULL,
    date TEXT NOT NULL,
    visitId TEXT NOT NULL,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    ordinance TEXT,
    placeId TEXT NOT NULL,
    PRIMARY KEY (personId, key, date, visitId, position)
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX namesByVisit ON visitNames (visitId)",
  `CREATE TRIGGER namesAdded AFTER INSERT ON visits WHEN new.names <> '[]' BEGIN ${LIST_NAMES}; END`,
  `CREATE TRIGGER namesChanged AFTER UPDATE OF names ON visits WHEN new.names <> '[]' OR old.names <> '[]' BEGIN
    DELETE FROM visitNames WHERE visitId = old.id; ${LIST_NAMES};
  END`,
  "CREATE TRIGGER namesDeleted AFTER DELETE ON visits WHEN old.names <> '[]' BEGIN DELETE FROM visitNames WHERE visitId = old.id; END",
];

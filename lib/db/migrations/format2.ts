// SQLite cannot change a constraint in place, so three tables are built anew, filled, and renamed over the old ones.

/** A real day, month or year. */
const DATE_CHECK = "CHECK (length(date) IN (4, 7, 10) AND substr(date || '-01-01', 1, 10) IS date(substr(date || '-01-01', 1, 10)))";

const OLD_PLACE_COLUMNS = `id, name, category, status, lat, lon, locationApproximate, address, city, region, country, phone, website,
  imageUrl, dedicationDate, sizeSqFt, progressNote, updatedAt, retired`;

const OLD_VISIT_COLUMNS =
  "seq, id, placeId, category, date, baptism, confirmation, initiatory, endowment, sealing, ordinances, photo, createdAt, notes";

export const FORMAT_2 = [
  "DROP TRIGGER visitsFollowCategory",

  // A place of the user's own has only a name and a category. The two lists of names are JSON.
  `CREATE TABLE newPlaces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('temple', 'historic', 'visitors_center') OR (own AND category = 'other')),
    own INTEGER NOT NULL DEFAULT 0 CHECK (own IN (0, 1)),
    retired INTEGER NOT NULL DEFAULT 0 CHECK (retired IN (0, 1)),
    country TEXT NOT NULL DEFAULT '',
    status TEXT CHECK (status IN ('announced', 'construction', 'operating', 'historic')),
    closed INTEGER NOT NULL DEFAULT 0 CHECK (closed IN (0, 1)),
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lon REAL CHECK (lon BETWEEN -180 AND 180),
    locationApproximate INTEGER NOT NULL DEFAULT 0 CHECK (locationApproximate IN (0, 1)),
    address TEXT,
    city TEXT NOT NULL DEFAULT '',
    region TEXT,
    phone TEXT,
    website TEXT,
    imageUrl TEXT,
    dedicationDate TEXT,
    sizeSqFt REAL,
    progressNote TEXT,
    updatedAt TEXT,
    formerNames TEXT NOT NULL DEFAULT '[]',
    otherNames TEXT NOT NULL DEFAULT '[]',
    kind TEXT,
    scripture TEXT,
    about TEXT,
    CHECK (own OR (status IS NOT NULL AND lat IS NOT NULL AND lon IS NOT NULL AND updatedAt IS NOT NULL))
  ) STRICT`,
  `INSERT INTO newPlaces (${OLD_PLACE_COLUMNS}) SELECT ${OLD_PLACE_COLUMNS} FROM places`,
  "DROP TABLE places",
  "ALTER TABLE newPlaces RENAME TO places",
  "CREATE INDEX placesByCategory ON places (category, retired, own, id, country)",

  // seq is the order of entry. It is never reused, so that Undo can give a deleted visit its own back.
  // Every index ends with it, so (date) already means (date, seq): the journal's order.
  // category repeats the place's, so that the earliest temple visits are one index range whatever else is stored.
  // ordinances is no generated column, since SQLite would then look past its index to the row.
  // searchText is the title and notes without case or accents, which SQLite cannot remove. Opening the journal fills in any that is null.
  `CREATE TABLE newVisits (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    placeId TEXT NOT NULL REFERENCES places (id),
    category TEXT NOT NULL,
    date TEXT NOT NULL ${DATE_CHECK},
    baptism INTEGER NOT NULL CHECK (baptism BETWEEN 0 AND 999),
    confirmation INTEGER NOT NULL CHECK (confirmation BETWEEN 0 AND 999),
    initiatory INTEGER NOT NULL CHECK (initiatory BETWEEN 0 AND 999),
    endowment INTEGER NOT NULL CHECK (endowment BETWEEN 0 AND 999),
    sealing INTEGER NOT NULL CHECK (sealing BETWEEN 0 AND 999),
    ordinances INTEGER NOT NULL CHECK (ordinances = baptism + confirmation + initiatory + endowment + sealing),
    minutesServed INTEGER NOT NULL DEFAULT 0 CHECK (minutesServed BETWEEN 0 AND 1440),
    starred INTEGER NOT NULL DEFAULT 0 CHECK (starred IN (0, 1)),
    photo TEXT,
    createdAt TEXT NOT NULL,
    editedAt TEXT NOT NULL,
    title TEXT NOT NULL DEFAULT '',
    searchText TEXT,
    notes TEXT NOT NULL
  ) STRICT`,
  `INSERT INTO newVisits (${OLD_VISIT_COLUMNS}, editedAt) SELECT ${OLD_VISIT_COLUMNS}, createdAt FROM visits`,
  "DROP TABLE visits",
  "ALTER TABLE newVisits RENAME TO visits",
  // The columns after seq let counts and re-evaluation read an index alone, without a visit to each row.
  "CREATE INDEX visitsByDate ON visits (date)",
  `CREATE INDEX visitsByCategory
    ON visits (category, date, seq, placeId, baptism, confirmation, initiatory, endowment, sealing, minutesServed)`,
  "CREATE INDEX visitsByPlace ON visits (placeId, date)",
  "CREATE INDEX visitsByEdit ON visits (editedAt)",
  "CREATE INDEX unsearchableVisits ON visits (seq) WHERE searchText IS NULL",
  "CREATE INDEX starredVisits ON visits (date) WHERE starred = 1",
  "CREATE UNIQUE INDEX visitsByPhoto ON visits (photo) WHERE photo IS NOT NULL",
  ...["ordinances", "baptism", "confirmation", "initiatory", "endowment", "sealing", "minutesServed"].map(
    (amount) => `CREATE INDEX visitsWith_${amount} ON visits (date, seq, ${amount}) WHERE ${amount} > 0`
  ),

  `CREATE TABLE newAchievements (
    id TEXT PRIMARY KEY,
    visitId TEXT REFERENCES visits (id) ON DELETE SET NULL,
    date TEXT NOT NULL ${DATE_CHECK},
    placeId TEXT NOT NULL REFERENCES places (id),
    announced INTEGER NOT NULL CHECK (announced IN (0, 1))
  ) STRICT`,
  "INSERT INTO newAchievements (id, visitId, date, placeId, announced) SELECT milestoneId, visitId, date, placeId, announced FROM achievements",
  "DROP TABLE achievements",
  "ALTER TABLE newAchievements RENAME TO achievements",

  // The version that came with the build that last opened the journal, whether or not it was applied.
  "ALTER TABLE catalogue ADD COLUMN bundledVersion TEXT",

  "DROP INDEX oneMarkedGoalPerYear",
  "ALTER TABLE goals RENAME COLUMN marked TO isPrimary",
  "CREATE UNIQUE INDEX onePrimaryGoalPerYear ON goals (year) WHERE isPrimary = 1",

  // The photo files that the app knows to belong to no visit: not saved yet, replaced, or deleted with theirs. No other is ever erased.
  "CREATE TABLE strayPhotos (name TEXT PRIMARY KEY) STRICT, WITHOUT ROWID",
  `CREATE TRIGGER photoAdded AFTER INSERT ON visits WHEN new.photo IS NOT NULL BEGIN
    DELETE FROM strayPhotos WHERE name = new.photo;
  END`,
  `CREATE TRIGGER photoReplaced AFTER UPDATE OF photo ON visits WHEN new.photo IS NOT old.photo BEGIN
    DELETE FROM strayPhotos WHERE name = new.photo;
    INSERT INTO strayPhotos (name) SELECT old.photo WHERE old.photo IS NOT NULL ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER photoDeleted AFTER DELETE ON visits WHEN old.photo IS NOT NULL BEGIN
    INSERT INTO strayPhotos (name) VALUES (old.photo) ON CONFLICT DO NOTHING;
  END`,

  // What undoing the last import takes, as JSON.
  "CREATE TABLE lastImport (single INTEGER PRIMARY KEY CHECK (single = 1), importedAt TEXT NOT NULL, changes TEXT NOT NULL) STRICT",

  // The ids under which a restored backup holds visits and places that were here already under others.
  "CREATE TABLE aliases (alias TEXT PRIMARY KEY, id TEXT NOT NULL) STRICT, WITHOUT ROWID",

  `CREATE TRIGGER visitsFollowCategory AFTER UPDATE OF category ON places WHEN new.category <> old.category BEGIN
    UPDATE visits SET category = new.category WHERE placeId = new.id;
  END`,
];

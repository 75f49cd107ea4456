export const FORMAT_1 = [
  `
  CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('temple', 'historic', 'visitors_center')),
    status TEXT NOT NULL CHECK (status IN ('announced', 'construction', 'operating', 'historic')),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    locationApproximate INTEGER NOT NULL CHECK (locationApproximate IN (0, 1)),
    address TEXT,
    city TEXT NOT NULL,
    region TEXT,
    country TEXT NOT NULL,
    phone TEXT,
    website TEXT,
    imageUrl TEXT,
    dedicationDate TEXT,
    sizeSqFt REAL,
    progressNote TEXT,
    updatedAt TEXT NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0 CHECK (retired IN (0, 1))
  ) STRICT;
  CREATE INDEX placesByCategory ON places (category, retired, id);

  CREATE TABLE catalogue (
    single INTEGER PRIMARY KEY CHECK (single = 1),
    version TEXT NOT NULL,
    origin TEXT NOT NULL CHECK (origin IN ('bundled', 'feed')),
    appliedAt TEXT NOT NULL
  ) STRICT;

  -- seq is the order of entry. Every index ends with it, so (date) already means (date, seq): the journal's order.
  -- category repeats the place's, so that the earliest temple visits are one index range whatever else is stored.
  -- The columns after seq let tallies and re-evaluation read an index alone, without a visit to each row.
  CREATE TABLE visits (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    placeId TEXT NOT NULL REFERENCES places (id),
    category TEXT NOT NULL,
    date TEXT NOT NULL CHECK (date IS date(date)),
    baptism INTEGER NOT NULL CHECK (baptism BETWEEN 0 AND 999),
    confirmation INTEGER NOT NULL CHECK (confirmation BETWEEN 0 AND 999),
    initiatory INTEGER NOT NULL CHECK (initiatory BETWEEN 0 AND 999),
    endowment INTEGER NOT NULL CHECK (endowment BETWEEN 0 AND 999),
    sealing INTEGER NOT NULL CHECK (sealing BETWEEN 0 AND 999),
    ordinances INTEGER GENERATED ALWAYS AS (baptism + confirmation + initiatory + endowment + sealing) STORED,
    photo TEXT,
    createdAt TEXT NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 2000)
  ) STRICT;
  CREATE INDEX visitsByDate ON visits (date);
  CREATE INDEX visitsByCategory ON visits (category, date, seq, placeId, baptism, confirmation, initiatory, endowment, sealing);
  CREATE INDEX visitsByPlace ON visits (placeId, date);
  CREATE INDEX visitsWithOrdinances ON visits (date, seq, ordinances) WHERE ordinances > 0;
  CREATE UNIQUE INDEX visitsByPhoto ON visits (photo) WHERE photo IS NOT NULL;

  CREATE TRIGGER visitsFollowCategory AFTER UPDATE OF category ON places WHEN new.category <> old.category
  BEGIN
    UPDATE visits SET category = new.category WHERE placeId = new.id;
  END;

  CREATE TABLE achievements (
    milestoneId TEXT PRIMARY KEY,
    visitId TEXT REFERENCES visits (id) ON DELETE SET NULL,
    date TEXT NOT NULL CHECK (date IS date(date)),
    placeId TEXT NOT NULL REFERENCES places (id),
    announced INTEGER NOT NULL CHECK (announced IN (0, 1))
  ) STRICT;

  CREATE TABLE goals (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    year INTEGER NOT NULL CHECK (year BETWEEN 1000 AND 9999),
    type TEXT NOT NULL CHECK (type IN ('visits', 'baptism', 'confirmation', 'initiatory', 'endowment', 'sealing')),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 999),
    marked INTEGER NOT NULL DEFAULT 0 CHECK (marked IN (0, 1)),
    UNIQUE (year, type)
  ) STRICT;
  CREATE UNIQUE INDEX oneMarkedGoalPerYear ON goals (year) WHERE marked = 1;

  CREATE TABLE quotes (id TEXT PRIMARY KEY, text TEXT NOT NULL, source TEXT NOT NULL) STRICT;
  `,
];

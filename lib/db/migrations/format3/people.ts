import { newId } from "@/device/ids";

const FIRST_PERSON = "(SELECT id FROM people)";

const replaceIndex = (name: string, definition: string) => [`DROP INDEX ${name}`, `CREATE INDEX ${name} ON visits ${definition}`];

export const PEOPLE = [
  // seq is never reused, so that Undo can give a removed person their own back.
  `CREATE TABLE people (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    templeId TEXT REFERENCES places (id),
    wanted TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(wanted))
  ) STRICT`,
  // The journal so far is this person's. A fixed id would make a spouse's backup look like one's own.
  `INSERT INTO people (id, name, templeId) VALUES ('${newId()}', '',
    (SELECT placeId FROM visits WHERE category = 'temple' GROUP BY placeId ORDER BY count(*) DESC, max(date) DESC LIMIT 1))`,

  // An added column needs a default. This one names nobody, so the foreign key refuses a visit without a person.
  "ALTER TABLE visits ADD COLUMN personId TEXT NOT NULL DEFAULT '' REFERENCES people (id)",
  `UPDATE visits SET personId = ${FIRST_PERSON}`,
  // Indexes lead with the person, so that nobody's reads pass over another's visits.
  "CREATE INDEX visitsByEntry ON visits (personId)",
  ...replaceIndex("visitsByDate", "(personId, date)"),
  ...replaceIndex(
    "visitsByCategory",
    "(personId, category, date, seq, placeId, baptism, confirmation, initiatory, endowment, sealing, minutesServed)"
  ),
  ...replaceIndex("visitsByPlace", "(personId, placeId, date)"),
  ...replaceIndex("starredVisits", "(personId, date) WHERE starred = 1"),
  "CREATE INDEX visitsWithPhoto ON visits (personId, date, seq, placeId, photo) WHERE photo IS NOT NULL",
  // Not unique: the visits of one outing share a photo.
  ...replaceIndex("visitsByPhoto", "(photo) WHERE photo IS NOT NULL"),

  `CREATE TABLE newAchievements (
    id TEXT NOT NULL,
    visitId TEXT REFERENCES visits (id) ON DELETE SET NULL,
    date TEXT NOT NULL CHECK (length(date) IN (4, 7, 10) AND substr(date || '-01-01', 1, 10) IS date(substr(date || '-01-01', 1, 10))),
    placeId TEXT NOT NULL REFERENCES places (id),
    announced INTEGER NOT NULL CHECK (announced IN (0, 1)),
    personId TEXT NOT NULL REFERENCES people (id),
    PRIMARY KEY (personId, id)
  ) STRICT`,
  `INSERT INTO newAchievements SELECT id, visitId, date, placeId, announced, ${FIRST_PERSON} FROM achievements`,
  "DROP TABLE achievements",
  "ALTER TABLE newAchievements RENAME TO achievements",

  `CREATE TABLE newGoals (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    year INTEGER NOT NULL CHECK (year BETWEEN 1000 AND 9999),
    type TEXT NOT NULL CHECK (type IN ('visits', 'baptism', 'confirmation', 'initiatory', 'endowment', 'sealing')),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 999),
    isPrimary INTEGER NOT NULL DEFAULT 0 CHECK (isPrimary IN (0, 1)),
    personId TEXT NOT NULL REFERENCES people (id),
    UNIQUE (personId, year, type)
  ) STRICT`,
  `INSERT INTO newGoals SELECT seq, id, year, type, target, isPrimary, ${FIRST_PERSON} FROM goals`,
  "DROP TABLE goals",
  "ALTER TABLE newGoals RENAME TO goals",
  "CREATE UNIQUE INDEX onePrimaryGoalPerYear ON goals (personId, year) WHERE isPrimary = 1",
];

import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { type Person, type PersonId } from "@/models/people/person";
import { selectList } from "./selectList";
import type { Sql } from "./sql";

/** A condition that every visit meets. It lets a question about everyone use an index that leads with the person. */
export const OF_ANYONE = "personId IN (SELECT id FROM people)";

/** In the order they were added. There is always at least one. */
export const selectPeople = (sql: Sql) =>
  selectList<Person>(
    sql,
    "json_object('id', id, 'name', name, 'templeId', templeId, 'wanted', json(wanted))",
    "(SELECT * FROM people ORDER BY seq)"
  );

export const selectPersonSeq = async (sql: Sql, id: PersonId) =>
  (await sql.all<{ seq: number }>("SELECT seq FROM people WHERE id = ?", id))[0]?.seq;

const UPSERT_PERSON = `
  INSERT INTO people (seq, id, name, templeId, wanted) VALUES (?1, ?2, ?3, ?4, ?5)
  ON CONFLICT (id) DO UPDATE SET name = ?3, templeId = ?4, wanted = ?5`;

/** Without a `seq`, a new person comes after all others. */
export const storePerson = (sql: Sql, { id, name, templeId, wanted }: Person, seq: number | null = null) =>
  sql.run(UPSERT_PERSON, seq, id, name, templeId, JSON.stringify(wanted));

/** With everything of theirs. */
export async function erasePerson(sql: Sql, id: PersonId) {
  for (const table of ["achievements", "goals", "visits"]) await sql.run(`DELETE FROM ${table} WHERE personId = ?`, id);
  await sql.run("DELETE FROM people WHERE id = ?", id);
}

const HAS_ENTRIES = "SELECT 1 FROM visits WHERE personId = ?1 UNION ALL SELECT 1 FROM goals WHERE personId = ?1 LIMIT 1";

export const hasVisitsOrGoals = async (sql: Sql, id: PersonId) => (await sql.all(HAS_ENTRIES, id)).length > 0;

export async function requirePerson(sql: Sql, id: PersonId) {
  const person = (await selectPeople(sql)).find((one) => one.id === id);
  if (!person) throw new UserFacingError(t`That family member has been removed.`);
  return person;
}

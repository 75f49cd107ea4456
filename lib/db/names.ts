import type { VisitDate } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import type { OrdinanceType } from "@/models/visits/ordinances";
import { mustStartWord } from "@/models/visits/searchText";
import { selectList } from "./selectList";
import type { Sql } from "./sql";
import { SELECT_VISITS, toVisit, type VisitRow } from "./visits/visits";

export interface NameEntry {
  key: string;
  name: string;
  /** Oldest first. */
  work: { date: VisitDate; placeId: string; ordinance: OrdinanceType | null }[];
}

/** The first of the names in which each word starts a word, in alphabetical order, and how many there are. */
export async function selectNames(sql: Sql, personId: PersonId, words: string[], limit: number) {
  const found = `FROM visitNames WHERE personId = ? ${words.map(() => "AND instr(' ' || key, ?)").join(" ")}`;
  const parameters = [personId, ...words.map((word) => (mustStartWord(word) ? ` ${word}` : word))];
  const work = "json_group_array(json_object('date', date, 'placeId', placeId, 'ordinance', ordinance))";
  const grouped = `(SELECT key, min(name) AS name, ${work} AS work ${found} GROUP BY key ORDER BY key LIMIT ?)`;
  const names = await selectList<NameEntry>(
    sql,
    "json_object('key', key, 'name', name, 'work', json(work))",
    grouped,
    ...parameters,
    limit
  );
  const [counted] =
    names.length < limit ? [] : await sql.all<{ total: number }>(`SELECT count(DISTINCT key) AS total ${found}`, ...parameters);
  return { words, names, total: counted?.total ?? names.length };
}

export const hasNames = async (sql: Sql, personId: PersonId) =>
  (await sql.all("SELECT 1 FROM visitNames WHERE personId = ? LIMIT 1", personId)).length > 0;

export async function selectVisitsNaming(sql: Sql, personId: PersonId, key: string) {
  const source = `${SELECT_VISITS} WHERE id IN (SELECT visitId FROM visitNames WHERE personId = ? AND key = ?) ORDER BY date, seq`;
  return (await sql.all<VisitRow>(source, personId, key)).map(toVisit);
}

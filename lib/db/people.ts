import { findPerson, type Person } from "@/models/people/person";
import type { Sql } from "./sql";

/** A condition that every visit meets. It lets a question about everyone use an index that leads with the person. */
export const OF_ANYONE = "personId IN (SELECT id FROM people)";

/** In the order they were added. There is always at least one. */
export const selectPeople = (sql: Sql) => sql.all<Person>("SELECT id, name FROM people ORDER BY seq");

export const selectFirstPersonId = async (sql: Sql) => findPerson(await selectPeople(sql), null).id;

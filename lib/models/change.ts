import type { PersonId } from "./people/person";

/** What a committed write touched. A change to places, a restore and an import can touch anything, of anyone's. */
export type Change = { kind: "visits" | "goals" | "achievements"; personIds: PersonId[] } | { kind: "people" | "all" };

import type { Person } from "../people/person";

/** A file fills in only what the person lacks. */
export const mergePerson = (phone: Person, file: Person): Person => ({ id: phone.id, name: phone.name || file.name });

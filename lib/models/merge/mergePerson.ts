import type { Person } from "../people/person";

/** A file fills in only what the person lacks. */
export const mergePerson = (phone: Person, file: Person): Person => ({
  id: phone.id,
  name: phone.name || file.name,
  templeId: phone.templeId ?? file.templeId,
  wanted: { ...phone.wanted, ...file.wanted, ...phone.wanted },
});

export const gainsFrom = (phone: Person, file: Person) =>
  JSON.stringify(mergePerson(phone, { ...file, name: "" })) !== JSON.stringify(phone);

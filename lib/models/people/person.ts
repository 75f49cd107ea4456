import { z } from "zod";

export const personIdSchema = z.string().min(1).brand<"PersonId">();

export type PersonId = z.infer<typeof personIdSchema>;

export interface Person {
  id: PersonId;
  /** Empty for someone who keeps only their own journal, and was never asked. */
  name: string;
}

/** Something of one person's. */
export type Personal<Item> = Item & { personId: PersonId };

/** With no id, or that of someone who is gone, it is the first person. */
export function findPerson(people: Person[], id: PersonId | null | undefined) {
  const person = people.find((one) => one.id === id) ?? people[0];
  if (!person) throw new Error("The journal has not been opened.");
  return person;
}

import { t } from "@lingui/core/macro";
import { z } from "zod";
import { toSortKey } from "../search";

export const personIdSchema = z.string().min(1).brand<"PersonId">();

export type PersonId = z.infer<typeof personIdSchema>;

export const LONGEST_PERSON_NAME = 40;

export const tidyName = (name: string) => name.replace(/[\s\0]+/g, " ").trim();

export const personSchema = z.object({
  id: personIdSchema,
  /** Empty for someone who began alone, and was never asked. */
  name: z.string().overwrite(tidyName),
  /** Until they choose one, the most visited stands in. */
  templeId: z.string().nullable().default(null),
  /** By place, the first day on which a visit there fulfils the wish. So typing in an old visit does not. */
  wanted: z.record(z.string(), z.iso.date()).default({}),
});

export type Person = z.infer<typeof personSchema>;

export const startPerson = (id: string, name = "") => personSchema.parse({ id, name });

/** Whose a file is when it does not say. No stored person has this id. */
export const UNKNOWN_PERSON = startPerson("unknown");

/** Something of one person's. */
export type Personal<Item> = Item & { personId: PersonId };

/** Each person has their own achievement of an id. */
export const toPersonalKey = ({ personId, id }: Personal<{ id: string }>) => `${personId}/${id}`;

export const belongingTo = <Item extends { personId: PersonId }>(id: PersonId, items: Item[]) =>
  items.filter(({ personId }) => personId === id);

/** With no id, or that of someone who is gone, it is the first person. */
export function findPerson(people: Person[], id: PersonId | null | undefined) {
  const person = people.find((one) => one.id === id) ?? people[0];
  if (!person) throw new Error("The journal has not been opened.");
  return person;
}

export const formatPerson = ({ name }: Pick<Person, "name">) => name || t({ message: "Me", context: "a person’s name" });

export const formatJournalName = ({ name }: Person) => (name ? t`${name}’s journal` : t`My journal`);

export const isSameName = (one: string, other: string) => (toSortKey(one) || one) === (toSortKey(other) || other);

export function problemWithName(typed: string, others: Pick<Person, "name">[]) {
  const name = tidyName(typed);
  if (name === "" || name.length > LONGEST_PERSON_NAME) return t`A name has 1 to ${LONGEST_PERSON_NAME} characters.`;
  if (others.some((other) => isSameName(formatPerson(other), name)))
    return t`Someone here is called ${name} already. Add an initial or a nickname.`;
}

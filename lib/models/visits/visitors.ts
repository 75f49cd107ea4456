// Who went. The first visitor's id and ordinances are the draft's own, so that one person's draft has nothing more.
import type { Person, PersonId } from "../people/person";
import type { VisitDraft } from "./visitDraft";

export type Visitor = VisitDraft["companions"][number];

export function listVisitors({ id, ordinances, visitorId, companions }: VisitDraft, ownerId: PersonId, people: Person[]): Visitor[] {
  const isHere = (personId: PersonId | null): personId is PersonId => people.some((person) => person.id === personId);
  const firstId = isHere(visitorId) ? visitorId : ownerId;
  return [{ id, personId: firstId, ordinances }, ...companions.filter(({ personId }) => isHere(personId) && personId !== firstId)];
}

/** The change to a draft that gives it these visitors. Someone must have gone, so none changes nothing. */
export function withVisitors([first, ...companions]: Visitor[], ownerId: PersonId): Partial<VisitDraft> {
  return first
    ? { id: first.id, ordinances: first.ordinances, visitorId: first.personId === ownerId ? null : first.personId, companions }
    : {};
}

import { z } from "zod";
import { create } from "zustand";
import { findPerson, personIdSchema, type Person, type PersonId } from "@/models/people/person";
import { savedStore } from "./savedStore";

/** The database's people, in their order. The journal fills this in as it opens, and after each write that can change them. */
export const usePeopleStore = create<Person[]>(() => []);

const choice = personIdSchema.nullable().catch(null);

/** Whose journal is on screen, and whose the widget shows. Until one is chosen, it is the first person's. */
export const useChosenPeopleStore = savedStore("people", z.object({ currentId: choice, widgetId: choice }));

export function useCurrentPerson() {
  const currentId = useChosenPeopleStore((state) => state.currentId);
  return findPerson(usePeopleStore(), currentId);
}

/** Someone alone is never shown whose journal it is. */
export const useIsFamily = () => usePeopleStore((people) => people.length > 1);

export const usePersonId = () => useCurrentPerson().id;

/** The current person, outside React. */
export const getCurrentPerson = () => findPerson(usePeopleStore.getState(), useChosenPeopleStore.getState().currentId);

export const getPersonId = () => getCurrentPerson().id;

export const switchPerson = (currentId: PersonId) => void useChosenPeopleStore.save({ currentId }).catch(console.warn);

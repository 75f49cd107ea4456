import { z } from "zod";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { findPerson, type PersonId } from "@/models/people/person";
import { storedDraftSchema, type StoredDraft } from "@/models/visits/storedDraft";
import { usePeopleStore } from "./peopleStore";
import { savedStore } from "./savedStore";

/** Every changed visit form that has been neither saved nor discarded, the last touched first. */
export const useDraftStore = savedStore("drafts", z.object({ drafts: z.array(storedDraftSchema).catch([]) }));

/** The keys of the drafts that are in a form now. */
const useOpenKeys = create<string[]>(() => []);

const othersThan = (key: string) => useDraftStore.getState().drafts.filter((draft) => draft.key !== key);

/** A draft that cannot be stored is still on screen, so a failure here stops nothing. */
const store = (drafts: StoredDraft[]) => useDraftStore.save({ drafts }).catch(console.warn);

export const keepDraft = (draft: StoredDraft) => store([draft, ...othersThan(draft.key)]);

export async function forgetDraft(key: string) {
  if (useDraftStore.getState().drafts.some((draft) => draft.key === key)) await store(othersThan(key));
}

/** Counts a draft as open until the returned function is called. */
export function trackOpenDraft(key: string) {
  useOpenKeys.setState((open) => [...open, key], true);
  return () => useOpenKeys.setState((open) => open.filter((other) => other !== key), true);
}

export const getDraftPersonId = ({ personId }: StoredDraft) => findPerson(usePeopleStore.getState(), personId).id;

const listUnfinished = (drafts: StoredDraft[], openKeys: string[], personId: PersonId) =>
  drafts.filter((draft) => getDraftPersonId(draft) === personId && !openKeys.includes(draft.key));

/** That person's drafts that no form holds. */
export const getUnfinishedDrafts = (personId: PersonId) =>
  listUnfinished(useDraftStore.getState().drafts, useOpenKeys.getState(), personId);

export function useUnfinishedDrafts(personId: PersonId) {
  const openKeys = useOpenKeys();
  return useDraftStore(useShallow(({ drafts }) => listUnfinished(drafts, openKeys, personId)));
}

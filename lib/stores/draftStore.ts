import { z } from "zod";
import { visitDraftSchema, type VisitDraft } from "@/models/visits/visitDraft";
import { savedStore } from "./savedStore";

/** Every changed visit form that has been neither saved nor discarded, the last touched first. */
export const useDraftStore = savedStore("drafts", z.object({ drafts: z.array(visitDraftSchema).catch([]) }));

const othersThan = (id: string) => useDraftStore.getState().drafts.filter((draft) => draft.id !== id);

/** A draft that cannot be stored is still on screen, so a failure here stops nothing. */
const store = (drafts: VisitDraft[]) => useDraftStore.save({ drafts }).catch(console.warn);

export const keepDraft = (draft: VisitDraft) => store([draft, ...othersThan(draft.id)]);

export const findDraft = (id: string | undefined) => useDraftStore.getState().drafts.find((draft) => draft.id === id);

export const forgetDraft = async (id: string) => findDraft(id) && store(othersThan(id));

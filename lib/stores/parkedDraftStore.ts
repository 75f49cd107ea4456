import { z } from "zod";
import { visitDraftSchema, type VisitDraft } from "@/models/visits/visitDraft";
import { savedStore } from "./savedStore";

/** The visit form while the photo picker is open, since Android may destroy the app's activity meanwhile. */
export const parkedDraftStore = savedStore("parkedDraft", z.object({ draft: visitDraftSchema.nullable().catch(null) }));

/** A draft that cannot be stored is still on screen, so a failure here stops nothing. */
export const parkDraft = (draft: VisitDraft | null) => parkedDraftStore.save({ draft }).catch(console.warn);

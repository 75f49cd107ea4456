import { z } from "zod";
import type { Day, VisitDate } from "../calendar";
import { tidyNames, visitNameSchema } from "../names/names";
import { personIdSchema } from "../people/person";
import { readWholeNumber } from "../wording";
import { readTimeServed, typeTimeServed } from "./timeServed";
import { byOrdinance, type Ordinances } from "./ordinances";
import { NO_DETAILS, type Visit } from "./visit";

const typedOrdinancesSchema = z.object(byOrdinance(() => z.string()));

export type TypedOrdinances = z.infer<typeof typedOrdinancesSchema>;

export const typeOrdinances = (ordinances: Ordinances) => byOrdinance((type) => String(ordinances[type]));

/** The visit form's fields, as typed. */
export const visitDraftSchema = z
  .object({
    id: z.string(),
    placeId: z.string().nullable(),
    date: z.string(),
    title: z.string(),
    starred: z.boolean(),
    ordinances: typedOrdinancesSchema,
    minutesServed: z.string(),
    notes: z.string(),
    names: z.array(visitNameSchema).default([]),
    photo: z.string().nullable(),
  } satisfies Record<keyof Visit, z.ZodType>)
  .extend({
    /** More places seen on the same date. Each gets a visit with nothing but that date. */
    alsoAt: z.array(z.object({ id: z.string(), placeId: z.string() })),
    /** The others who went. Each gets a visit with their own ordinances, and all else but the hours served and the names. */
    companions: z.array(z.object({ id: z.string(), personId: personIdSchema, ordinances: typedOrdinancesSchema })).default([]),
    /** Whose the first visit is, if not the person's who opened the form. */
    visitorId: personIdSchema.nullable().default(null),
  });

export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const toDraft = (visit: Visit): VisitDraft =>
  visitDraftSchema.parse({
    ...visit,
    alsoAt: [],
    companions: [],
    visitorId: null,
    ordinances: typeOrdinances(visit.ordinances),
    minutesServed: typeTimeServed(visit.minutesServed),
  } satisfies VisitDraft);

export const blankDraft = (id: string, placeId: string | null, date: VisitDate): VisitDraft => ({
  ...toDraft({ ...NO_DETAILS, id, placeId: "", date }),
  placeId,
});

/** The same place, ordinances and hours, on another day. */
export const draftRepeating = ({ placeId, ordinances, minutesServed }: Visit, id: string, date: Day) =>
  toDraft({ ...NO_DETAILS, id, placeId, date, ordinances, minutesServed });

/** An emptied field means none. */
export const readCount = (typed: string) => (typed.trim() === "" ? 0 : readWholeNumber(typed));

export const readOrdinances = (typed: TypedOrdinances) => byOrdinance((type) => readCount(typed[type]));

export const readDraft = (draft: VisitDraft) => ({
  ...draft,
  ordinances: readOrdinances(draft.ordinances),
  minutesServed: readTimeServed(draft.minutesServed),
  names: tidyNames(draft.names),
});

export const draftsDiffer = (one: VisitDraft, other: VisitDraft) => JSON.stringify(readDraft(one)) !== JSON.stringify(readDraft(other));

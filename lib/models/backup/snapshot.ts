// The whole journal as one value. It is journal.json, in a backup and in the rescue copy; docs/backup.md describes it.
import { z } from "zod";
import { GOAL_TYPES, goalTargetSchema, type Goal } from "../goals/goal";
import { editsSchema } from "../merge/history";
import { belongingTo, personIdSchema, personSchema, UNKNOWN_PERSON, type PersonId } from "../people/person";
import { entrySchema } from "../places/catalogueSchema";
import { ownPlaceSchema } from "../places/place";
import { visitDateSchema, visitSchema } from "../visits/visit";

export const SNAPSHOT_HEADER = { app: "temple-visit-tracker", version: 2 } as const;

const moment = z.iso.datetime();

// Format 1 holds one person's journal, and does not say whose.
const personId = personIdSchema.default(UNKNOWN_PERSON.id);

const recordSchema = visitSchema.extend({
  personId,
  createdAt: moment,
  editedAt: moment,
  edits: editsSchema.default({}),
  sourceIds: z.array(z.string()).default([]),
});

export const snapshotSchema = z.object({
  savedAt: moment,
  people: z.array(personSchema).min(1).default([UNKNOWN_PERSON]),
  /** In their order of entry. */
  visits: z.array(recordSchema),
  goals: z.array(
    z.object({
      id: z.string(),
      year: z.int().min(1000).max(9999),
      type: z.enum(GOAL_TYPES),
      target: goalTargetSchema,
      isPrimary: z.boolean(),
      announced: z.boolean().optional(),
      personId,
    }) satisfies z.ZodType<Goal>
  ),
  achievements: z.array(
    z.object({
      id: z.string(),
      visitId: z.string().nullable(),
      date: visitDateSchema,
      placeId: z.string(),
      announced: z.boolean(),
      kept: z.boolean(),
      personId,
    })
  ),
  /** Those that the visits and achievements name. */
  places: z.array(
    z.discriminatedUnion("own", [ownPlaceSchema.extend({ editedAt: moment.optional() }), entrySchema.extend({ own: z.literal(false) })])
  ),
  /** By the id that another file gives a place, the id of the one among these that it means. */
  placeAliases: z.record(z.string(), z.string()).default({}),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotVisit = Snapshot["visits"][number];

export type SnapshotUnlock = Snapshot["achievements"][number];

export const placeIdsIn = ({ people, visits, achievements }: Pick<Snapshot, "people" | "visits" | "achievements">) =>
  new Set([
    ...[...visits, ...achievements].map(({ placeId }) => placeId),
    ...people.flatMap(({ templeId, wanted }) => [templeId ?? [], Object.keys(wanted)].flat()),
  ]);

/** Leaves out the places, and their aliases, that nothing else in it names. */
export function dropUnusedPlaces(snapshot: Snapshot): Snapshot {
  const named = placeIdsIn(snapshot);
  const aliases = Object.entries(snapshot.placeAliases).filter(([, id]) => named.has(id));
  return { ...snapshot, places: snapshot.places.filter(({ id }) => named.has(id)), placeAliases: Object.fromEntries(aliases) };
}

/** Holds nothing of anyone else. */
export const narrowToPerson = (snapshot: Snapshot, id: PersonId) =>
  dropUnusedPlaces({
    ...snapshot,
    people: snapshot.people.filter((person) => person.id === id),
    visits: belongingTo(id, snapshot.visits),
    goals: belongingTo(id, snapshot.goals),
    achievements: belongingTo(id, snapshot.achievements),
  });

export const serializeSnapshot = (snapshot: Snapshot) => JSON.stringify({ ...SNAPSHOT_HEADER, ...snapshot });

// The whole journal as one value. It is journal.json, in a backup and in the rescue copy; docs/backup.md describes it.
import { z } from "zod";
import { UserFacingError } from "../errors";
import { GOAL_TYPES, goalTargetSchema, type Goal } from "../goals/goal";
import { editsSchema, UNKNOWN_FIELDS } from "../merge/history";
import { entrySchema } from "../places/catalogueSchema";
import { ownPlaceSchema } from "../places/place";
import { visitDateSchema, visitSchema } from "../visits/visit";

export const SNAPSHOT_HEADER = { app: "temple-visit-tracker", version: 2 } as const;

const moment = z.iso.datetime();

export const snapshotSchema = z.object({
  savedAt: moment,
  /** In their order of entry. */
  visits: z.array(
    visitSchema.extend({ createdAt: moment, editedAt: moment, edits: editsSchema.default({}), sourceIds: z.array(z.string()).default([]) })
  ),
  goals: z.array(
    z.object({
      id: z.string(),
      year: z.int().min(1000).max(9999),
      type: z.enum(GOAL_TYPES),
      target: goalTargetSchema,
      isPrimary: z.boolean(),
      announced: z.boolean().optional(),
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

export const NOT_OUR_BACKUP = "This zip file is not a backup from Temple Visit Tracker.";

export const placeIdsIn = ({ visits, achievements }: Pick<Snapshot, "visits" | "achievements">) =>
  new Set([...visits, ...achievements].map(({ placeId }) => placeId));

const damaged = (detail: string) => new UserFacingError(`The journal in this backup is damaged: ${detail}.`);

/** Format 1 knew only when something was last edited, and marked an imported visit by giving it a UUID of version 5. */
function migrateFormat1({ visits, places }: Snapshot) {
  for (const visit of visits) {
    if (visit.editedAt !== visit.createdAt) visit.edits = { [visit.editedAt]: [UNKNOWN_FIELDS] };
    if (visit.id[14] === "5") visit.sourceIds = [visit.id];
  }
  for (const place of places) {
    if (!place.own || !place.editedAt) continue;
    place.edits = { [place.editedAt]: [UNKNOWN_FIELDS] };
    delete place.editedAt;
  }
}

export function parseSnapshot(json: string): Snapshot {
  let input: { app?: unknown; version?: unknown } | null;
  try {
    input = JSON.parse(json);
  } catch {
    throw damaged("it is not valid JSON");
  }
  if (input?.app !== SNAPSHOT_HEADER.app) throw new UserFacingError(NOT_OUR_BACKUP);
  if (Number(input.version) > SNAPSHOT_HEADER.version)
    throw new UserFacingError("This backup was made by a newer version of the app. Update the app to restore it.");

  const { data: snapshot, error } = z.compile(snapshotSchema).safeParse(input);
  if (!snapshot) throw damaged(`“${error.issues[0]?.path.join(" ")}” is not valid`);
  if (new Set(snapshot.visits.map(({ id }) => id)).size < snapshot.visits.length) throw damaged("two visits have the same id");
  const unlisted = placeIdsIn(snapshot);
  for (const { id } of snapshot.places) unlisted.delete(id);
  if (unlisted.size > 0) throw damaged("it names a place that it does not list");
  if (input.version === 1) migrateFormat1(snapshot);
  return snapshot;
}

export const serializeSnapshot = (snapshot: Snapshot) => JSON.stringify({ ...SNAPSHOT_HEADER, ...snapshot });

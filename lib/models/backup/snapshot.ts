// The whole journal as one value. It is journal.json, in a backup and in the rescue copy; docs/backup.md describes it.
import { z } from "zod";
import { UserFacingError } from "../errors";
import { GOAL_TYPES, goalTargetSchema, type Goal } from "../goals/goal";
import { entrySchema } from "../places/catalogueSchema";
import { ownPlaceSchema } from "../places/place";
import { visitDateSchema, visitSchema } from "../visits/visit";

export const SNAPSHOT_HEADER = { app: "temple-visit-tracker", version: 1 } as const;

const moment = z.iso.datetime();

const snapshotSchema = z.object({
  savedAt: moment,
  /** In their order of entry. */
  visits: z.array(visitSchema.extend({ createdAt: moment, editedAt: moment })),
  goals: z.array(
    z.object({
      id: z.string(),
      year: z.int().min(1000).max(9999),
      type: z.enum(GOAL_TYPES),
      target: goalTargetSchema,
      isPrimary: z.boolean(),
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
  places: z.array(z.discriminatedUnion("own", [ownPlaceSchema, entrySchema.extend({ own: z.literal(false) })])),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotVisit = Snapshot["visits"][number];

export const NOT_OUR_BACKUP = "This zip file is not a backup from Temple Visit Tracker.";

export const placeIdsIn = ({ visits, achievements }: Pick<Snapshot, "visits" | "achievements">) =>
  new Set([...visits, ...achievements].map(({ placeId }) => placeId));

const damaged = (detail: string) => new UserFacingError(`The journal in this backup is damaged: ${detail}.`);

export function parseSnapshot(json: string): Snapshot {
  let input: Partial<typeof SNAPSHOT_HEADER> | null;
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
  return snapshot;
}

export const serializeSnapshot = (snapshot: Snapshot) => JSON.stringify({ ...SNAPSHOT_HEADER, ...snapshot });

type Stamps = Pick<SnapshotVisit, "createdAt" | "editedAt">;

/** Being entered is no edit: importing one file on two phones gives the same visit two times of entry. */
export const getLastEdit = ({ createdAt, editedAt }: Stamps) => (editedAt === createdAt ? "" : editedAt);

type Version = Stamps & Pick<SnapshotVisit, "photo" | "starred">;

/** The later edit wins. In a tie, the one with a photo or star does, since not every import brings those. */
function compareVersions(incoming: Version, stored: Version) {
  const [theirs, ours] = [getLastEdit(incoming), getLastEdit(stored)];
  if (theirs !== ours) return theirs > ours ? "newer" : "older";
  return (incoming.photo && !stored.photo) || (incoming.starred && !stored.starred) ? "newer" : "same";
}

/** Sorts a snapshot's visits by what a merge does with them. */
export function compareVisits(visits: SnapshotVisit[], stored: Map<string, Version>) {
  const groups = { added: [], newer: [], older: [], same: [] } as Record<"added" | "newer" | "older" | "same", SnapshotVisit[]>;
  for (const visit of visits) {
    const here = stored.get(visit.id);
    groups[here ? compareVersions(visit, here) : "added"].push(visit);
  }
  return groups;
}

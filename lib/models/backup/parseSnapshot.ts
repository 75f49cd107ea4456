import { t } from "@lingui/core/macro";
import { z } from "zod";
import { ignoreProgress, mapInTurns, reportStage } from "@/utils/progress";
import { UserFacingError } from "../errors";
import { UNKNOWN_FIELDS } from "../merge/history";
import { placeIdsIn, SNAPSHOT_HEADER, snapshotSchema, type Snapshot } from "./snapshot";

export const explainForeignZip = () => new UserFacingError(t`This zip file is not a backup from Temple Visit Tracker.`);

/** The fault is told in the terms of the format, which are English. */
const explainFault = (fault: string) => new UserFacingError(t`The journal in this backup is damaged: ${fault}.`);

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

function parseJson(json: string): Record<string, unknown> | null {
  try {
    return JSON.parse(json);
  } catch {
    throw explainFault(t`it is not valid JSON`);
  }
}

function check<Value>(schema: z.ZodType<Value>, input: unknown, ...path: (string | number)[]) {
  const result = schema.safeParse(input);
  if (!result.success) throw explainFault(t`“${{ field: [...path, ...(result.error.issues[0]?.path ?? [])].join(" ") }}” is not valid`);
  return result.data;
}

function checkLinks(snapshot: Snapshot) {
  const { people, visits, goals, achievements, places } = snapshot;
  const personIds = new Set(people.map(({ id }) => id));
  if (personIds.size < people.length) throw explainFault(t`two people have the same id`);
  if (new Set(visits.map(({ id }) => id)).size < visits.length) throw explainFault(t`two visits have the same id`);
  if ([...visits, ...goals, ...achievements].some(({ personId }) => !personIds.has(personId)))
    throw explainFault(t`it names a person that it does not list`);
  const unlisted = placeIdsIn(snapshot);
  for (const { id } of places) unlisted.delete(id);
  if (unlisted.size > 0) throw explainFault(t`it names a place that it does not list`);
}

/** Reads journal.json of any released format, or refuses it with the cause. */
export async function parseSnapshot(json: string, report = ignoreProgress): Promise<Snapshot> {
  const input = parseJson(json);
  if (input?.app !== SNAPSHOT_HEADER.app) throw explainForeignZip();
  if (Number(input.version) > SNAPSHOT_HEADER.version)
    throw new UserFacingError(t`This backup was made by a newer version of the app. Update the app to restore it.`);

  await report(0);
  const visitSchema = z.compile(snapshotSchema.shape.visits.element);
  const visits = await mapInTurns(check(z.array(z.unknown()), input.visits, "visits"), report, (visit, index) =>
    check(visitSchema, visit, "visits", index)
  );
  const places = await mapInTurns(check(z.array(z.unknown()), input.places, "places"), reportStage(report, 1, 1), (place, index) =>
    check(snapshotSchema.shape.places.element, place, "places", index)
  );
  const snapshot = { ...check(snapshotSchema, { ...input, visits: [], places: [] }), visits, places };
  await report(1);
  checkLinks(snapshot);
  if (input.version === 1) migrateFormat1(snapshot);
  return snapshot;
}

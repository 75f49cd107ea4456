import type { FilePreview } from "@/hooks/backup/useIncomingFile";
import { usePlacesById } from "@/hooks/places/usePlaces";
import type { Difference, Side } from "@/models/merge/mergeFields";
import type { MergeChoices, MergePlan } from "@/models/merge/planMerge";

/** A preview with the user's answers so far, and what they would do. */
export interface MergeState {
  preview: FilePreview;
  plan: MergePlan;
  choices: MergeChoices;
  setChoices: (choices: MergeChoices) => void;
}

/** A visit or a place that is both here and in the file. */
export interface Differing {
  file: { id: string };
  differences: Difference[];
}

export function chooseSide({ choices, setChoices }: MergeState, pairs: Differing[], side: Side) {
  const sides = { ...choices.sides };
  for (const { file, differences } of pairs)
    sides[file.id] = { ...sides[file.id], ...Object.fromEntries(differences.map(({ field }) => [field, side])) };
  setChoices({ ...choices, sides });
}

/** Returns the function that names a place of the journal or of the file. */
export function usePlaceNames({ preview }: MergeState) {
  const stored = usePlacesById();
  return (placeId: string) =>
    (preview.comparison.newPlaces.find(({ id }) => id === placeId && !stored?.has(id)) ?? stored?.get(placeId))?.name ?? "";
}

export const markVisits = ({ choices, setChoices }: MergeState, pairs: Pick<Differing, "file">[], isSame: boolean) =>
  setChoices({ ...choices, isSameVisit: { ...choices.isSameVisit, ...Object.fromEntries(pairs.map(({ file }) => [file.id, isSame])) } });

import type { Comparison } from "./compareJournals";
import { changesPhone, type Difference } from "./mergeFields";
import type { MergePlan } from "./planMerge";

export const hasQuestion = ({ differences }: { differences: Difference[] }) => differences.some(({ doubtful }) => doubtful);

export const countDamagedPhotos = ({ visits }: Comparison) => visits.filter(({ file }) => file.photoIsDamaged).length;

/** Each of the file's visits is in one of the first five counts. */
export function countChanges(comparison: Comparison, { added, merged, withPhoto, places }: MergePlan) {
  const settled = merged.filter((pair) => !pair.onlyResembles && !hasQuestion(pair));
  const newer = settled.filter(({ differences }) => changesPhone(differences)).length;
  const same = settled.filter(({ differences }) => differences.length === 0).length;
  return {
    added: added.length,
    same: comparison.identical + same,
    newer,
    older: settled.length - newer - same,
    toCompare: merged.length - settled.length,
    photos: withPhoto.filter(({ photoIsDamaged }) => !photoIsDamaged).length,
    damagedPhotos: countDamagedPhotos(comparison),
    places: places.filter((pair) => hasQuestion(pair) || changesPhone(pair.differences)).length,
    goals: comparison.newGoals,
    achievements: comparison.newAchievements,
  };
}

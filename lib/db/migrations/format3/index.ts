import { ANNOUNCED_GOALS } from "./announcedGoals";
import { COUNTED_AMOUNTS } from "./countedAmounts";
import { MERGING } from "./merging";
import { NAMES } from "./names";
import { PEOPLE } from "./people";
import { PLACE_FACTS } from "./placeFacts";
import { RESCUE } from "./rescue";
import { VISIT_SEARCH } from "./visitSearch";

/** One file for each feature. */
export const FORMAT_3 = [
  ...PEOPLE,
  ...MERGING,
  ...PLACE_FACTS,
  ...COUNTED_AMOUNTS,
  ...ANNOUNCED_GOALS,
  ...RESCUE,
  ...VISIT_SEARCH,
  ...NAMES,
];

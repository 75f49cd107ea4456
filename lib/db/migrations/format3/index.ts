import { MERGING } from "./merging";

/** One file for each feature. */
export const FORMAT_3 = [...MERGING];

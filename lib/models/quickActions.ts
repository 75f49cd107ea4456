import { msg } from "@lingui/core/macro";
import { isInCatalogue, type Place } from "./places/place";

/** Each is handled at the link `/quick/<id>`. The symbols are Apple's; Android uses the app's icon. */
export const QUICK_ACTIONS = [
  { id: "nearest", title: msg`Nearest Places`, symbol: "location" },
  { id: "random", title: msg`Random Place`, symbol: "shuffle" },
  { id: "record", title: msg`Record Visit`, symbol: "square.and.pencil" },
] as const;

export type QuickAction = (typeof QUICK_ACTIONS)[number];

/** `chance` is from 0 up to 1. */
export function randomPlace(places: Place[], chance: number) {
  const current = places.filter(isInCatalogue);
  return current[Math.floor(chance * current.length)];
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { newId } from "./ids";

/** Timers stop when the screen locks, and long work with them. A device that refuses does not hold the work up. */
export function keepAwakeDuring<Result>(work: Promise<Result>) {
  const tag = newId();
  const awake = activateKeepAwakeAsync(tag);
  void Promise.allSettled([awake, work]).then(() => deactivateKeepAwake(tag).catch(() => undefined));
  return work;
}

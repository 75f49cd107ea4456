import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * A store kept in AsyncStorage. Every field of the schema has a `catch` default, so a missing or corrupt value costs only
 * itself. Await `load` before the first use.
 */
export function savedStore<State extends object>(name: string, schema: z.ZodType<State>) {
  const defaults = () => schema.parse({});
  const store = create<State>()(
    persist(defaults, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (saved) => schema.safeParse(saved).data ?? defaults(),
      skipHydration: true,
    })
  );
  let loading: Promise<void> | undefined;
  return Object.assign(store, {
    load: () => (loading ??= Promise.resolve(store.persist.rehydrate())),
    /** Changes the state at once, and resolves when it is stored. */
    save: async (patch: Partial<State>) => void (await store.setState(patch)),
  });
}

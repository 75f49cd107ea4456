import { z } from "zod";
import { create } from "zustand";
import { CATEGORIES, SHOWN_STATUSES } from "@/models/places/place";
import { ordersFor, PLACE_ORDERS, VISITED_STATES, type PlaceFilter, type PlaceOrder } from "@/models/places/placeList";
import { savedStore } from "./savedStore";

export const usePlaceListStore = savedStore(
  "placeList",
  z.object({
    categories: z.array(z.enum(CATEGORIES)).catch([]),
    statuses: z.array(z.enum(SHOWN_STATUSES)).catch([]),
    visited: z.enum(VISITED_STATES).catch("all"),
    order: z.enum(PLACE_ORDERS).catch("alphabetical"),
    reversed: z.boolean().catch(false),
  })
);

export const usePlaceSearchStore = create(() => ({
  typed: "",
  /** How often the list was started afresh, which also returns it to its top. */
  resets: 0,
}));

const returnToTop = () => usePlaceSearchStore.setState(({ resets }) => ({ resets: resets + 1 }));

/** An order that the resulting filter does not offer falls back to Alphabetical. Choosing one, even the same again, returns to the top. */
export function arrangePlaces(change: Partial<PlaceFilter & { order: PlaceOrder; reversed: boolean }>) {
  const next = { ...usePlaceListStore.getState(), ...(change.order && { reversed: false }), ...change };
  usePlaceListStore.save({ ...next, order: ordersFor(next).includes(next.order) ? next.order : "alphabetical" }).catch(console.warn);
  if (change.order) returnToTop();
}

export const clearPlaceFilter = () => arrangePlaces({ categories: [], statuses: [], visited: "all" });

export function showAllPlaces() {
  usePlaceSearchStore.setState({ typed: "" });
  returnToTop();
  clearPlaceFilter();
}

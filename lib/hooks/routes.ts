import { router, type Href } from "expo-router";
import type { Day, Period } from "@/models/calendar";

// Ids come from the feed, so they travel as parameters, which the router encodes.
export const placeRoute = (id: string) => ({ pathname: "/place/[id]", params: { id } }) satisfies Href;
export const visitRoute = (id: string, params: { from?: "page" } = {}) =>
  ({ pathname: "/visit/[id]", params: { id, ...params } }) satisfies Href;
export const readRoute = (visit: string) => ({ pathname: "/read", params: { visit } }) satisfies Href;
export const achievementRoute = (id: string) => ({ pathname: "/achievement/[id]", params: { id } }) satisfies Href;
export const recordRoute = (params: { place?: string; date?: Day; again?: string } = {}) =>
  ({ pathname: "/record", params }) satisfies Href;

/** It starts on that `year`, or on what the Visits tab selects within that `period`. */
export const bookRoute = (params: { year?: number; period?: Period } = {}) => ({ pathname: "/book", params }) satisfies Href;

export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

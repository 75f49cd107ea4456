import { router } from "expo-router";
import type { Day } from "@/models/calendar";

// Buttons open these with `navigate`, since a double tap would `push` two copies of the screen.
// Ids come from the feed, so they travel as parameters, which the router encodes.
export const placeRoute = (id: string) => ({ pathname: "/place/[id]", params: { id } });
export const visitRoute = (id: string) => ({ pathname: "/visit/[id]", params: { id } });
export const achievementRoute = (id: string) => ({ pathname: "/achievement/[id]", params: { id } });
export const recordRoute = (params: { place?: string; date?: Day } = {}) => ({ pathname: "/record", params });

export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

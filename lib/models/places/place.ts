import type { Day } from "../calendar";
import type { Point } from "../geo";
import { formatCount } from "../wording";

export const CATEGORIES = ["temple", "historic", "visitors_center"] as const;
export type Category = (typeof CATEGORIES)[number];

export const STATUSES = ["announced", "construction", "operating", "historic"] as const;
type Status = (typeof STATUSES)[number];

export const CATEGORY_NAMES: Record<Category, { one: string; many: string }> = {
  temple: { one: "Temple", many: "Temples" },
  historic: { one: "Historical site", many: "Historical sites" },
  visitors_center: { one: "Visitors’ center", many: "Visitors’ centers" },
};

export const STATUS_NAMES: Record<Status, string> = {
  announced: "Announced",
  construction: "Under construction",
  operating: "Operating",
  historic: "Historical",
};

/** A place as a catalogue lists it. */
export interface CatalogueEntry extends Point {
  id: string;
  name: string;
  category: Category;
  status: Status;
  locationApproximate: boolean;
  address: string | null;
  city: string;
  region: string | null;
  country: string;
  phone: string | null;
  website: string | null;
  imageUrl: string | null;
  dedicationDate: Day | null;
  sizeSqFt: number | null;
  progressNote: string | null;
  updatedAt: string;
}

export interface Place extends CatalogueEntry {
  /** No longer in the catalogue. It is listed only while it has visits. */
  retired: boolean;
}

export interface Catalogue {
  version: string;
  places: CatalogueEntry[];
}

export type CatalogueOrigin = "bundled" | "feed";

const joinKnown = (parts: (string | null)[]) => parts.filter((part, index) => part && part !== parts[index - 1]).join(", ");

export const localityOf = (place: Place) => joinKnown([place.city, place.country]);

export const addressOf = (place: Place) => joinKnown([place.address, place.city, place.region, place.country]);

const SQUARE_METRES_PER_SQUARE_FOOT = 0.09290304;

export const formatFloorArea = (sqFt: number) => `${formatCount(sqFt)} sq ft (${formatCount(sqFt * SQUARE_METRES_PER_SQUARE_FOOT)} m²)`;

/** Whether standing at the place's coordinates means being at the place. */
export const canBeArrivedAt = (place: Place) => !place.retired && !place.locationApproximate && place.status !== "announced";

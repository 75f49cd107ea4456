import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { z } from "zod";
import type { Day } from "../calendar";
import type { Point } from "../geo";
import { editsSchema } from "../merge/history";

export const CATEGORIES = ["temple", "historic", "visitors_center"] as const;
export type Category = (typeof CATEGORIES)[number];

/** "other" counts toward nothing. */
export const OWN_CATEGORIES = [...CATEGORIES, "other"] as const;
export type OwnCategory = (typeof OWN_CATEGORIES)[number];

export const STATUSES = ["announced", "construction", "operating", "historic"] as const;
type Status = (typeof STATUSES)[number];

export const CATEGORY_NAMES: Record<OwnCategory, { one: MessageDescriptor; many: MessageDescriptor }> = {
  temple: { one: msg`Temple`, many: msg`Temples` },
  historic: { one: msg`Historical site`, many: msg`Historical sites` },
  visitors_center: { one: msg`Visitors’ center`, many: msg`Visitors’ centers` },
  other: { one: msg({ message: "Other", context: "a kind of place" }), many: msg`Other places` },
};

/** As users see them: being closed takes the place of the catalogue's status. */
export const SHOWN_STATUSES = ["operating", "closed", "construction", "announced", "historic"] as const;
export type ShownStatus = (typeof SHOWN_STATUSES)[number];

export const getShownStatus = ({ closed, status }: CatalogueEntry): ShownStatus => (closed ? "closed" : status);

export const STATUS_NAMES: Record<ShownStatus, MessageDescriptor> = {
  closed: msg({ message: "Temporarily closed", context: "a place’s status" }),
  announced: msg({ message: "Announced", context: "a place’s status" }),
  construction: msg({ message: "Under construction", context: "a place’s status" }),
  operating: msg({ message: "Operating", context: "a place’s status" }),
  historic: msg({ message: "Historical", context: "a place’s status" }),
};

export const SCHEDULED_EVENTS = ["groundbreaking", "open_house", "dedication", "rededication"] as const;

export const TRANSLATED_FIELDS = ["name", "city", "about", "scripture", "progressNote"] as const;

export type PlaceTranslation = Partial<Record<(typeof TRANSLATED_FIELDS)[number], string>> & { otherNames?: string[] };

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
  /** ISO 3166-1, in capitals. */
  countryCode: string | null;
  phone: string | null;
  website: string | null;
  imageUrl: string | null;
  announcedDate: Day | null;
  groundbreakingDate: Day | null;
  dedicationDate: Day | null;
  dedicatedBy: string | null;
  /** What was next when the catalogue was written. Its date may have passed. */
  scheduled: { event: (typeof SCHEDULED_EVENTS)[number]; date: Day } | null;
  sizeSqFt: number | null;
  progressNote: string | null;
  updatedAt: string;
  /** For renovation or reconstruction. */
  closed: boolean;
  formerNames: string[];
  otherNames: string[];
  /** Which drawing suits a site. */
  kind: string | null;
  /** How to draw a temple. A feed may name a form, stone or setting that this release does not know. */
  form: string | null;
  stone: string | null;
  setting: string | null;
  about: string | null;
  scripture: string | null;
  /** By ISO 639 code. */
  translations: Record<string, PlaceTranslation> | null;
}

export interface CataloguePlace extends CatalogueEntry {
  own: false;
  /** No longer in the catalogue. It is listed only while it has visits. */
  retired: boolean;
  /** On a place that is worded in another language: the place as the catalogue lists it. */
  original?: CataloguePlace;
}

export const LONGEST_PLACE_NAME = 200;
const NAME_RULE = { error: () => t`A place’s name has 1 to ${LONGEST_PLACE_NAME} characters.` };

/** A place that the user named. It has no position, no feed touches it, and it is listed only while it has visits. */
export const ownPlaceSchema = z.object({
  own: z.literal(true),
  id: z.string().min(1),
  name: z
    .string()
    .overwrite((name) => name.replace(/[\s\0]+/g, " ").trim())
    .min(1, NAME_RULE)
    .max(LONGEST_PLACE_NAME, NAME_RULE),
  category: z.enum(OWN_CATEGORIES),
  edits: editsSchema.optional(),
});

export type OwnPlace = z.infer<typeof ownPlaceSchema> & {
  /** When the user last named it on this device. No file carries this. */
  namedAt?: string;
};

export type Place = CataloguePlace | OwnPlace;

export interface Catalogue {
  version: string;
  places: CatalogueEntry[];
}

export type CatalogueOrigin = "bundled" | "feed";

export const isInCatalogue = (place: Place): place is CataloguePlace & { retired: false } => !place.own && !place.retired;

export const isUnbuilt = (place: Place): place is CataloguePlace & { status: "announced" | "construction" } =>
  !place.own && (place.status === "announced" || place.status === "construction");

export const isDedicatedTemple = (place: Place): place is CataloguePlace =>
  isInCatalogue(place) && place.category === "temple" && place.dedicationDate !== null;

/** Whether standing at the place's coordinates means being at the place. */
export const canBeArrivedAt = (place: Place): place is CataloguePlace =>
  isInCatalogue(place) && !place.locationApproximate && place.status !== "announced";

import { t } from "@lingui/core/macro";
import { z } from "zod";
import { UserFacingError } from "../errors";
import { CATEGORIES, SCHEDULED_EVENTS, STATUSES, type Catalogue } from "./place";
import { formatCount } from "../wording";

const MOST_PLACES = 20_000;

const text = z.string("must be text").trim();
const name = text.min(1, "must not be empty");

/** Absent, null and blank all mean none. */
const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (typeof value === "string" ? value.trim() || null : value), schema.nullable()).default(null);

const flag = optional(z.boolean("must be true or false")).transform(Boolean);

const names = optional(z.array(name, "must be a list of names")).transform((list) => list ?? []);

function within(least: number, most: number) {
  const rule = `must be a number from ${least} to ${most}`;
  return z.number(rule).min(least, rule).max(most, rule);
}

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  text.toLowerCase().pipe(z.enum(values, `must be one of ${values.join(", ")}`));

const day = optional(z.iso.date("must be a real date, written like 2005-08-07"));

const label = optional(text.toLowerCase());

const SCHEDULED_RULE = 'must hold an "event", and a "date" written like 2005-08-07';

/** An event that this release does not know is left out. */
const scheduled = optional(
  z.object({ event: z.string(SCHEDULED_RULE).trim().toLowerCase(), date: z.iso.date(SCHEDULED_RULE) }, SCHEDULED_RULE)
).transform((written) => {
  const event = SCHEDULED_EVENTS.find((known) => known === written?.event);
  return written && event ? { event, date: written.date } : null;
});

const translated = optional(text)
  .transform((value) => value ?? undefined)
  .optional();

const TRANSLATIONS_RULE = 'must hold an object for each language, like {"es": {"name": "…"}}';

const translations = z.record(
  z.string(),
  z.object(
    {
      name: translated,
      city: translated,
      about: translated,
      scripture: translated,
      progressNote: translated,
      otherNames: z.array(name).optional(),
    },
    TRANSLATIONS_RULE
  ),
  TRANSLATIONS_RULE
);

export const entrySchema = z.object(
  {
    id: name,
    name,
    category: oneOf(CATEGORIES),
    status: oneOf(STATUSES),
    lat: within(-90, 90),
    lon: within(-180, 180),
    locationApproximate: flag,
    address: optional(text),
    city: text,
    region: optional(text),
    country: text,
    countryCode: optional(text.toUpperCase().regex(/^[A-Z]{2}$/, "must be two letters, like US")),
    phone: optional(text),
    website: optional(text),
    imageUrl: optional(text),
    announcedDate: day,
    groundbreakingDate: day,
    dedicationDate: day,
    dedicatedBy: optional(text),
    scheduled,
    sizeSqFt: optional(z.number("must be a number above 0").positive("must be a number above 0")),
    progressNote: optional(text),
    closed: flag,
    formerNames: names,
    otherNames: names,
    kind: label,
    form: label,
    stone: label,
    setting: label,
    about: optional(text),
    scripture: optional(text),
    translations: optional(translations),
    // Databases write a space for the T, and an offset without its colon.
    updatedAt: text
      .overwrite((time) => time.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
      .pipe(z.iso.datetime({ offset: true, local: true, error: "must be a real time, written like 2025-01-10T00:00:00Z" })),
  },
  "must be an object"
);

const envelopeSchema = z.object(
  { version: name, places: z.array(z.unknown(), "must be a list") },
  'must be an object with "version" and "places"'
);

/** A fault is told in the terms of the format, which are English, for whoever publishes the catalogue. */
const describeFault = (fault: string) => t`The catalogue is not valid. ${fault}`;

function check<Value>(schema: z.ZodType<Value>, input: unknown, subject: () => string) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path = [], message } = result.error.issues[0] ?? {};
  const [field] = path;
  if (field === undefined) throw new UserFacingError(describeFault(`${subject()} ${message}.`));
  const value = (input as Record<PropertyKey, unknown>)[field];
  const fault = value === undefined ? "is missing" : `${message}, but is ${JSON.stringify(value).slice(0, 60)}`;
  throw new UserFacingError(describeFault(`${subject()}: "${String(field)}" ${fault}.`));
}

function labelOf(entry: unknown, index: number) {
  const id = z.object({ id: name }).safeParse(entry).data?.id;
  return `Place ${formatCount(index + 1)}${id ? ` (${id.slice(0, 80)})` : ""}`;
}

/** Validates a catalogue in the feed's shape, or refuses it at its first fault. */
export function parseCatalogue(input: unknown): Catalogue {
  const { version, places: entries } = check(envelopeSchema, input, () => "The file");
  if (entries.length === 0) throw new UserFacingError(t`The catalogue has no places.`);
  if (entries.length > MOST_PLACES) throw new UserFacingError(t`The catalogue has more than ${{ most: formatCount(MOST_PLACES) }} places.`);
  const ids = new Set<string>();
  const places = entries.map((entry, index) => {
    const place = check(entrySchema, entry, () => labelOf(entry, index));
    if (ids.has(place.id)) throw new UserFacingError(describeFault(`${labelOf(entry, index)} repeats the id of an earlier place.`));
    ids.add(place.id);
    return place;
  });
  return { version, places };
}

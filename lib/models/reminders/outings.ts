import { z } from "zod";
import { toDay } from "../calendar";
import { haversineKm, nearestFirst, type Point } from "../geo";
import { canBeArrivedAt, type CataloguePlace, type Place } from "../places/place";

export const REGION_RADIUS_M = 300;
/** iOS watches no more than this, and silently drops the rest. */
const MOST_REGIONS = 20;
/** Places this close are one outing, like the sites of Nauvoo or Temple Square. */
const SAME_OUTING_KM = 2;
/** Well beyond the distance that a phone moves between two choices of what to watch. */
const CLOSE_TEMPLE_KM = 10;
/** An arrival older than this had its exit missed, so a new entry is a new visit. */
const LONGEST_STAY_MS = 18 * 60 * 60 * 1000;

const stopSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  temple: z.boolean(),
  lat: z.number(),
  lon: z.number(),
  arrivedAt: z.number(),
  inside: z.boolean(),
});

const reminderSchema = z.object({ id: z.string(), dueAt: z.number(), stops: z.tuple([stopSchema], stopSchema) });

export const outingsSchema = z.object({
  /** The places entered on the outing under way, earliest first. */
  stops: z.array(stopSchema).catch([]),
  /** Finished outings whose reminder is scheduled. */
  reminders: z.array(reminderSchema).catch([]),
});

type Stop = z.infer<typeof stopSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Outings = z.infer<typeof outingsSchema>;

/** The nearest places. A temple close by is always among them, since Nauvoo alone has more sites than can be watched. */
export function placesToWatch(places: Place[], here: Point) {
  const nearest = nearestFirst(places.filter(canBeArrivedAt), here);
  const temples = nearest.filter((place) => place.category === "temple" && haversineKm(here, place) <= CLOSE_TEMPLE_KM);
  return [...new Set([...temples, ...nearest])].slice(0, MOST_REGIONS);
}

/** The stop that a reminder names: the first temple, else the first place. */
export const findMainStop = ({ stops }: Pick<Reminder, "stops">) => stops.find(({ temple }) => temple) ?? stops[0];

/** The visits of which any one, once recorded, makes the reminder needless. Recording a site does not settle a temple. */
export function visitsThatSettle(reminder: Reminder) {
  const { temple } = findMainStop(reminder);
  return reminder.stops.filter((stop) => stop.temple === temple).map(({ placeId, arrivedAt }) => ({ placeId, date: toDay(arrivedAt) }));
}

/** Leaves the stops that `left` picks. Leaving the last one ends the outing, and adds its reminder. */
export function depart({ stops: before, reminders }: Outings, left: (stop: Stop) => boolean, now: number, delayMs: number): Outings {
  const stops = before.map((stop) => (left(stop) ? { ...stop, inside: false } : stop));
  const [first, ...rest] = stops;
  if (!first || stops.some(({ inside }) => inside)) return { stops, reminders };
  const ended: Reminder["stops"] = [first, ...rest];
  return {
    stops: [],
    reminders: [...reminders, { id: `${findMainStop({ stops: ended }).placeId}@${now}`, dueAt: now + delayMs, stops: ended }],
  };
}

/** Enters a place. Coming back before a reminder is due withdraws it and carries its outing on. */
export function arrive(outings: Outings, place: CataloguePlace, now: number, delayMs: number): Outings {
  const isNear = (stop: Stop) => haversineKm(stop, place) <= SAME_OUTING_KM;
  const isRecent = ({ arrivedAt }: Stop) => now - arrivedAt < LONGEST_STAY_MS;
  // Lodging beside a site keeps an outing open overnight. The places that were left still get their reminder.
  const overdue = depart({ ...outings, stops: outings.stops.filter((stop) => !isRecent(stop) && !stop.inside) }, () => true, now, delayMs);
  const current = { ...overdue, stops: outings.stops.filter(isRecent) };
  // Being here shows that any distant place was left, whether or not its exit was reported.
  const { stops: ongoing, reminders } = depart(current, (stop) => !isNear(stop), now, delayMs);
  const resumed = reminders.filter(({ dueAt, stops }) => dueAt > now && stops.some((stop) => isNear(stop) && isRecent(stop)));
  const stops = [...resumed.flatMap((reminder) => reminder.stops), ...ongoing];

  const { id: placeId, name, category, lat, lon } = place;
  if (!stops.some((stop) => stop.placeId === placeId))
    stops.push({ placeId, name, temple: category === "temple", lat, lon, arrivedAt: now, inside: true });
  return {
    stops: stops.map((stop) => (stop.placeId === placeId ? { ...stop, inside: true } : stop)),
    reminders: reminders.filter((reminder) => !resumed.includes(reminder)),
  };
}

// Two made-up journals that read like real ones, for screenshots and sample books.
import { DAY_MS } from "@/models/calendar";
import { seededRandom, type SampleVisit } from "./sampleJournal";

const temple = (name: string) => `${name}-temple`;
const HOME = temple("manti-utah");

const told = (date: string, place: string, title: string, notes: string, more: Partial<SampleVisit> = {}): SampleVisit => ({
  date,
  place,
  title,
  notes,
  ...more,
});
const forOne = (name: string): Partial<SampleVisit> => ({ ordinances: { endowment: 1 }, names: [{ name, ordinance: null }] });

const MEMORIES = [
  told("1974", temple("logan-utah"), "", "My first baptisms, with the youth of the ward. I remember the bus more than the date.", {
    ordinances: { baptism: 12 },
  }),
  told(
    "1976-06-11",
    HOME,
    "Our wedding day",
    "We left before sunrise, and saw the temple from ten miles off, lit up on its hill. Mother had sewn until two in the morning.\n\nAfterwards we ate cold chicken on the lawn, and the wind took every napkin we had.",
    { starred: true }
  ),
  told(
    "1976-10-02",
    temple("salt-lake"),
    "",
    "Conference weekend. We waited two hours in the rain for a seat, and were glad of every minute.",
    forOne("Karen Marie Hansen")
  ),
  told(
    "1979-02-17",
    temple("st-george-utah"),
    "",
    "Almond trees in flower in February. The temple is so white against the red hills that it hurts to look at.",
    forOne("Ane Olsen")
  ),
  told(
    "1984-07-21",
    temple("idaho-falls-idaho"),
    "On the way to Yellowstone",
    "We took turns: one in the session, one at the river with the children."
  ),
  told(
    "1988-12-27",
    temple("mesa-arizona"),
    "",
    "Christmas lights in the palm trees, and oranges by the roadside.",
    forOne("Maren Jensen")
  ),
  told(
    "1993-03-20",
    temple("san-diego-california"),
    "The open house",
    "The children thought that it was a castle, and wanted to know who lived there. We told them."
  ),
  told(
    "2001-06-11",
    temple("laie-hawaii"),
    "Twenty-five years",
    "We had promised ourselves this trip since the first winter. From the top of the steps the road runs straight down to the sea.\n\nWe did sealings for the Danish line, and heard the same words that were said to us.",
    { starred: true, ordinances: { sealing: 14 } }
  ),
  told(
    "2002-07-08",
    temple("nauvoo-illinois"),
    "Where they started from",
    "Her great-great-grandfather cut stone for the first one, and never saw it finished. We walked down Parley Street at dusk and looked back, as they did.",
    { starred: true, ...forOne("Thomas Whitaker") }
  ),
  told("2002-07-09", "carthage-jail", "", "A small room, and very quiet."),
  told(
    "2002-07-11",
    temple("winter-quarters-nebraska"),
    "",
    "The temple stands beside the pioneer cemetery. We found two of our own names on the bronze plaque, a mother and her baby.",
    forOne("Eliza Whitaker")
  ),
  told(
    "2009-05-16",
    temple("copenhagen-denmark"),
    "The old country",
    "We found the farm, the church and the font where they were christened. Then we brought their names here.",
    { starred: true, ...forOne("Ole Hansen") }
  ),
  told("2016-08-05", temple("provo-city-center"), "", "We sang in this building when it was the tabernacle.", forOne("Kirsten Madsen")),
  told(
    "2019-10-12",
    temple("rome-italy"),
    "",
    "Olive trees four hundred years old, and a session in five languages.",
    forOne("Sidsel Larsen")
  ),
  told("2022-09-03", temple("washington-dc"), "", "It rises out of the trees, straight ahead of the freeway."),
  told("2026-06-11", HOME, "Fifty years", "All the children came, and nine of the grandchildren. The wind took the napkins again.", {
    starred: true,
    ordinances: { sealing: 8 },
  }),
];

function listRoutine(from: string, to: string, everyDays: number, describe: () => Partial<SampleVisit>) {
  const count = (Date.parse(to) - Date.parse(from)) / DAY_MS / everyDays;
  return Array.from({ length: count }, (_, index): SampleVisit => {
    const date = new Date(Date.parse(from) + index * everyDays * DAY_MS).toISOString().slice(0, 10);
    return { place: HOME, date, ...describe() };
  });
}

export function tellFiftyYears() {
  const random = seededRandom(1976);
  const attend = () => ({ ordinances: random(4) ? { endowment: 1 } : { initiatory: 3 + random(5) } });
  return [
    ...MEMORIES,
    ...listRoutine("1977-01-08", "2021-01-01", 35, attend),
    ...listRoutine("2024-05-02", "2027-01-09", 7, () => ({ minutesServed: 300 })),
  ];
}

export const tellFirstYear = () => [
  told(
    "2026-01-10",
    HOME,
    "My first time",
    "I was so nervous!! The water was warm 😊 Dad baptized me for five people and then we got pancakes 🥞",
    { starred: true, ordinances: { baptism: 5, confirmation: 5 }, names: [{ name: "Ane Olsen", ordinance: null }] }
  ),
  ...listRoutine("2026-02-14", "2026-12-31", 35, () => ({ ordinances: { baptism: 4, confirmation: 4 } })),
  told("2026-07-18", temple("payson-utah"), "Youth trip", "The windows have apple blossoms in them.", { ordinances: { baptism: 6 } }),
];

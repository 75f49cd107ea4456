// A temple's way from its announcement, worded from its dates.
import { msg, t } from "@lingui/core/macro";
import { formatDate, getYear, type Day } from "../calendar";
import { inJournalOrder } from "../visits/visit";
import { isDedicatedTemple, isInCatalogue, STATUS_NAMES, type CataloguePlace, type Place } from "./place";

export interface Step {
  date: Day;
  isDone: boolean;
  name: string;
  /** The date in words, and whatever else is known. */
  detail: string;
}

const EVENT_NAMES = {
  groundbreaking: msg`Groundbreaking`,
  open_house: msg`Open house`,
  dedication: msg`Dedication`,
  rededication: msg`Rededication`,
};

export function describeScheduled({ event, date: day }: NonNullable<CataloguePlace["scheduled"]>, today: Day): Step {
  const date = formatDate(day);
  return { date: day, isDone: false, name: t(EVENT_NAMES[event]), detail: day < today ? t`Was set for ${date}` : t`Set for ${date}` };
}

export function listSteps({ announcedDate, groundbreakingDate, dedicationDate, dedicatedBy, scheduled }: CataloguePlace, today: Day) {
  const toStep = (date: Day | null, name: string, person?: string | null): Step[] =>
    date ? [{ date, isDone: true, name, detail: person ? t`${{ date: formatDate(date) }}, by ${person}` : formatDate(date) }] : [];
  return [
    ...toStep(announcedDate, t(STATUS_NAMES.announced)),
    ...toStep(groundbreakingDate, t`Ground broken`),
    ...toStep(dedicationDate, t`Dedicated`, dedicatedBy),
    ...(scheduled ? [describeScheduled(scheduled, today)] : []),
  ];
}

/** The feed's own words, unless they give the date of a step, and so only repeat it. */
export function findProgressNote({ progressNote }: CataloguePlace, steps: Step[]) {
  const numbers = progressNote?.match(/\d+/g)?.map(Number) ?? [];
  return steps.some(({ date }) => numbers.includes(getYear(date)) && numbers.includes(Number(date.slice(8)))) ? null : progressNote;
}

const RECENT_DEDICATIONS = 12;

/** What is set for a date, the soonest first; what was set for one that has passed; and the latest dedications. */
export function listTempleNews(places: Place[], today: Day) {
  const scheduled = places
    .filter(isInCatalogue)
    .flatMap((place) => (place.scheduled ? { place, step: describeScheduled(place.scheduled, today) } : []))
    .sort((a, b) => inJournalOrder(a.step, b.step));
  const dedicated = places
    .filter(isDedicatedTemple)
    .sort((a, b) => Date.parse(b.dedicationDate ?? "") - Date.parse(a.dedicationDate ?? ""));
  return {
    coming: scheduled.filter(({ step }) => step.date >= today),
    passed: scheduled.filter(({ step }) => step.date < today).reverse(),
    dedicated: dedicated.slice(0, RECENT_DEDICATIONS),
  };
}

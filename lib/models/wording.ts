import { plural, t } from "@lingui/core/macro";
import { getLanguage, getLocale, INTERNATIONAL_ENGLISH } from "@/config/i18n";
import { memoize } from "@/utils/memoize";

const getNumberFormat = memoize(
  (locale: string, decimals: number) => new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals })
);

export const formatCount = (count: number) => getNumberFormat(getLocale(), 0).format(Math.round(count));

export const formatTenths = (amount: number) => getNumberFormat(getLocale(), 1).format(amount);

const getPercentFormat = memoize((locale: string) => new Intl.NumberFormat(locale, { style: "percent" }));

export const formatPercent = (percent: number) => getPercentFormat(getLocale()).format(percent / 100);

const getListFormat = memoize((locale: string) => new Intl.ListFormat(locale, { localeMatcher: "lookup" }));

/** "A, B and C". Only American English puts a comma before the last. */
export function formatList(items: string[]) {
  const isInternational = getLanguage() === "en" && !["en", "en-US"].includes(getLocale());
  return getListFormat(isInternational ? INTERNATIONAL_ENGLISH : getLanguage()).format(items);
}

export const formatShare = (part: number, whole: number) => t`${{ part: formatCount(part) }} of ${{ whole: formatCount(whole) }}`;

export const formatQuoted = (text: string) => t`“${text}”`;

export const formatVisitCount = (count: number) => plural(count, { one: "# visit", other: "# visits" });

/** A whole number as a person types it, or NaN. NFKC turns the full-width digits of Asian keyboards into plain ones. */
export function readWholeNumber(typed: string) {
  const digits = typed.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

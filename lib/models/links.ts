import type { Place } from "./place";

export const CHURCH_SITE = "churchofjesuschrist.org";

function webAddress(text: string | null | undefined) {
  if (!text) return null;
  try {
    const address = new URL(text);
    return ["http:", "https:"].includes(address.protocol) ? address : null;
  } catch {
    return null;
  }
}

export const websiteLink = ({ website }: Place) => webAddress(website)?.href ?? null;

/** Only the number reaches the dialer: no extension, second number, service code or national "(0)". */
export function phoneLink({ phone }: Place) {
  const number = phone?.replace(/^(\+\d+\s*)\(0\)/, "$1").match(/\+?\(?\d[\d\s().–-]*/)?.[0];
  const dialled = number?.replace(/[^\d+]/g, "") ?? "";
  return dialled.length >= 5 ? `tel:${dialled}` : null;
}

export function mapsLink({ lat, lon, name }: Place, platform: string) {
  // encodeURIComponent leaves brackets, which would end Android's label early.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  if (platform === "ios") return `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`;
  if (platform === "android") return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`;
}

/** The place's photo, if it is on the feed's server, or on the Church's site and the user agreed to that. */
export function permittedPhoto({ imageUrl }: Place, feedUrl: string | undefined, churchAllowed: boolean) {
  const address = feedUrl || churchAllowed ? webAddress(imageUrl) : null;
  if (!address) return null;
  const onChurchSite = address.protocol === "https:" && `.${address.hostname}`.endsWith(`.${CHURCH_SITE}`);
  return address.origin === webAddress(feedUrl)?.origin || (churchAllowed && onChurchSite) ? address.href : null;
}

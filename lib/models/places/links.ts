import type { CataloguePlace } from "./place";

export const CHURCH_SITE = "churchofjesuschrist.org";

function webAddress(text: string | null | undefined, base?: string) {
  if (!text) return null;
  try {
    const address = new URL(text, base);
    return ["http:", "https:"].includes(address.protocol) ? address : null;
  } catch {
    return null;
  }
}

/** An address written without its scheme, like "www.example.org", means https. */
export const websiteLink = ({ website }: CataloguePlace) =>
  webAddress(website?.replace(/^(?=[\w-]+(\.[\w-]+)+(\/|$))/, "https://"))?.href ?? null;

/** Only the number reaches the dialer: no extension, remark, second number, service code or national "(0)". */
export function phoneLink({ phone }: CataloguePlace) {
  const plain = (phone ?? "").replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/\([^)]*[a-z][^)]*\)/gi, ";");
  const parts =
    /\+?\(?\d[\d\s()./\u2010-\u2015\u2212-]*/
      .exec(plain)?.[0]
      .replace(/[^\d+/]/g, "")
      .split("/") ?? [];
  // A slash follows either an area code or a whole number.
  const dialled = parts.reduce((number, part) => (/^(\+\d{9}|\d{7})/.test(number) ? number : number + part), "");
  return /^\+?\d{5,15}$/.test(dialled) ? `tel:${dialled}` : null;
}

export function mapsLink({ lat, lon, name }: CataloguePlace, platform: string) {
  // encodeURIComponent leaves brackets, which would end Android's label early.
  const label = encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
  if (platform === "ios") return `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`;
  if (platform === "android") return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`;
}

/** The place's photo, if it is on the feed's server, or on the Church's site and the user agreed to that. */
export function permittedPhoto({ imageUrl }: CataloguePlace, feedUrl: string | undefined, churchAllowed: boolean) {
  const address = feedUrl || churchAllowed ? webAddress(imageUrl, feedUrl || undefined) : null;
  if (!address) return null;
  const onChurchSite = address.protocol === "https:" && `.${address.hostname}`.endsWith(`.${CHURCH_SITE}`);
  return address.origin === webAddress(feedUrl)?.origin || (churchAllowed && onChurchSite) ? address.href : null;
}

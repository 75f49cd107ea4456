import { t } from "@lingui/core/macro";
import { isSafeFeedAddress } from "@/config/feedAddress";
import { UserFacingError } from "@/models/errors";
import { checkCatalogueSize, readCatalogue } from "./readCatalogue";

const FEED_TIMEOUT_MS = 15_000;

export class FeedUnreachableError extends UserFacingError {
  constructor() {
    super(t`Offline – showing saved places`);
  }
}

function checkAddress(url: string) {
  if (!isSafeFeedAddress(new URL(url))) throw new UserFacingError(t`The update source does not use HTTPS.`);
}

/** Counts as it reads, since a server need not declare the length, and a compressed body is longer than declared. */
async function readBody({ body, headers }: Response) {
  checkCatalogueSize(Number(headers.get("content-length")));
  const reader = body?.getReader();
  const chunks: { bytes: Uint8Array; at: number }[] = [];
  let size = 0;
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    chunks.push({ bytes: chunk.value, at: size });
    checkCatalogueSize((size += chunk.value.length));
  }
  const whole = new Uint8Array(size);
  for (const { bytes, at } of chunks) whole.set(bytes, at);
  return whole;
}

async function download(url: string, signal: AbortSignal) {
  checkAddress(url);
  // A cached copy would pass for a successful check. Expo's fetch ignores `cache`; in a browser the header would need a preflight.
  const headers = process.env.EXPO_OS === "web" ? undefined : { "Cache-Control": "no-cache" };
  const response = await fetch(url, { signal, headers, cache: "no-store", credentials: "omit" });
  if (!response.ok) throw new FeedUnreachableError();
  // After any redirect, which Android does not report.
  checkAddress(response.url);
  return readBody(response);
}

/** Downloads and validates the catalogue. Throws `FeedUnreachableError` if the feed is slow, down or refusing, and a `UserFacingError` if its reply is unusable. */
export async function fetchCatalogue(url: string) {
  const request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A race rather than the abort alone, so that the limit does not depend on a stalled native read noticing it.
  const timeout = new Promise<never>((_, reject) => (timer = setTimeout(() => reject(new FeedUnreachableError()), FEED_TIMEOUT_MS)));
  const bytes = await Promise.race([download(url, request.signal), timeout])
    .catch((error: unknown) => {
      request.abort();
      throw error instanceof UserFacingError ? error : new FeedUnreachableError();
    })
    .finally(() => clearTimeout(timer));
  return readCatalogue(bytes);
}

import { t } from "@lingui/core/macro";
import type { ZodType } from "zod";

/** A failure whose message is already written for the user. */
export class UserFacingError extends Error {}

export function parseOrRefuse<Value>(schema: ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0]?.message);
  return result.data;
}

export const problemWith = (schema: ZodType, input: unknown) => schema.safeParse(input).error?.issues[0]?.message;

/** A full disk that the app found, though the system did not report it. */
export class OutOfSpaceError extends Error {}

export const isOutOfSpace = (error: unknown) =>
  error instanceof OutOfSpaceError ||
  /disk is full|SQLITE_FULL|\bENOSPC\b|no space|enough space|out of space|\bquota ?exceeded/i.test(String(error));

/** Damage to the journal's file that the app found, though SQLite read past it. */
export class DamageError extends Error {}

export const isDamage = (error: unknown) =>
  error instanceof DamageError || /disk image is malformed|malformed database|not a database|SQLITE_CORRUPT/i.test(String(error));

/** The cause of a failure, as a sentence. */
export function explain(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDamage(error)) return t`The journal’s file is damaged.`;
  if (isOutOfSpace(error)) return t`This device’s storage is full. Free some space and try again.`;
  const detail = (error instanceof Error ? error.message : String(error)).replace(/^(Error: )+/, "");
  // A browser reports a full disk to SQLite as a plain file error.
  if (/disk I\/O error|unable to open database file/i.test(detail))
    return t`This device’s storage could not be used. It may be full: free some space and try again.`;
  return t`The device reported: ${detail}`;
}

import { compileMessageOrThrow, type CompiledMessage } from "@lingui/message-utils/compileMessage";

type Messages = Record<string, { message?: string; translation?: string }>;

const CHOICES = ["plural", "select", "selectordinal"];
const PLURAL_FORMS = /^(zero|one|two|few|many|other|\d+)$/;

/** Every value that a message reads. Those that it also prints are listed again in braces. */
function listPlaceholders(tokens: CompiledMessage, counted?: string): string[] {
  return tokens.flatMap((token) => {
    if (typeof token === "string") return token === "#" && counted ? [`{${counted}}`] : [];
    const [name, type = "", format] = token;
    if (!CHOICES.includes(type)) return [name, `{${name}}`];
    const forms = Object.entries(format as Record<string, CompiledMessage>).filter(([form]) => form !== "offset");
    const unknown = type === "select" ? undefined : forms.find(([form]) => !PLURAL_FORMS.test(form));
    if (unknown) throw new Error(`"${unknown[0]}" is not a plural form`);
    if (!forms.some(([form]) => form === "other")) throw new Error(`{${name}} lacks the form "other"`);
    return [name, ...forms.flatMap(([, inner]) => listPlaceholders(inner, type === "select" ? counted : name))];
  });
}

function findFault(english: string, translation: string | undefined) {
  if (!translation?.trim()) return "is not translated";
  try {
    const given = listPlaceholders(compileMessageOrThrow(english));
    const used = listPlaceholders(compileMessageOrThrow(translation));
    const unknown = used.find((name) => !name.startsWith("{") && !given.includes(name));
    const dropped = given.find((name) => name.startsWith("{") && !used.includes(name));
    return unknown ? `has the unknown placeholder {${unknown}}` : dropped && `leaves out ${dropped}`;
  } catch (error) {
    return `cannot be read: ${(error as Error).message.split("\n")[0]}`;
  }
}

/** What is wrong with one language's messages, beside those in the code. Both are keyed by Lingui's ids. */
export function listTranslationFaults(inCode: Messages, translated: Messages) {
  const faults = Object.entries(inCode).flatMap(([id, { message = id }]) => {
    const fault = findFault(message, translated[id]?.translation);
    return fault ? `"${message}" ${fault}` : [];
  });
  const stale = Object.entries(translated).flatMap(([id, { message = id }]) =>
    id in inCode ? [] : `"${message}" is no longer in the app`
  );
  return [...faults, ...stale];
}

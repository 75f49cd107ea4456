// The one list of messages. Those about the journal hold only what to look up, so that their cards say what is true when they are shown.
import { create } from "zustand";
import type { Person, PersonId } from "@/models/people/person";
import type { StoredDraft } from "@/models/visits/storedDraft";
import type { Visit } from "@/models/visits/visit";

/** A message with buttons. It has no time limit: it stays until it is answered, dismissed, or read and left behind. */
export interface Offer {
  text: string;
  choices: { label: string; run: () => unknown }[];
}

interface Declinable {
  /** Called if the message goes without a choice. */
  onDecline?: () => void;
}

type Subject =
  | { kind: "discardedDraft"; draft: StoredDraft; undo: () => unknown }
  | ({ kind: "offer" } & Offer)
  | { kind: "reset"; personId: PersonId; achievementIds: string[] }
  | { kind: "draft"; draftKey: string }
  | { kind: "unlocks" }
  | { kind: "goals" }
  | { kind: "toast"; text: string }
  | { kind: "removedPerson"; person: Person; visits: number; undo: () => unknown }
  | { kind: "deletedVisit"; visit: Visit; undo: () => unknown };

/** `problem` is why its last choice failed. */
type NewMessage = Subject & Declinable & { problem?: string };

export type Message = NewMessage & { id: number };

/** The most pressing first. Within a kind, the newest is first. */
const ORDER: Message["kind"][] = [
  "discardedDraft",
  "offer",
  "reset",
  "draft",
  "unlocks",
  "goals",
  "toast",
  "deletedVisit",
  "removedPerson",
];

function replaces(newer: Subject, older: Subject) {
  if (older.kind === "draft") return newer.kind === "draft" && newer.draftKey === older.draftKey;
  if (older.kind === "reset") return newer.kind === "reset" && newer.personId === older.personId;
  if (older.kind === "deletedVisit") return newer.kind === older.kind || newer.kind === "removedPerson";
  // Drafts are offered at launch, when a toast may be waiting to be seen.
  return older.kind === "toast" && newer.kind !== "draft";
}

let lastId = 0;

/** Unlocks and goals are always listed. The database knows whether they have anything to announce. */
export const useMessageStore = create<Message[]>(() => [
  { id: ++lastId, kind: "unlocks" },
  { id: ++lastId, kind: "goals" },
]);

export const removeMessage = ({ id }: Message) => useMessageStore.setState((listed) => listed.filter((other) => other.id !== id), true);

export function declineMessage(message: Message) {
  removeMessage(message);
  message.onDecline?.();
}

export function showMessage(message: NewMessage) {
  for (const older of useMessageStore.getState()) if (replaces(message, older)) declineMessage(older);
  const listed = [{ ...message, id: ++lastId }, ...useMessageStore.getState()];
  listed.sort((a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind) || b.id - a.id);
  useMessageStore.setState(listed, true);
}

export const showToast = (text: string) => showMessage({ kind: "toast", text });

export const showOffer = (offer: Offer & Declinable) => showMessage({ kind: "offer", ...offer });

/** Adds these achievements to any offer to reset that still waits. */
export function offerReset(personId: PersonId, achievementIds: string[]) {
  const waiting = useMessageStore
    .getState()
    .flatMap((message) => (message.kind === "reset" && message.personId === personId ? message.achievementIds : []));
  if (achievementIds.length > 0) showMessage({ kind: "reset", personId, achievementIds: [...waiting, ...achievementIds] });
}

import type { ReactNode } from "react";
import { useKeptAchievements } from "@/hooks/achievements/useAchievements";
import { useAchievementNews, useGoalNews } from "@/hooks/useNews";
import { toPersonalKey, type Personal } from "@/models/people/person";
import { useUnfinishedDrafts } from "@/stores/draftStore";
import { usePersonId } from "@/stores/peopleStore";
import { declineMessage, useMessageStore, type Message } from "@/stores/toastStore";
import { UnlockCard } from "../achievements/UnlockCard";
import { GoalMetCard } from "../goals/GoalMetCard";
import { OfferCard } from "./OfferCard";
import { DeletedVisitOffer, DiscardedDraftOffer, DraftOffer, RemovedPersonOffer, ResetOffer } from "./offers";
import { TextToast } from "./TextToast";

export interface MessageCard {
  key: string;
  content: ReactNode;
  dismiss: () => void;
  /** The screen makes room for it. Other cards float over the screen. */
  docked?: boolean;
  /** After this long on screen it counts as read, so leaving the screen dismisses it. Before that, or without this, it comes back. */
  readAfterMs?: number;
  goneAfterMs?: number;
}

const CARD_READ_MS = 2000;

/** Forms, a restore, and the screen that a quick action passes through. */
const BUSY_SCREEN = /^\/(record$|restore$|visit\/|quick\/)/;

const toNewsCard = ({ items, dismiss }: { items: Personal<{ id: string }>[]; dismiss: () => void }, content: ReactNode) =>
  items.length > 0 ? { key: items.map(toPersonalKey).join(), content, dismiss, readAfterMs: CARD_READ_MS } : null;

/** A card for each message that may show on this screen and still has something to say, the most pressing first. */
export function useCards(pathname: string) {
  const messages = useMessageStore();
  const unlocks = useAchievementNews();
  const goals = useGoalNews();
  const kept = useKeptAchievements() ?? [];
  const personId = usePersonId();
  const drafts = useUnfinishedDrafts(personId);

  function toCard(message: Message): MessageCard | null {
    const [key, dismiss] = [String(message.id), () => declineMessage(message)];
    const dock = (content: ReactNode) => ({ key, content, dismiss, docked: true, readAfterMs: CARD_READ_MS });
    switch (message.kind) {
      case "discardedDraft":
        return dock(<DiscardedDraftOffer message={message} />);
      case "offer":
        return dock(<OfferCard message={message} text={message.text} choices={message.choices} />);
      case "reset": {
        const stillKept = kept.filter(({ id }) => message.personId === personId && message.achievementIds.includes(id));
        return stillKept.length > 0 ? dock(<ResetOffer message={message} kept={stillKept} />) : null;
      }
      case "draft": {
        const draft = drafts.find((unfinished) => unfinished.key === message.draftKey);
        return draft ? dock(<DraftOffer message={message} draft={draft} />) : null;
      }
      case "unlocks":
        return toNewsCard(unlocks, <UnlockCard achievements={unlocks.items} onDismiss={unlocks.dismiss} />);
      case "goals":
        return toNewsCard(goals, <GoalMetCard goals={goals.items} onDismiss={goals.dismiss} />);
      case "toast": {
        const content = <TextToast text={message.text} onDismiss={dismiss} />;
        return { key, content, dismiss, readAfterMs: 0, goneAfterMs: 4000 + 60 * message.text.length };
      }
      case "removedPerson":
        return { key, content: <RemovedPersonOffer message={message} />, dismiss, docked: true };
      case "deletedVisit":
        return { key, content: <DeletedVisitOffer message={message} />, dismiss, docked: true };
    }
  }

  // A draft can be discarded on a form, so its Undo does not wait.
  const due = BUSY_SCREEN.test(pathname) ? messages.filter(({ kind }) => kind === "discardedDraft") : messages;
  return due.flatMap((message) => toCard(message) ?? []);
}

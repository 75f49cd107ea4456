import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/achievements/useAnnouncement";
import { declineOffer, dismissMetGoals, dismissToast, useToastStore, type Offer } from "@/stores/toastStore";
import { UnlockCard } from "../achievements/UnlockCard";
import { GoalMetCard } from "../goals/GoalMetCard";
import { OfferToast } from "./OfferToast";
import { TextToast } from "./TextToast";

export interface Message {
  key: string;
  content: ReactNode;
  dismiss: () => void;
  /** After this long on screen it counts as read, so leaving the screen dismisses it. Before that, it comes back. */
  readAfterMs?: number;
  goneAfterMs?: number;
}

const CARD_READ_MS = 2000;

/** Forms, a restore, and the screen that a quick action passes through. */
const BUSY_SCREEN = /^\/(record$|restore$|visit\/|quick\/)/;

function offerMessage(offer: Offer, position: number): Message {
  const dismiss = () => declineOffer(offer);
  const content = <OfferToast offer={offer} onDismiss={dismiss} />;
  return { key: `${position} ${offer.text}`, content, dismiss, readAfterMs: offer.lasting ? undefined : CARD_READ_MS };
}

/** The most pressing of the messages that may show on this screen. */
export function useNextMessage(pathname: string): Message | null {
  const announcement = useAnnouncement();
  const { toast, offers, metGoals } = useToastStore();
  const busy = BUSY_SCREEN.test(pathname);

  const offer = offers.find(({ overForms, lasting }) => !lasting && (overForms || !busy));
  if (offer) return offerMessage(offer, offers.length);
  if (busy) return null;

  if (announcement.achievements.length > 0) {
    const { achievements, dismiss } = announcement;
    const content = <UnlockCard achievements={achievements} onDismiss={dismiss} />;
    return { key: achievements.map(({ id }) => id).join(), content, dismiss, readAfterMs: CARD_READ_MS };
  }

  if (metGoals.length > 0) {
    const content = <GoalMetCard goals={metGoals} onDismiss={dismissMetGoals} />;
    return { key: "goals", content, dismiss: dismissMetGoals, readAfterMs: CARD_READ_MS };
  }

  if (!toast) return offers[0] ? offerMessage(offers[0], 0) : null;
  const dismiss = () => dismissToast(toast);
  return {
    key: toast,
    content: <TextToast text={toast} onDismiss={dismiss} />,
    dismiss,
    readAfterMs: 0,
    goneAfterMs: 4000 + 60 * toast.length,
  };
}

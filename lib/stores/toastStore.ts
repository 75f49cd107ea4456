import { create } from "zustand";
import type { Goal } from "@/models/goals/goal";

/** A message with buttons. It has no time limit: it stays until it is answered, dismissed, or read and left behind. */
export interface Offer {
  text: string;
  choices: { label: string; run: () => unknown }[];
  /** Called if it goes without a choice. */
  onDecline?: () => void;
  /** It stays from screen to screen, behind any other message, until a newer lasting one replaces it. */
  lasting?: boolean;
  /** Other offers wait until a form is left. */
  overForms?: boolean;
}

export const useToastStore = create(() => ({
  /** Any newer message replaces it. */
  toast: null as string | null,
  /** Newest first. */
  offers: [] as Offer[],
  metGoals: [] as Goal[],
}));

export const showToast = (toast: string) => useToastStore.setState({ toast });

export const dismissToast = (text: string) => useToastStore.setState(({ toast }) => ({ toast: toast === text ? null : toast }));

export const showMetGoals = (goals: Goal[]) =>
  useToastStore.setState(({ toast, metGoals }) => ({ toast: goals.length > 0 ? null : toast, metGoals: [...metGoals, ...goals] }));

export const dismissMetGoals = () => useToastStore.setState({ metGoals: [] });

export const removeOffer = (offer: Offer) =>
  useToastStore.setState(({ offers }) => ({ offers: offers.filter((other) => other !== offer) }));

export function declineOffer(offer: Offer) {
  removeOffer(offer);
  offer.onDecline?.();
}

export function showOffer(offer: Offer) {
  for (const older of useToastStore.getState().offers) if (offer.lasting && older.lasting) declineOffer(older);
  useToastStore.setState(({ offers }) => ({ toast: null, offers: [offer, ...offers] }));
}

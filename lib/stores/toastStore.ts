import { create } from "zustand";
import type { Goal } from "@/models/goals/goal";

/** A message with buttons. It has no time limit: it stays until it is answered, dismissed, or read and left behind. */
export interface Offer {
  text: string;
  choices: { label: string; run: () => unknown }[];
  /** Called if it goes without a choice. */
  onDecline?: () => void;
  /** Other offers wait until a form is left. */
  overForms?: boolean;
}

export const useToastStore = create(() => ({
  /** A newer toast replaces it. */
  toast: null as string | null,
  /** Newest first. */
  offers: [] as Offer[],
  metGoals: [] as Goal[],
}));

export const showToast = (toast: string) => useToastStore.setState({ toast });

export const dismissToast = (text: string) => useToastStore.setState(({ toast }) => ({ toast: toast === text ? null : toast }));

export const showMetGoals = (goals: Goal[]) => useToastStore.setState(({ metGoals }) => ({ metGoals: [...metGoals, ...goals] }));

export const dismissMetGoals = () => useToastStore.setState({ metGoals: [] });

export const showOffer = (offer: Offer) => useToastStore.setState(({ offers }) => ({ offers: [offer, ...offers] }));

export const removeOffer = (offer: Offer) =>
  useToastStore.setState(({ offers }) => ({ offers: offers.filter((other) => other !== offer) }));

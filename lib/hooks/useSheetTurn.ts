import { createContext, use, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { Platform } from "react-native";
import { guardLastTap } from "@/stores/lastTapStore";
import { dropSheet, getSheetPhase, markSheetLeaving, queueSheet, useSheetStore } from "@/stores/sheetStore";

export interface SheetControl {
  open: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onGone?: () => void;
}

export const SheetDepth = createContext(0);

// iOS reports no dismissal for a modal that is unmounted, nor for one whose screen was never in sight.
const UNMOUNT_MS = Platform.OS === "ios" ? 300 : 0;
const LONGEST_EXIT_MS = 3000;

/** Queues a modal among the sheets, for which messages and links wait too. It shows while `visible`, and reports when it has gone. */
export function useSheetTurn({ open, onClose, onGone }: SheetControl) {
  const id = useId();
  const depth = use(SheetDepth);
  const phase = useSheetStore((sheets) => getSheetPhase(sheets, id, depth));

  function reportGone() {
    dropSheet(id);
    onGone?.();
  }

  const close = useEffectEvent(onClose);
  const giveUpTurn = useEffectEvent(reportGone);
  useLayoutEffect(() => {
    if (open && phase === "away") {
      guardLastTap();
      queueSheet({ id, close: () => close() });
    }
    if (!open && phase === "shown") markSheetLeaving(id);
    if (!open && phase === "waiting") giveUpTurn();
  }, [id, open, phase]);

  useEffect(() => {
    if (phase !== "leaving") return;
    const timer = setTimeout(() => giveUpTurn(), LONGEST_EXIT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const dropAfterUnmount = useEffectEvent(() => phase !== "away" && setTimeout(() => dropSheet(id), UNMOUNT_MS));
  useEffect(() => () => void dropAfterUnmount(), []);

  return { visible: phase === "shown", depth, reportGone };
}

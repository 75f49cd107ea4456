// Layouts follow the room that they have, measured in text: a tablet at 160% has more than a phone at 100%.
import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useTextScale } from "@/device/textScale";

const PAGE_WIDTH = 720;
const TWO_PANES_FROM = 900;

/** Set within a pane or a column. */
export const RoomWidth = createContext<number | undefined>(undefined);

export function useRoomWidth() {
  const { width } = useWindowDimensions();
  return Math.min(use(RoomWidth) ?? width, PAGE_WIDTH);
}

/** Whether large text leaves so little room that what stands side by side should stack. */
export function useIsCramped() {
  const scale = useTextScale();
  return useRoomWidth() / scale < 300 && scale >= 1.4;
}

export const useHasTwoPanes = () => useWindowDimensions().width >= TWO_PANES_FROM;

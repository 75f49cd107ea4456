// Each keeps its children mounted when a tablet is turned, so nothing typed or scrolled to is lost.
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { RoomWidth, useHasTwoPanes } from "@/hooks/useRoom";

/** `detail` takes that share of the width, where there is room for it. */
export function Panes({ detail, share = 0.56, children }: { detail: ReactNode; share?: number; children: ReactNode }) {
  const { width } = useWindowDimensions();
  const detailWidth = useHasTwoPanes() && detail ? Math.round(share * width) : 0;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <RoomWidth value={width - detailWidth}>{children}</RoomWidth>
      </View>
      {detailWidth > 0 && (
        <View testID="detail-pane" className="border-l border-line" style={{ width: detailWidth }}>
          <RoomWidth value={detailWidth}>{detail}</RoomWidth>
        </View>
      )}
    </View>
  );
}

export const PaneFooter = ({ children }: { children: ReactNode }) => (
  <View className="border-t border-line bg-card px-4 py-3">{children}</View>
);

/** A page's cards, in two columns where there is room. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { width } = useWindowDimensions();
  const isSplit = useHasTwoPanes();
  const column = `gap-4 ${isSplit ? "flex-1" : ""}`;
  return (
    <View className={`gap-4 ${isSplit ? "flex-row" : ""}`}>
      <RoomWidth value={isSplit ? width / 2 : width}>
        <View className={column}>{first}</View>
        <View className={column}>{second}</View>
      </RoomWidth>
    </View>
  );
}

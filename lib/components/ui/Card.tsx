import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CARD_SHADOW } from "@/config/palette";
import { Heading } from "./AppText";

interface Props extends ViewProps {
  title?: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
}

export function Card({ title, aside, className = "", children, ...rest }: Props) {
  return (
    <View className={`gap-3 rounded-card bg-card p-4 ${className}`} style={CARD_SHADOW} {...rest}>
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Heading className="shrink">{title}</Heading>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Heading, AppText } from "./AppText";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={40} />
      </View>
      <Heading className="max-w-full text-center">{title}</Heading>
      <AppText tone="muted" className="max-w-full text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

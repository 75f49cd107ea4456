import { View } from "react-native";
import { AppText, Heading } from "./AppText";

export const ListHeading = ({ title, count }: { title: string; count: string }) => (
  <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-1 pt-4">
    <Heading className="shrink">{title}</Heading>
    <AppText tone="muted">{count}</AppText>
  </View>
);

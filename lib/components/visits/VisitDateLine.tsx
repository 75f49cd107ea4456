import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export const VisitDateLine = ({ text, starred }: { text: ReactNode; starred: boolean }) => (
  <View className="flex-row items-center gap-1.5">
    <AppText kind="label" tone="emphasis" className="shrink">
      {text}
    </AppText>
    {starred && (
      <View accessible role="img" aria-label={t({ message: "Starred", context: "said of one visit" })}>
        <Icon name="star" size={18} />
      </View>
    )}
  </View>
);

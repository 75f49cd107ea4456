import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { FLOATING_SHADOW } from "@/config/palette";
import { Heading } from "../ui/AppText";
import { IconButton } from "../ui/Button";

interface Props {
  testID: string;
  heading: string;
  /** Gold is kept for achievements. */
  gold?: boolean;
  footer?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

export const MomentCard = ({ testID, heading, gold, footer, onDismiss, children }: Props) => (
  <View
    role="alert"
    testID={testID}
    className={`shrink gap-2 rounded-card border-2 pb-3 ${gold ? "border-gold bg-gold-tint" : "border-emphasis bg-card"}`}
    style={FLOATING_SHADOW}
  >
    <View className="flex-row items-center pl-3 pt-1">
      <Heading kind="compact" tone={gold ? "gold-ink" : "emphasis"} className="flex-1">
        {heading}
      </Heading>
      <IconButton label={t`Dismiss`} icon="close" look="bare" onPress={onDismiss} />
    </View>
    <ScrollView tabIndex={0} persistentScrollbar>
      <View className="gap-3 px-3 pb-1">{children}</View>
    </ScrollView>
    {footer}
  </View>
);

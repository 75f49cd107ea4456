import { View } from "react-native";
import { useAnnounce } from "@/hooks/useAnnounce";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** What went wrong, beside the thing that it concerns. Nothing without text. */
export function InlineError({ text }: { text: string | undefined }) {
  useAnnounce(text);
  if (!text) return null;
  return (
    <View role="alert" className="flex-row items-start gap-2">
      <Icon name="alert-circle" tone="danger" />
      <AppText kind="label" tone="danger" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

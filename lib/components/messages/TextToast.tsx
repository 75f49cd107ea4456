import { View } from "react-native";
import { FLOATING_SHADOW } from "@/config/palette";
import { useAnnounce } from "@/hooks/useAnnounce";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/Tappable";

export function TextToast({ text, onDismiss }: { text: string; onDismiss: () => void }) {
  useAnnounce(text);
  return (
    <View role="alert">
      <Tappable onPress={onDismiss} className="min-h-12 rounded-card bg-emphasis p-4" style={FLOATING_SHADOW}>
        <AppText tone="on-emphasis">{text}</AppText>
      </Tappable>
    </View>
  );
}

import { ScrollView, View } from "react-native";
import { FLOATING_SHADOW } from "@/config/palette";
import { useAnnounce } from "@/hooks/useAnnounce";
import { explain } from "@/models/errors";
import { removeOffer, showOffer, type Offer } from "@/stores/toastStore";
import { AppText } from "../ui/AppText";
import { Button, IconButton } from "../ui/Button";

async function choose(offer: Offer, { label, run }: Offer["choices"][number]) {
  removeOffer(offer);
  try {
    await run();
  } catch (error) {
    showOffer({ ...offer, text: `${label} did not work. ${explain(error)}` });
  }
}

export function OfferToast({ offer, onDismiss }: { offer: Offer; onDismiss: () => void }) {
  useAnnounce(offer.text);
  return (
    <View role="alert" testID="offer" className="shrink gap-2 rounded-card border-2 border-emphasis bg-card p-3" style={FLOATING_SHADOW}>
      <ScrollView tabIndex={0} persistentScrollbar>
        <AppText>{offer.text}</AppText>
      </ScrollView>
      <View className="flex-row flex-wrap items-center gap-2">
        {offer.choices.map((choice, index) => (
          <Button
            key={choice.label}
            label={choice.label}
            look={index === 0 ? "filled" : "tinted"}
            className="grow"
            onPress={() => void choose(offer, choice)}
          />
        ))}
        <IconButton label="Dismiss" icon="close" look="bare" onPress={onDismiss} />
      </View>
    </View>
  );
}

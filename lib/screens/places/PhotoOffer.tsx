import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { AppText } from "@/components/ui/AppText";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { CHURCH_SITE } from "@/models/places/links";
import { useSettingsStore } from "@/stores/settingsStore";

export function PhotoOffer() {
  if (useSettingsStore(({ placePhotos }) => placePhotos !== "unasked")) return null;
  return (
    <Card>
      <AppText>{`Show photos of the temples? They load from ${CHURCH_SITE}, which sees those requests.`}</AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Show photos" className="grow" onPress={() => changeSettings({ placePhotos: "on" })} />
        <Button label="No thanks" look="tinted" className="grow" onPress={() => changeSettings({ placePhotos: "off" })} />
      </View>
    </Card>
  );
}

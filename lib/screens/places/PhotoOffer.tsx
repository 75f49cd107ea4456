import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/AppText";
import { changeSettings } from "@/hooks/mutations/changeSettings";
import { CHURCH_SITE } from "@/models/places/links";
import { useSettings } from "@/stores/settingsStore";

export function PhotoOffer() {
  if (useSettings(({ placePhotos }) => placePhotos !== "unasked")) return null;
  return (
    <Card>
      <Words>{`Show photos of the temples? They load from ${CHURCH_SITE}, which sees those requests.`}</Words>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Show photos" className="grow" onPress={() => changeSettings({ placePhotos: "on" })} />
        <Button label="No thanks" look="tinted" className="grow" onPress={() => changeSettings({ placePhotos: "off" })} />
      </View>
    </Card>
  );
}

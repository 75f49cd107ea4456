import { t } from "@lingui/core/macro";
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
      <AppText>{t`Show photos of the temples? They load from ${{ site: CHURCH_SITE }}, which sees those requests.`}</AppText>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t`Show photos`} className="grow" onPress={() => changeSettings({ placePhotos: "on" })} />
        <Button label={t`No thanks`} look="tinted" className="grow" onPress={() => changeSettings({ placePhotos: "off" })} />
      </View>
    </Card>
  );
}

import { t } from "@lingui/core/macro";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { openLink } from "@/device/links";
import { mapsLink, phoneLink, websiteLink } from "@/models/places/links";
import type { CataloguePlace } from "@/models/places/place";
import { showToast } from "@/stores/toastStore";

export function QuickLinks({ place }: { place: CataloguePlace }) {
  const links = [
    { label: t`Map`, icon: "navigate-outline", url: mapsLink(place, Platform.OS), failure: t`The maps app could not be opened.` },
    {
      label: t`Call`,
      icon: "call-outline",
      url: phoneLink(place),
      failure: t`The call was not placed. The number is ${{ number: place.phone ?? "" }}.`,
    },
    { label: t`Website`, icon: "globe-outline", url: websiteLink(place), failure: t`The website could not be opened.` },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {links.map(
        ({ label, icon, url, failure }) =>
          url && (
            <Button
              key={icon}
              label={label}
              icon={icon}
              look="tinted"
              className="grow"
              onPress={() => openLink(url).catch(() => showToast(failure))}
            />
          )
      )}
    </View>
  );
}

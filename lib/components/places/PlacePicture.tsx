import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { buildSettings } from "@/config/build";
import { permittedPhoto } from "@/models/places/links";
import type { Place } from "@/models/places/place";
import { useSettingsStore } from "@/stores/settingsStore";
import { CategoryArt } from "./CategoryArt";

/** The drawing lies under the photo, so it shows while the photo loads and if the photo fails. */
export function PlacePicture({ place, className }: { place: Place; className: string }) {
  const churchAllowed = useSettingsStore(({ placePhotos }) => placePhotos === "on");
  const uri = place.own ? null : permittedPhoto(place, buildSettings().feedUrl, churchAllowed);
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <CategoryArt category={place.category} />
      {uri && <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory-disk" accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

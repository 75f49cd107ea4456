import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { buildSettings } from "@/config/build";
import { permittedPhoto } from "@/models/places/links";
import type { Place } from "@/models/places/place";
import { getDrawingSubject } from "@/models/places/wording";
import { useSettingsStore } from "@/stores/settingsStore";
import { CoverPhoto, Thumbnail } from "../visits/Thumbnail";
import { PlaceDrawing } from "./PlaceDrawing";

interface Props {
  place: Place;
  /** One that the user took there, shown if the place has none. */
  ownPhoto?: string;
  large?: boolean;
  className: string;
}

/** The drawing lies under the photo, so it shows while the photo loads and if the photo fails. */
export function PlacePicture({ place, ownPhoto, large, className }: Props) {
  const churchAllowed = useSettingsStore(({ placePhotos }) => placePhotos === "on");
  const uri = place.own ? null : permittedPhoto(place, buildSettings().feedUrl, churchAllowed);
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <PlaceDrawing subject={getDrawingSubject(place)} />
      {!uri && ownPhoto && (large ? <CoverPhoto photo={ownPhoto} /> : <Thumbnail photo={ownPhoto} />)}
      {uri && <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory-disk" accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

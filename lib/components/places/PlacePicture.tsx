import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { buildSettings } from "@/config/build";
import type { Format } from "@/drawings/drawing";
import { permittedPhoto } from "@/models/places/links";
import type { Place } from "@/models/places/place";
import { useSettingsStore } from "@/stores/settingsStore";
import { CoverPhoto, Thumbnail } from "../visits/Thumbnail";
import { PlaceDrawing } from "./PlaceDrawing";

interface Props {
  place: Place;
  /** One that the user took there, shown if the place has none. */
  ownPhoto?: string;
  /** Shows the user's photo even if the place has one. */
  prefersOwn?: boolean;
  format?: Format;
  className: string;
}

/** The drawing lies under the photo, so it shows while the photo loads and if the photo fails. */
export function PlacePicture({ place, ownPhoto, prefersOwn, format = "thumbnail", className }: Props) {
  const churchAllowed = useSettingsStore(({ placePhotos }) => placePhotos === "on");
  const uri = place.own || (prefersOwn && ownPhoto) ? null : permittedPhoto(place, buildSettings().feedUrl, churchAllowed);
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <PlaceDrawing place={place} format={format} />
      {!uri && ownPhoto && (format === "wide" ? <CoverPhoto photo={ownPhoto} /> : <Thumbnail photo={ownPhoto} />)}
      {uri && <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory-disk" accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

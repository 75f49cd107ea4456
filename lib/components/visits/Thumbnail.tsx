import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useStoredPhoto, useThumbnail } from "@/hooks/visits/useVisits";

const Filling = ({ uri }: { uri: string | null | undefined }) =>
  uri && <Image source={{ uri }} recyclingKey={uri} cachePolicy="none" accessibilityLabel="" style={StyleSheet.absoluteFill} />;

/** Each fills its parent with one of the user's photos. */
export const Thumbnail = ({ photo }: { photo: string }) => <Filling uri={useThumbnail(photo)} />;

export const CoverPhoto = ({ photo }: { photo: string }) => <Filling uri={useStoredPhoto(photo)} />;

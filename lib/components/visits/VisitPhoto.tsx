import { Image } from "expo-image";
import { View } from "react-native";
import { useStoredPhoto } from "@/hooks/visits/useVisits";
import type { PhotoChoice } from "@/models/visits/visit";
import { AppText } from "../ui/AppText";

const Framed = ({ uri }: { uri?: string }) => (
  <View className="aspect-[4/3] w-full overflow-hidden rounded-field bg-tint">
    {uri && <Image source={{ uri }} accessible accessibilityLabel="Your photo of this visit" contentFit="contain" style={{ flex: 1 }} />}
  </View>
);

function Stored({ name }: { name: string }) {
  const uri = useStoredPhoto(name);
  return uri === null ? (
    <AppText tone="muted">This visit’s photo is missing from the device. The rest of the visit is safe.</AppText>
  ) : (
    <Framed uri={uri} />
  );
}

export const VisitPhoto = ({ photo }: { photo: NonNullable<PhotoChoice> }) =>
  "picked" in photo ? <Framed uri={photo.picked} /> : <Stored name={photo.stored} />;

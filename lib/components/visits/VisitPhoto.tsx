import { Image } from "expo-image";
import { View } from "react-native";
import { useStoredPhoto } from "@/hooks/visits/useVisits";
import { AppText } from "../ui/AppText";

const Framed = ({ uri }: { uri?: string }) => (
  <View className="aspect-[4/3] w-full overflow-hidden rounded-field bg-tint">
    {uri && <Image source={{ uri }} accessible accessibilityLabel="Your photo of this visit" contentFit="contain" style={{ flex: 1 }} />}
  </View>
);

export function VisitPhoto({ photo }: { photo: string }) {
  const uri = useStoredPhoto(photo);
  return uri === null ? (
    <AppText tone="muted">This visit’s photo is missing from the device. The rest of the visit is safe.</AppText>
  ) : (
    <Framed uri={uri} />
  );
}

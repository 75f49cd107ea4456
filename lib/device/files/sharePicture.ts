import { msg } from "@lingui/core/macro";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export const SHARE_PICTURE_LABEL = msg`Share picture`;

export async function sharePicture(view: View, name: string) {
  // iOS gives a bare path.
  const path = await captureRef(view, { format: "png", fileName: name });
  await shareAsync(path.replace(/^\//, "file:///"), { mimeType: "image/png", UTI: "public.png" });
}

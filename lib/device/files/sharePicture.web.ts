import { msg } from "@lingui/core/macro";
import type { View } from "react-native";
import { download } from "./userFiles.web";

export const SHARE_PICTURE_LABEL = msg`Download picture`;

export async function sharePicture(view: View, name: string) {
  const { captureRef } = await import("react-native-view-shot");
  download(await captureRef(view, { format: "png", result: "data-uri" }), `${name}.png`);
}

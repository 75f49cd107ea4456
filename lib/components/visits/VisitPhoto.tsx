import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { useState } from "react";
import { useStoredPhoto } from "@/hooks/visits/useVisits";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/Tappable";
import { PhotoViewer } from "./PhotoViewer";

/** A taller photo is shown whole within this shape. */
const TALLEST_SHAPE = 3 / 4;

export function VisitPhoto({ photo }: { photo: string }) {
  const uri = useStoredPhoto(photo);
  const [shape, setShape] = useState(4 / 3);
  const [enlarged, setEnlarged] = useState(false);
  if (uri === null)
    return (
      <AppText tone="muted">{t`This visit’s photo is missing from the device. Restoring a backup that has it brings it back.`}</AppText>
    );
  return (
    <>
      <Tappable
        aria-label={t`Enlarge the photo`}
        onPress={() => setEnlarged(true)}
        className="w-full overflow-hidden rounded-field bg-tint"
        style={{ aspectRatio: Math.max(shape, TALLEST_SHAPE) }}
      >
        {uri && (
          <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel={t`Your photo of this visit`}
            contentFit="contain"
            style={{ flex: 1 }}
            onLoad={({ source }) => setShape(source.width / source.height)}
          />
        )}
      </Tappable>
      {uri && enlarged && <PhotoViewer uri={uri} shape={shape} onClose={() => setEnlarged(false)} />}
    </>
  );
}

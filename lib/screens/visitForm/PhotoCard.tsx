import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { PhotoPermissionError, type PhotoOrigin } from "@/device/photos/photoPicker";
import type { FormProps } from "./useVisitForm";

export function PhotoCard({ form: { draft, picking, change } }: FormProps) {
  const pick = (origin: PhotoOrigin) => picking.mutate(origin, { onSuccess: (photo) => photo && change({ photo }) });
  const button = { look: "tinted", className: "grow", disabled: picking.isPending } as const;
  return (
    <Card title={t`Photo`}>
      {draft.photo && <VisitPhoto photo={draft.photo} />}
      <View className="flex-row flex-wrap gap-2">
        <Button {...button} label={t`Take photo`} icon="camera-outline" onPress={() => pick("camera")} />
        <Button {...button} label={t`Choose photo`} icon="images-outline" onPress={() => pick("library")} />
        {draft.photo && <Button {...button} label={t`Remove photo`} look="bare" onPress={() => change({ photo: null })} />}
      </View>
      <InlineError text={picking.problem} />
      {picking.error instanceof PhotoPermissionError && <SystemSettingsButton />}
    </Card>
  );
}

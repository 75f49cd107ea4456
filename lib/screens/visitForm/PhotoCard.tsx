import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { SystemSettingsButton } from "@/components/ui/SystemSettingsButton";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import { PhotoPermissionError, type PhotoOrigin } from "@/device/photos/photoPicker";
import type { usePickPhoto } from "@/hooks/mutations/visits/usePickPhoto";
import type { VisitDraft } from "@/models/visits/visitDraft";

interface Props {
  draft: VisitDraft;
  picking: ReturnType<typeof usePickPhoto>;
  onChange: (photo: string | null) => void;
}

export function PhotoCard({ draft, picking, onChange }: Props) {
  const pick = (source: PhotoOrigin) => picking.mutate({ source, draft }, { onSuccess: (picked) => picked && onChange(picked) });
  return (
    <Card title="Photo">
      {draft.photo && <VisitPhoto photo={draft.photo} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Take photo"
          icon="camera-outline"
          look="tinted"
          className="grow"
          disabled={picking.isPending}
          onPress={() => pick("camera")}
        />
        <Button
          label="Choose photo"
          icon="images-outline"
          look="tinted"
          className="grow"
          disabled={picking.isPending}
          onPress={() => pick("library")}
        />
        {draft.photo && <Button label="Remove photo" look="bare" className="grow" onPress={() => onChange(null)} />}
      </View>
      <InlineError text={picking.problem} />
      {picking.error instanceof PhotoPermissionError && <SystemSettingsButton />}
    </Card>
  );
}

import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Problem } from "@/components/Fields";
import { SystemSettingsButton } from "@/components/SystemSettingsButton";
import { VisitPhoto } from "@/components/VisitPhoto";
import { PhotoPermissionRefusal, type PhotoSource } from "@/device/photoPicker";
import type { usePickPhoto } from "@/hooks/mutations/usePickPhoto";
import type { PhotoChoice } from "@/models/visit";
import type { VisitDraft } from "@/models/visitDraft";

interface Props {
  draft: VisitDraft;
  picking: ReturnType<typeof usePickPhoto>;
  onChange: (photo: PhotoChoice) => void;
}

export function PhotoCard({ draft, picking, onChange }: Props) {
  const pick = (source: PhotoSource) => picking.mutate({ source, draft }, { onSuccess: (picked) => picked && onChange({ picked }) });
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
      <Problem text={picking.problem} />
      {picking.error instanceof PhotoPermissionRefusal && <SystemSettingsButton />}
    </Card>
  );
}

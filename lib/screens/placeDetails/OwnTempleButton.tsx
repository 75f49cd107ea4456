import { t } from "@lingui/core/macro";
import { useState } from "react";
import { PlacePicker } from "@/components/places/PlacePicker";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { useChooseTemple } from "@/hooks/mutations/people/useChooseTemple";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useTempleId } from "@/hooks/places/useTemple";
import { showToast } from "@/stores/toastStore";

export function OwnTempleButton({ placeId }: { placeId: string }) {
  const isOwn = useTempleId() === placeId;
  const choosing = useChooseTemple();
  const [picking, setPicking] = useState(false);
  const places = usePlacesById();
  const choose = (id: string) =>
    choosing.mutate(id, { onSuccess: () => showToast(t`Your temple: ${{ name: places?.get(id)?.name ?? "" }}`) });
  return (
    <>
      <Button
        label={isOwn ? t`Change my temple` : t`Make this my temple`}
        icon="home-outline"
        look="bare"
        onPress={() => (isOwn ? setPicking(true) : choose(placeId))}
      />
      <InlineError text={choosing.problem} />
      <PlacePicker only="temples" open={picking} onClose={() => setPicking(false)} onPick={choose} />
    </>
  );
}

import { t } from "@lingui/core/macro";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Emblem } from "@/components/achievements/Emblem";
import { PlaceDrawing } from "@/components/places/PlaceDrawing";
import { AppText } from "@/components/ui/AppText";
import { BandButton, Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Sheet } from "@/components/ui/Sheet";
import { SHARE_PICTURE_LABEL, sharePicture } from "@/device/files/sharePicture";
import { useWrite } from "@/hooks/mutations/useWrite";
import { usePlace } from "@/hooks/places/usePlaces";
import type { UnlockedAchievement } from "@/models/achievements/status";
import { formatTitle } from "@/models/achievements/wording";
import { formatDate } from "@/models/calendar";

/** Shows the picture first. It holds the emblem, title, date, place and its drawing, and nothing that the user wrote about the visit. */
export function ShareButton({ achievement }: { achievement: UnlockedAchievement }) {
  const [open, setOpen] = useState(false);
  const place = usePlace(achievement.unlock.placeId);
  const picture = useRef<View>(null);
  const sharing = useWrite((view: View) => sharePicture(view, achievement.id), t`The picture was not made.`);
  const footer = (
    <>
      <InlineError text={sharing.problem} />
      <Button
        label={t(SHARE_PICTURE_LABEL)}
        disabled={sharing.isPending}
        onPress={() => picture.current && sharing.mutate(picture.current)}
      />
    </>
  );

  return (
    <>
      <BandButton label={t`Share`} icon="share-outline" onPress={() => setOpen(true)} />
      <Sheet title={t`Share as a picture`} open={open} onClose={() => setOpen(false)} footer={footer}>
        <View ref={picture} collapsable={false} testID="picture" className="bg-gold-tint p-3">
          <View className="items-center gap-1 border border-gold px-2 pb-6">
            <View aria-hidden className="-mx-2 -mb-9 aspect-[2/1] self-stretch">
              {place && <PlaceDrawing place={place} format="wide" />}
            </View>
            <Emblem achievement={achievement} unlocked size={140} />
            <AppText kind="title" className="text-center">
              {formatTitle(achievement)}
            </AppText>
            <AppText kind="control" tone="gold-ink" className="text-center">
              {formatDate(achievement.unlock.date)}
            </AppText>
            <AppText kind="control" tone="muted" className="text-center">
              {achievement.unlock.placeName}
            </AppText>
          </View>
        </View>
      </Sheet>
    </>
  );
}

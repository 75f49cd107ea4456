import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FLOATING_SHADOW } from "@/config/palette";
import type { Point } from "@/models/geo";
import { clearPlaceFilter } from "@/stores/placeListStore";

interface Props {
  /** None when the filter leaves no place anywhere. */
  nearest: Point | undefined;
  onGoTo: (point: Point) => void;
}

export function EmptyMapNotice({ nearest, onGoTo }: Props) {
  return (
    <View className="absolute bottom-8 left-4 right-20 max-w-sm gap-2 rounded-card bg-card p-3" style={FLOATING_SHADOW}>
      <AppText kind="control" aria-live="polite" className="text-center">
        {nearest ? t`No places in view` : t`No places match`}
      </AppText>
      {nearest ? (
        <Button compact label={t`Go to the nearest`} look="tinted" onPress={() => onGoTo(nearest)} />
      ) : (
        <Button compact label={t`Show all places`} look="tinted" onPress={clearPlaceFilter} />
      )}
    </View>
  );
}

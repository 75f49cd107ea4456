import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "./AppText";
import { BandButton } from "./Button";

/** For a screen's band, so that no scrolling hides it: what narrows the screen, and the way back to everything. */
export function ActiveFilter({ names, onClear }: { names: string[]; onClear: () => void }) {
  if (names.length === 0) return null;
  return (
    <View className="flex-row items-center gap-2">
      <AppText testID="active-filter" kind="legend" tone="on-band" numberOfLines={3} className="flex-1 pl-1 !font-strong">
        {names.join(" · ")}
      </AppText>
      <BandButton label={t`Clear filter`} icon="close" onPress={onClear} />
    </View>
  );
}

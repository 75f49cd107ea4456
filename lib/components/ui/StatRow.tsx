import { View } from "react-native";
import { ProgressBar } from "./ProgressBar";
import { AppText } from "./AppText";

interface Props {
  name: string;
  reading: string;
  /** Under the bar. */
  remark?: string;
  bar?: { value: number; of: number };
}

/** A name with its figure, read out as one. */
export function StatRow({ name, reading, remark, bar }: Props) {
  return (
    <View className="gap-1">
      <View accessible role="group" aria-label={`${name}: ${reading}`} className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText className="shrink">{name}</AppText>
          <AppText kind="strong" className="shrink">
            {reading}
          </AppText>
        </View>
        {bar && <ProgressBar {...bar} />}
      </View>
      {remark && (
        <AppText kind="caption" tone="muted">
          {remark}
        </AppText>
      )}
    </View>
  );
}

import { View } from "react-native";
import { ProgressBar } from "./ProgressBar";
import { AppText } from "./AppText";

interface Props {
  name: string;
  reading: string;
  bar?: { value: number; of: number };
}

/** A name with its figure, read out as one. */
export function StatRow({ name, reading, bar }: Props) {
  return (
    <View accessible role="group" aria-label={`${name}: ${reading}`} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText className="shrink">{name}</AppText>
        <AppText kind="strong" className="shrink">
          {reading}
        </AppText>
      </View>
      {bar && <ProgressBar {...bar} />}
    </View>
  );
}

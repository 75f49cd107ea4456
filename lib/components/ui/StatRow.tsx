import { View } from "react-native";
import { ProgressBar } from "./ProgressBar";
import { Words } from "./AppText";

interface Props {
  name: string;
  reading: string;
  bar?: { value: number; of: number };
}

/** A name with its figure, read out as one. */
export function Figure({ name, reading, bar }: Props) {
  return (
    <View accessible role="group" aria-label={`${name}: ${reading}`} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Words className="shrink">{name}</Words>
        <Words kind="strong" className="shrink">
          {reading}
        </Words>
      </View>
      {bar && <ProgressBar {...bar} />}
    </View>
  );
}

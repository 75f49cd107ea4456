import { View } from "react-native";

/** Decorative: the same figures always stand beside it in words. */
export function ProgressBar({ value, of }: { value: number; of: number }) {
  const percent = of > 0 ? Math.min(100, (value * 100) / of) : 0;
  return (
    <View aria-hidden className="h-2.5 w-full overflow-hidden rounded-full bg-line">
      <View className="h-full rounded-full bg-emphasis" style={{ width: `${percent}%`, minWidth: value > 0 ? 10 : 0 }} />
    </View>
  );
}

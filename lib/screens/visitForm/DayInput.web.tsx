import { t } from "@lingui/core/macro";
import { useColorScheme } from "react-native";
import type { DayInputProps } from "./DayInput";

export function DayInput({ value, onChange }: DayInputProps) {
  return (
    <input
      type="date"
      aria-label={t`Date`}
      // Holds the year to four digits.
      max="9999-12-31"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 w-full min-w-0 rounded-field border border-edge bg-card px-3 py-2 font-regular text-[length:min(1.0625rem,8.5vw)] text-ink"
      style={{ colorScheme: useColorScheme() === "dark" ? "dark" : "light" }}
    />
  );
}

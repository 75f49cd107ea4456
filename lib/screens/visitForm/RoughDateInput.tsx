import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { PillToggle } from "@/components/ui/Choices";
import { TextField } from "@/components/ui/TextField";
import { formatMonth, MONTH_NUMBERS } from "@/models/calendar";

/** A year, and a month too if the value has a part for one. */
export function RoughDateInput({ value, onChange }: { value: string; onChange: (date: string) => void }) {
  const [year, month] = value.split("-");
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText>{t`In the year`}</AppText>
        <TextField
          aria-label={t`In the year`}
          inputMode="numeric"
          selectTextOnFocus
          value={year}
          onChangeText={(typed) => onChange(typed.normalize("NFKC").replace(/\D/g, "") + (month === undefined ? "" : `-${month}`))}
          className="min-w-28 flex-1"
        />
      </View>
      {month !== undefined && (
        <PillToggle
          label={t`In the month`}
          options={MONTH_NUMBERS}
          nameOf={formatMonth}
          value={month}
          onChange={(next) => onChange(`${year}-${next}`)}
        />
      )}
    </>
  );
}

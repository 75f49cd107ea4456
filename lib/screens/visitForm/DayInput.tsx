import { t } from "@lingui/core/macro";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { Tappable } from "@/components/ui/Tappable";
import { Icon } from "@/components/ui/Icon";
import { AppText } from "@/components/ui/AppText";
import { getLocale } from "@/config/i18n";
import { formatDateWithWeekday, type Day } from "@/models/calendar";

export interface DayInputProps {
  value: Day;
  onChange: (day: Day) => void;
}

export function DayInput({ value, onChange }: DayInputProps) {
  const [wheelsShown, setWheelsShown] = useState(false);

  const picker = {
    mode: "date",
    // Wheels put the year one flick away. There is no maximum date: the form explains a future one.
    display: "spinner",
    // In UTC both ways, so that the phone's own zone cannot shift the day.
    timeZoneName: "UTC",
    value: new Date(`${value}T12:00:00Z`),
    onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString().slice(0, 10)),
  } as const;

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` at every render.
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setWheelsShown(!wheelsShown);
  }

  return (
    <View>
      <Tappable
        aria-label={t`Date: ${{ date: formatDateWithWeekday(value) }}`}
        onPress={open}
        className="min-h-12 flex-row items-center gap-2 rounded-field border border-edge px-3 py-2"
      >
        <AppText className="flex-1">{formatDateWithWeekday(value)}</AppText>
        <Icon name={wheelsShown ? "chevron-up" : "calendar-outline"} />
      </Tappable>
      {wheelsShown && <DateTimePicker {...picker} locale={getLocale()} testID="date-wheels" style={{ alignSelf: "center" }} />}
    </View>
  );
}

import { memo, startTransition, useDeferredValue, useState } from "react";
import { View } from "react-native";
import type { Period } from "@/models/calendar";
import { Tappable } from "./Tappable";
import { ChoiceRow } from "./Choices";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { AppText } from "./AppText";

interface OptionProps<Value> {
  period: Value;
  label: string;
  chosen: boolean;
  onChoose: (period: Value) => void;
}

function PeriodOption<Value>({ period, onChoose, ...row }: OptionProps<Value>) {
  return <ChoiceRow {...row} onPress={() => onChoose(period)} />;
}

// A lifetime has dozens of years, of which a choice changes two.
const Option = memo(PeriodOption) as typeof PeriodOption;

interface Props<Value> {
  options: Value[];
  value: Value;
  onChange: (period: Value) => void;
  onOpen?: () => void;
  overallName?: string;
}

export function YearPicker<Value extends Period>({ options, value, onChange, onOpen, overallName = "Overall" }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const ticked = useDeferredValue(value);
  const nameOf = (period: Period) => (period === "overall" ? overallName : String(period));

  function show() {
    setOpen(true);
    onOpen?.();
  }

  function choose(period: Value) {
    onChange(period);
    // The new year is drawn before the sheet moves its tick and starts to slide.
    startTransition(() => setOpen(false));
  }

  return (
    <>
      <Tappable
        aria-label={`Year: ${nameOf(value)}`}
        onPress={show}
        className="min-h-12 flex-row items-center gap-1 rounded-full bg-card pl-4 pr-3"
      >
        <AppText kind="strong" tone="emphasis">
          {nameOf(value)}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Tappable>
      <Sheet title="Choose a year" open={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Year">
          {options.map((period) => (
            <Option key={period} period={period} label={nameOf(period)} chosen={period === ticked} onChoose={choose} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

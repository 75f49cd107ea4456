import { t } from "@lingui/core/macro";
import { useRef, useState, type RefObject } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import type { Period } from "@/models/calendar";
import { Tappable } from "./Tappable";
import { ChoiceRow } from "./Choices";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { AppText } from "./AppText";

/** Leaves a row or two above the chosen one. */
const ABOVE_CHOSEN = 96;

interface RowProps<Value> {
  period: Value;
  label: string;
  chosen: boolean;
  list: RefObject<ScrollView | null>;
  onChoose: (period: Value) => void;
}

function YearRow<Value>({ period, label, chosen, list, onChoose }: RowProps<Value>) {
  const scrollHere = ({ nativeEvent }: LayoutChangeEvent) =>
    list.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ABOVE_CHOSEN), animated: false });
  return (
    <View onLayout={chosen ? scrollHere : undefined}>
      <ChoiceRow label={label} chosen={chosen} onPress={() => onChoose(period)} />
    </View>
  );
}

interface Props<Value> {
  options: Value[];
  value: Value;
  onChange: (period: Value) => void;
  onOpen?: () => void;
  overallName?: string;
}

export function YearPicker<Value extends Period>({ options, value, onChange, onOpen, overallName }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const list = useRef<ScrollView>(null);
  const nameOf = (period: Period) => (period === "overall" ? (overallName ?? t`Overall`) : String(period));

  function show() {
    setOpen(true);
    onOpen?.();
  }

  function choose(period: Value) {
    onChange(period);
    setOpen(false);
  }

  return (
    <>
      <Tappable
        aria-label={t`Year: ${{ year: nameOf(value) }}`}
        onPress={show}
        className="min-h-12 flex-row items-center gap-1 rounded-full bg-card pl-4 pr-3"
      >
        <AppText kind="control" tone="emphasis">
          {nameOf(value)}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Tappable>
      <Sheet scrollsItself title={t`Choose a year`} open={open} onClose={() => setOpen(false)}>
        <ScrollView ref={list}>
          <View role="radiogroup" aria-label={t`Year`} className="px-4 pb-5">
            {options.map((period) => (
              <YearRow key={period} period={period} label={nameOf(period)} chosen={period === value} list={list} onChoose={choose} />
            ))}
          </View>
        </ScrollView>
      </Sheet>
    </>
  );
}

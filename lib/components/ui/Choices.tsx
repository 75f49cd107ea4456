import { View } from "react-native";
import { Tappable } from "./Tappable";
import { Icon } from "./Icon";
import { AppText } from "./AppText";

interface PillProps {
  label: string;
  chosen: boolean;
  role: "radio" | "checkbox";
  onPress: () => void;
}

export function Pill({ label, chosen, role, onPress }: PillProps) {
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-12 max-w-full grow flex-row items-center justify-center gap-1 rounded-[26px] px-3 py-1.5 ${chosen ? "bg-emphasis" : "bg-tint"}`}
    >
      {chosen && <Icon name="checkmark" tone="on-emphasis" size={18} />}
      <AppText kind="strong" tone={chosen ? "on-emphasis" : "emphasis"} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}

interface PillToggleProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

export function PillToggle<Value extends string | number>({ label, options, nameOf, value, onChange }: PillToggleProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pill key={option} role="radio" label={nameOf(option)} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </View>
  );
}

type PillChecksProps<Value> = Omit<PillToggleProps<Value>, "value" | "onChange"> & { values: Value[]; onChange: (values: Value[]) => void };

export function PillChecks<Value extends string>({ label, options, nameOf, values, onChange }: PillChecksProps<Value>) {
  const toggle = (option: Value) => onChange(options.filter((one) => values.includes(one) !== (one === option)));
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Pill key={option} role="checkbox" label={nameOf(option)} chosen={values.includes(option)} onPress={() => toggle(option)} />
      ))}
    </View>
  );
}

interface ChoiceRowProps {
  label: string;
  hint?: string;
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One option of a radio group. The hint stays outside the control, so that it is not dimmed with it. */
export function ChoiceRow({ label, hint, chosen, disabled, onPress }: ChoiceRowProps) {
  return (
    <View>
      <Tappable
        role="radio"
        aria-checked={chosen}
        disabled={disabled}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-3 py-1"
      >
        <Icon name={chosen ? "checkmark-circle" : "ellipse-outline"} tone={chosen ? "emphasis" : "edge"} size={26} />
        <AppText kind={chosen ? "strong" : "body"} className="flex-1">
          {label}
        </AppText>
      </Tappable>
      {hint && (
        <AppText kind="caption" tone="muted" className="-mt-1 ml-[38px] pb-2">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the target, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, on, disabled, onChange }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <AppText kind="strong" className="flex-1">
        {label}
      </AppText>
      <View className={`h-8 w-14 justify-center rounded-full px-1 ${on ? "items-end bg-emphasis" : "items-start bg-edge"}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">{on && <Icon name="checkmark" size={16} />}</View>
      </View>
    </Tappable>
  );
}

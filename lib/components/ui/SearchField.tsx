import { t } from "@lingui/core/macro";
import { TextInput, View } from "react-native";
import { usePalette } from "@/hooks/useAppearance";
import { useIsCramped } from "@/hooks/useRoom";
import { IconButton } from "./Button";
import { Icon } from "./Icon";

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onFocus?: () => void;
  onChange: (typed: string) => void;
}

export function SearchField({ label, placeholder, value, onFocus, onChange }: Props) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useIsCramped() ? t`Search` : placeholder}
        placeholderTextColor={usePalette().muted}
        value={value}
        onFocus={onFocus}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className={`min-h-12 rounded-full border border-edge bg-card py-2 pl-11 font-regular text-body text-ink ${value ? "pr-12" : "pr-3"}`}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" tone="muted" />
      </View>
      {value !== "" && (
        <IconButton label={t`Clear search`} icon="close-circle" look="bare" className="absolute right-0" onPress={() => onChange("")} />
      )}
    </View>
  );
}

import { useEffect } from "react";
import { AccessibilityInfo, TextInput, View, type TextInputProps } from "react-native";
import { useLargeText, usePalette } from "@/hooks/useAppearance";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Words } from "./AppText";

export function TextField({ invalid, className = "", ...rest }: TextInputProps & { invalid?: boolean }) {
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      className={`min-h-12 rounded-field border bg-card px-3 py-2 font-regular text-body text-ink ${invalid ? "border-danger" : "border-edge"} ${className}`}
      {...rest}
    />
  );
}

export function SearchField({ value, onChange }: { value: string; onChange: (typed: string) => void }) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label="Search places"
        placeholder={useLargeText() ? "Search" : "Name, city or country"}
        placeholderTextColor={usePalette().muted}
        value={value}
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
        <IconButton label="Clear search" icon="close-circle" look="bare" className="absolute right-0" onPress={() => onChange("")} />
      )}
    </View>
  );
}

/** Speaks the text when it appears or changes. On the web, the element's role does that. */
export function useSpoken(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** What went wrong, beside the thing that it concerns. Nothing without text. */
export function Problem({ text }: { text: string | undefined }) {
  useSpoken(text);
  if (!text) return null;
  return (
    <View role="alert" className="flex-row items-start gap-2">
      <Icon name="alert-circle" tone="danger" />
      <Words kind="label" tone="danger" className="flex-1">
        {text}
      </Words>
    </View>
  );
}

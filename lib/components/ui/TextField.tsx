import { TextInput, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/useAppearance";

export function TextField({ invalid, className = "", ...rest }: TextInputProps & { invalid?: boolean }) {
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      className={`min-h-12 rounded-field border bg-card px-3 py-2 font-regular text-body text-ink ${invalid ? "border-danger" : "border-edge"} ${className}`}
      {...rest}
    />
  );
}

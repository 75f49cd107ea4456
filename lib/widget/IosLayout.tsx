import { ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import { containerBackground, font, foregroundStyle, frame, lineLimit, minimumScaleFactor, tint } from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { PALETTES } from "@/config/palette";
import type { WidgetContent } from "@/models/widgetContent";

type Props = Partial<WidgetContent & { palettes: typeof PALETTES }>;

/** Compiled to a string and run in the widget's own process, where only its arguments and @expo/ui exist. Props can be empty. */
export function IosLayout(props: Props, environment: WidgetEnvironment) {
  "widget";
  const palette = props.palettes?.[environment.colorScheme === "dark" ? "dark" : "light"];
  const line = (text: string | undefined, size: number, weight: "regular" | "semibold", colour = "primary", lines = 1) =>
    text ? (
      <Text modifiers={[font({ size, weight }), foregroundStyle(colour), lineLimit(lines), minimumScaleFactor(0.7)]}>{text}</Text>
    ) : null;

  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: "topLeading" }),
        containerBackground(palette?.card ?? "clear", "widget"),
      ]}
    >
      {line(props.label, 13, "regular", palette?.muted)}
      {/* eslint-disable-next-line lingui/no-unlocalized-strings -- Until the app first runs, this process has no translations. */}
      {line(props.reading ?? "Set a goal", 26, "semibold", palette?.emphasis)}
      {props.hasGoal ? <ProgressView value={(props.percent ?? 0) / 100} modifiers={[tint(palette?.emphasis ?? "primary")]} /> : null}
      <Spacer />
      {line(props.templeName, 14, "semibold", palette?.ink, 2)}
      {line(props.templeDate, 13, "regular", palette?.muted)}
    </VStack>
  );
}

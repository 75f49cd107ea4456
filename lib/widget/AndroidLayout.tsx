import { FlexWidget, TextWidget, type HexColor } from "react-native-android-widget";
import { PALETTES, type Tone } from "@/config/palette";
import type { WidgetContent } from "@/models/widgetContent";

function layout({ hasGoal, label, reading, percent, templeName, templeDate }: WidgetContent, palette: Record<Tone, string>) {
  const colour = (tone: Tone) => palette[tone] as HexColor;
  const line = (text: string, fontSize: number, fontWeight: "400" | "600", tone: Tone) =>
    text ? <TextWidget text={text} maxLines={1} truncate="END" style={{ fontSize, fontWeight, color: colour(tone) }} /> : null;
  const share = (flex: number, tone: Tone) =>
    flex > 0 ? <FlexWidget style={{ flex, width: 0, height: 8, borderRadius: 4, backgroundColor: colour(tone) }} /> : null;

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[label, reading, templeName, templeDate].filter(Boolean).join(". ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        padding: 14,
        borderRadius: 16,
        backgroundColor: colour("card"),
      }}
    >
      {line(label, 14, "400", "muted")}
      {line(reading, 26, "600", "emphasis")}
      {hasGoal ? (
        <FlexWidget
          style={{ width: "match_parent", flexDirection: "row", marginVertical: 6, borderRadius: 4, backgroundColor: colour("line") }}
        >
          {share(percent, "emphasis")}
          {share(100 - percent, "line")}
        </FlexWidget>
      ) : null}
      {line(templeName, 15, "600", "ink")}
      {line(templeDate, 14, "400", "muted")}
    </FlexWidget>
  );
}

export const androidLayouts = (content: WidgetContent) => ({
  light: layout(content, PALETTES.light),
  dark: layout(content, PALETTES.dark),
});

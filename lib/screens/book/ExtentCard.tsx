import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { YearPicker } from "@/components/ui/YearPicker";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { describeVisitFilter } from "@/models/visits/visitList";
import { formatQuoted, formatVisitCount } from "@/models/wording";
import { useVisitListStore } from "@/stores/visitListStore";
import type { useExtent } from "./useExtent";

const EXTENT_NAMES = { all: msg`The whole journal`, year: msg`One year`, selection: msg`The current selection` };

export function ExtentCard({
  extents,
  extent,
  selection,
  years,
  year,
  choose,
  chooseYear,
  count,
}: ReturnType<typeof useExtent> & { count?: number }) {
  const place = usePlacesById()?.get(selection.placeId ?? "");
  const typed = useVisitListStore((state) => state.typed).trim();
  return (
    <Card title={t`Which visits?`} aside={count !== undefined && <AppText tone="muted">{formatVisitCount(count)}</AppText>}>
      <PillToggle label={t`Which visits?`} options={extents} nameOf={(one) => t(EXTENT_NAMES[one])} value={extent} onChange={choose} />
      {extent === "year" && year && (
        <View className="self-start rounded-full border border-edge">
          <YearPicker options={years} value={year} onChange={chooseYear} />
        </View>
      )}
      {extent === "selection" && (
        <AppText tone="muted">
          {[typed && formatQuoted(typed), ...describeVisitFilter(selection, place?.name)].filter(Boolean).join(" · ")}
        </AppText>
      )}
      {count === 0 && <AppText kind="strong">{t`There are no visits to print.`}</AppText>}
    </Card>
  );
}

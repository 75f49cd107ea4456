import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { ORDINANCE_NAMES } from "@/models/visits/visit";
import type { VisitSelection } from "@/models/visits/visitList";
import { pluralize } from "@/models/wording";
import { showOnlyVisits } from "@/stores/visitListStore";

/** Says that the list is narrowed, and how. */
export function SelectionLine({
  selection: { placeId, ordinance, starred, withPhoto, terms },
  total,
}: {
  selection: VisitSelection;
  total: number;
}) {
  const place = usePlacesById()?.get(placeId ?? "");
  const filters = [place?.name, ordinance && ORDINANCE_NAMES[ordinance].many, starred && "Starred", withPhoto && "With a photo"].filter(
    Boolean
  );
  if (filters.length + terms.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-5 pr-2 pt-1">
      <AppText testID="visit-count" kind="caption" tone="muted" aria-live="polite" className="shrink">
        {[`${pluralize(total, "visit")} found`, ...filters].join(" · ")}
      </AppText>
      <Button label="Show all" look="bare" onPress={() => showOnlyVisits()} />
    </View>
  );
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { PlaceRow } from "./PlaceRow";
import { AppText } from "../ui/AppText";
import { placeRoute } from "@/hooks/routes";
import { formatDate } from "@/models/calendar";
import type { Point } from "@/models/geo";
import type { CataloguePlace, Place } from "@/models/places/place";
import { formatFloorArea } from "@/models/places/wording";
import type { PlaceOrder } from "@/models/places/placeList";

interface Props {
  place: Place;
  /** The user's visits there, if any. */
  visited: { photo?: string } | undefined;
  here: Point | null;
  order?: PlaceOrder;
  fact?: string;
  chosen?: boolean;
  onOpen?: (id: string) => void;
}

/** The figure that the list is sorted by, where the row would not otherwise show it. */
function sortedFact({ sizeSqFt, dedicationDate }: CataloguePlace, order?: PlaceOrder) {
  if (order === "size") return sizeSqFt === null ? t`Size not known` : formatFloorArea(sizeSqFt);
  return order === "dedication" && dedicationDate && t`Dedicated ${{ date: formatDate(dedicationDate) }}`;
}

const openPlace = (id: string) => router.push(placeRoute(id));

export function CatalogueRow({ place, visited, here, order, fact, chosen, onOpen = openPlace }: Props) {
  const isVisited = visited !== undefined;
  return (
    <PlaceRow
      testID="place-row"
      place={place}
      from={here}
      ownPhoto={visited?.photo}
      fact={fact ?? (!place.own && sortedFact(place, order))}
      chosen={chosen}
      onPress={() => onOpen(place.id)}
    >
      {isVisited && (
        <AppText kind="label" tone="emphasis">
          ✓ {t({ message: "Visited", context: "one place" })}
        </AppText>
      )}
    </PlaceRow>
  );
}

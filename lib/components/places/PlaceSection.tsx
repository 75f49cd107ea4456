import { View } from "react-native";
import { useVisitsPerPlace } from "@/hooks/places/usePlaces";
import type { Point } from "@/models/geo";
import type { Place } from "@/models/places/place";
import { Heading } from "../ui/AppText";
import { CatalogueRow } from "./CatalogueRow";

/** A few places' rows within a page. */
export function PlaceSection({
  title,
  rows,
  from = null,
}: {
  title?: string;
  rows: { place: Place; fact?: string }[];
  from?: Point | null;
}) {
  const visits = useVisitsPerPlace();
  if (rows.length === 0) return null;
  return (
    <View className="-mx-4">
      {title && <Heading className="px-5 pb-1">{title}</Heading>}
      {rows.map(({ place, fact }) => (
        <CatalogueRow key={place.id} place={place} visited={visits?.get(place.id)} here={from} fact={fact} />
      ))}
    </View>
  );
}

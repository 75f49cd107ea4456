import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { useSetWanted } from "@/hooks/mutations/people/useSetWanted";
import { useVisitsPerPlace } from "@/hooks/places/usePlaces";
import { useToday } from "@/hooks/useToday";
import { getNextDay } from "@/models/calendar";
import type { CataloguePlace } from "@/models/places/place";
import { isWanted } from "@/models/places/placeList";
import { useCurrentPerson } from "@/stores/peopleStore";

export function PlanButtons({ place }: { place: CataloguePlace }) {
  const visits = useVisitsPerPlace() ?? new Map();
  const wanted = isWanted(place.id, useCurrentPerson().wanted, visits);
  const today = useToday();
  const marking = useSetWanted();
  const lastDate = visits.get(place.id)?.lastDate ?? "";
  const from = lastDate >= today ? getNextDay(lastDate) : today;
  return (
    <>
      <View className="-mt-1 flex-row flex-wrap gap-2">
        <Button
          role="checkbox"
          aria-checked={wanted}
          label={t`Want to visit`}
          icon={wanted ? "bookmark" : "bookmark-outline"}
          look={wanted ? "filled" : "tinted"}
          className="grow"
          onPress={() => marking.mutate({ placeId: place.id, from: wanted ? undefined : from })}
        />
        <Button
          label={t`On the way`}
          icon="trail-sign-outline"
          look="tinted"
          className="grow"
          onPress={() => router.push({ pathname: "/way/[id]", params: { id: place.id } })}
        />
      </View>
      <InlineError text={marking.problem} />
    </>
  );
}

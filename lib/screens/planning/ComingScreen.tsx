import { t } from "@lingui/core/macro";
import { PlaceSection } from "@/components/places/PlaceSection";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useToday } from "@/hooks/useToday";
import { formatDate } from "@/models/calendar";
import type { CataloguePlace, Place } from "@/models/places/place";
import { listTempleNews, type Step } from "@/models/places/story";
import { WaitingScreen } from "../WaitingScreen";

const toRow = ({ place, step }: { place: Place; step: Step }) => ({ place, fact: `${step.name} · ${step.detail}` });

export function ComingScreen() {
  const places = usePlacesById();
  const { coming, passed, dedicated } = listTempleNews([...(places?.values() ?? [])], useToday());
  if (!places) return <WaitingScreen title={t`New and coming`} />;
  const describeDedication = ({ dedicationDate }: CataloguePlace) => t`Dedicated ${{ date: formatDate(dedicationDate ?? "") }}`;
  return (
    <ScreenFrame stacked title={t`New and coming`}>
      <Page>
        <PlaceSection title={t`Coming`} rows={coming.map(toRow)} />
        <PlaceSection title={t`Recently dedicated`} rows={dedicated.map((place) => ({ place, fact: describeDedication(place) }))} />
        <PlaceSection title={t`Dates that have passed`} rows={passed.map(toRow)} />
      </Page>
    </ScreenFrame>
  );
}

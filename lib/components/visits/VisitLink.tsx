import { router } from "expo-router";
import { usePlace } from "@/hooks/places/usePlaces";
import { readRoute } from "@/hooks/routes";
import type { Visit } from "@/models/visits/visit";
import { Tappable } from "../ui/Tappable";
import { VisitPreview } from "./VisitPreview";

/** Leads to the visit's page. */
export const VisitLink = ({ visit }: { visit: Visit }) => (
  <Tappable onPress={() => router.navigate(readRoute(visit.id))}>
    <VisitPreview visit={visit} placeName={usePlace(visit.placeId)?.name} />
  </Tappable>
);

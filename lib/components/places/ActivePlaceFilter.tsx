import { describeFilter } from "@/models/places/placeList";
import { arrangePlaces, usePlaceListStore } from "@/stores/placeListStore";
import { ActiveFilter } from "../ui/ActiveFilter";

export const ActivePlaceFilter = () => (
  <ActiveFilter
    names={describeFilter(usePlaceListStore())}
    onClear={() => arrangePlaces({ categories: [], statuses: [], visited: "all" })}
  />
);

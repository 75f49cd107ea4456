import { describeFilter } from "@/models/places/placeList";
import { clearPlaceFilter, usePlaceListStore } from "@/stores/placeListStore";
import { ActiveFilter } from "../ui/ActiveFilter";

export const ActivePlaceFilter = () => <ActiveFilter names={describeFilter(usePlaceListStore())} onClear={clearPlaceFilter} />;

import { Button } from "../ui/Button";
import { PillChecks, PillToggle } from "../ui/Choices";
import { Sheet, type SheetControl } from "../ui/Sheet";
import { Heading } from "../ui/AppText";
import { CATEGORIES, CATEGORY_NAMES, SHOWN_STATUSES, STATUS_NAMES } from "@/models/places/place";
import { VISITED_NAMES, VISITED_STATES } from "@/models/places/placeList";
import { pluralize } from "@/models/wording";
import { arrangePlaces, usePlaceListStore } from "@/stores/placeListStore";

export function PlaceFilterSheet({ matches, ...sheet }: SheetControl & { matches: number }) {
  const { categories, statuses, visited } = usePlaceListStore();
  return (
    <Sheet title="Filter places" {...sheet} footer={<Button label={`Show ${pluralize(matches, "place")}`} onPress={sheet.onClose} />}>
      <Heading kind="strong">Category</Heading>
      <PillChecks
        label="Category"
        options={CATEGORIES}
        nameOf={(category) => CATEGORY_NAMES[category].many}
        values={categories}
        onChange={(next) => arrangePlaces({ categories: next })}
      />
      <Heading kind="strong">Your visits</Heading>
      <PillToggle
        label="Your visits"
        options={VISITED_STATES}
        nameOf={(state) => VISITED_NAMES[state]}
        value={visited}
        onChange={(next) => arrangePlaces({ visited: next })}
      />
      <Heading kind="strong">Status</Heading>
      <PillChecks
        label="Status"
        options={SHOWN_STATUSES}
        nameOf={(status) => STATUS_NAMES[status]}
        values={statuses}
        onChange={(next) => arrangePlaces({ statuses: next })}
      />
    </Sheet>
  );
}

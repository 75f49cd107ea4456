import { View } from "react-native";
import { Button } from "../ui/Button";
import { Pill, PillToggle } from "../ui/Choices";
import { Sheet, type SheetControl } from "../ui/Sheet";
import { Heading } from "../ui/AppText";
import { CATEGORIES, CATEGORY_NAMES, type Category } from "@/models/places/place";
import { VISITED_NAMES, VISITED_STATES } from "@/models/places/placeList";
import { countOf } from "@/models/wording";
import { arrangePlaces, usePlaceListStore } from "@/stores/placeListStore";

export function PlaceFilterSheet({ matches, ...sheet }: SheetControl & { matches: number }) {
  const { categories, visited } = usePlaceListStore();
  const toggle = (category: Category) =>
    arrangePlaces({ categories: CATEGORIES.filter((one) => categories.includes(one) !== (one === category)) });
  return (
    <Sheet title="Filter places" {...sheet}>
      <Heading kind="strong">Category</Heading>
      <View className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => (
          <Pill
            key={category}
            role="checkbox"
            label={CATEGORY_NAMES[category].many}
            chosen={categories.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
      <Heading kind="strong">Your visits</Heading>
      <PillToggle
        label="Your visits"
        options={VISITED_STATES}
        nameOf={(state) => VISITED_NAMES[state]}
        value={visited}
        onChange={(next) => arrangePlaces({ visited: next })}
      />
      <Button label={`Show ${countOf(matches, "place")}`} className="mt-3" onPress={sheet.onClose} />
    </Sheet>
  );
}

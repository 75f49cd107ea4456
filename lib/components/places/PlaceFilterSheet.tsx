import { plural, t } from "@lingui/core/macro";
import { Button } from "../ui/Button";
import { PillChecks, PillToggle } from "../ui/Choices";
import { Sheet, type SheetControl } from "../ui/Sheet";
import { Heading } from "../ui/AppText";
import { CATEGORIES, CATEGORY_NAMES, SHOWN_STATUSES, STATUS_NAMES } from "@/models/places/place";
import { VISITED_NAMES, VISITED_STATES } from "@/models/places/placeList";
import { arrangePlaces, usePlaceListStore } from "@/stores/placeListStore";

export function PlaceFilterSheet({ matches, ...sheet }: SheetControl & { matches: number }) {
  const { categories, statuses, visited } = usePlaceListStore();
  return (
    <Sheet
      title={t`Filter places`}
      {...sheet}
      footer={<Button label={plural(matches, { one: "Show # place", other: "Show # places" })} onPress={sheet.onClose} />}
    >
      <Heading kind="strong">{t`Category`}</Heading>
      <PillChecks
        label={t`Category`}
        options={CATEGORIES}
        nameOf={(category) => t(CATEGORY_NAMES[category].many)}
        values={categories}
        onChange={(next) => arrangePlaces({ categories: next })}
      />
      <Heading kind="strong">{t`Your visits`}</Heading>
      <PillToggle
        label={t`Your visits`}
        options={VISITED_STATES}
        nameOf={(state) => t(VISITED_NAMES[state])}
        value={visited}
        onChange={(next) => arrangePlaces({ visited: next })}
      />
      <Heading kind="strong">{t`Status`}</Heading>
      <PillChecks
        label={t`Status`}
        options={SHOWN_STATUSES}
        nameOf={(status) => t(STATUS_NAMES[status])}
        values={statuses}
        onChange={(next) => arrangePlaces({ statuses: next })}
      />
    </Sheet>
  );
}

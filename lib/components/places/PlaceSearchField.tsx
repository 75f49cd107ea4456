import { t } from "@lingui/core/macro";
import { preparePlaceSearch } from "@/hooks/places/usePlaces";
import { SearchField } from "../ui/SearchField";

export const PlaceSearchField = (props: { value: string; onChange: (typed: string) => void }) => (
  <SearchField onFocus={preparePlaceSearch} label={t`Search places`} placeholder={t`Name, city or country`} {...props} />
);

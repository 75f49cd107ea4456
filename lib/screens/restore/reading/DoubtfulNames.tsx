import { useState } from "react";
import { View } from "react-native";
import { PlacePicker } from "@/components/places/PlacePicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { ShortList } from "@/components/ui/ShortList";
import { usePlacesById } from "@/hooks/places/usePlaces";
import type { ImportPreview } from "@/import/importVisits";
import type { UnmatchedName } from "@/import/toIncoming";
import { pluralize } from "@/models/wording";

const COUNTS_TOWARD_NOTHING = "Its visits will count toward no goal or achievement.";

interface NameProps extends Pick<ImportPreview, "suggestionsFor"> {
  unmatched: UnmatchedName;
  chosenId: string;
  onChoose: (placeId: string) => void;
  onSearch: () => void;
}

function DoubtfulName({ unmatched: { ownPlace, visits }, suggestionsFor, chosenId, onChoose, onSearch }: NameProps) {
  const suggestions = suggestionsFor(ownPlace.name);
  const chosen = usePlacesById()?.get(chosenId);
  const searched = chosen && !suggestions.some(({ id }) => id === chosenId) ? [chosen] : [];
  return (
    <View className="gap-1 border-t border-line pt-3">
      <AppText kind="strong">{`“${ownPlace.name}”, ${pluralize(visits.length, "visit")}`}</AppText>
      <View role="radiogroup" aria-label={ownPlace.name}>
        {[{ ...ownPlace, name: "Keep as a place of my own" }, ...suggestions, ...searched].map(({ id, name }) => (
          <ChoiceRow
            key={id}
            label={name}
            hint={id === ownPlace.id && ownPlace.category === "other" ? COUNTS_TOWARD_NOTHING : undefined}
            chosen={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
      <Button
        label="Find another place"
        aria-label={`Find another place for ${ownPlace.name}`}
        icon="search"
        look="bare"
        onPress={onSearch}
      />
    </View>
  );
}

interface Props {
  preview: ImportPreview;
  choices: Record<string, string>;
  onChoose: (ownId: string, placeId: string) => void;
}

export function DoubtfulNames({ preview, choices, onChoose }: Props) {
  const [searchingFor, setSearchingFor] = useState<string | null>(null);
  const names = preview.unmatched.filter(({ doubtful }) => doubtful);
  if (names.length === 0) return null;

  function renderName(unmatched: UnmatchedName) {
    const { id } = unmatched.ownPlace;
    return (
      <DoubtfulName
        key={id}
        unmatched={unmatched}
        suggestionsFor={preview.suggestionsFor}
        chosenId={choices[id] ?? unmatched.placeId}
        onChoose={(placeId) => onChoose(id, placeId)}
        onSearch={() => setSearchingFor(id)}
      />
    );
  }

  return (
    <Card title={`${pluralize(names.length, "name")} to check`}>
      <AppText tone="muted">The app is not sure which places these are. Their visits are added either way.</AppText>
      <ShortList items={names} render={renderName} />
      <PlacePicker
        open={searchingFor !== null}
        onClose={() => setSearchingFor(null)}
        onPick={(placeId) => searchingFor && onChoose(searchingFor, placeId)}
      />
    </Card>
  );
}

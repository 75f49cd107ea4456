import { plural, t } from "@lingui/core/macro";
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
import { formatQuoted, formatVisitCount } from "@/models/wording";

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
      <AppText kind="strong">{`${formatQuoted(ownPlace.name)}, ${formatVisitCount(visits.length)}`}</AppText>
      <View role="radiogroup" aria-label={ownPlace.name}>
        {[{ ...ownPlace, name: t`Keep as a place of my own` }, ...suggestions, ...searched].map(({ id, name }) => (
          <ChoiceRow
            key={id}
            label={name}
            hint={id === ownPlace.id && ownPlace.category === "other" ? t`Its visits will count toward no goal or achievement.` : undefined}
            chosen={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
      <Button
        label={t`Find another place`}
        aria-label={t`Find another place for ${{ name: ownPlace.name }}`}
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
  const count = names.length;
  if (count === 0) return null;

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
    <Card title={plural(count, { one: "# name to check", other: "# names to check" })}>
      <AppText tone="muted">{t`The app is not sure which places these are. Their visits are added either way.`}</AppText>
      <ShortList items={names} render={renderName} />
      <PlacePicker
        open={searchingFor !== null}
        onClose={() => setSearchingFor(null)}
        onPick={(placeId) => searchingFor && onChoose(searchingFor, placeId)}
      />
    </Card>
  );
}

import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { useSaveOwnPlace } from "@/hooks/mutations/places/useSaveOwnPlace";
import { guessOwnCategory } from "@/models/places/ownPlaces";
import { CATEGORY_NAMES, OWN_CATEGORIES, type OwnPlace } from "@/models/places/place";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { PillToggle } from "../ui/Choices";
import { InlineError } from "../ui/InlineError";
import { TextField } from "../ui/TextField";

interface Props {
  /** With only a name, the place is new. Its category then follows the name until the user chooses one. */
  place: Pick<OwnPlace, "name"> & Partial<OwnPlace>;
  onSaved: (id: string) => void;
}

export function OwnPlaceForm({ place, onSaved }: Props) {
  const [name, setName] = useState(place.name);
  const [chosenCategory, setChosenCategory] = useState(place.category);
  const category = chosenCategory ?? guessOwnCategory(name);
  const saving = useSaveOwnPlace();
  return (
    <View className="gap-3">
      <AppText kind="strong">{t`Name`}</AppText>
      <TextField aria-label={t`Name`} autoCapitalize="words" value={name} invalid={saving.isError} onChangeText={setName} />
      <AppText kind="strong">{t`Counts as`}</AppText>
      <PillToggle
        label={t`Counts as`}
        options={OWN_CATEGORIES}
        nameOf={(option) => t(CATEGORY_NAMES[option].one)}
        value={category}
        onChange={setChosenCategory}
      />
      <AppText kind="caption" tone="muted">
        {t`Visits to an “Other” place stay in your journal, and count toward no total, goal or achievement.`}
      </AppText>
      <InlineError text={saving.problem} />
      <Button
        label={t`Save place`}
        disabled={saving.isPending}
        onPress={() => saving.mutate({ id: place.id, name, category }, { onSuccess: (id) => onSaved(id) })}
      />
    </View>
  );
}

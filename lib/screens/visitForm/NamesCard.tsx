import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Choices";
import { TextField } from "@/components/ui/TextField";
import { useNames } from "@/hooks/useNames";
import type { VisitName } from "@/models/names/names";
import { nameOrdinance, ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { readCount } from "@/models/visits/visitDraft";
import type { FormProps } from "./useVisitForm";

const MOST_SUGGESTIONS = 3;

const BLANK: VisitName = { name: "", ordinance: null };

function Suggestions({ typed, onPick }: { typed: string; onPick: (name: string) => void }) {
  const earlier = useNames(typed, MOST_SUGGESTIONS)?.names.filter(({ name }) => name !== typed) ?? [];
  if (earlier.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {earlier.map(({ key, name }) => (
        <Button key={key} label={name} look="tinted" onPress={() => onPick(name)} />
      ))}
    </View>
  );
}

export function NamesCard({ form: { draft, change } }: FormProps) {
  const [focused, setFocused] = useState<number>();
  const rows = draft.names.length > 0 ? draft.names : [BLANK];
  const changeRow = (index: number, patch: Partial<VisitName>) =>
    change({ names: rows.map((row, at) => (at === index ? { ...row, ...patch } : row)) });

  function addRow() {
    setFocused(rows.length);
    change({ names: [...rows, BLANK] });
  }

  function renderRow({ name, ordinance }: VisitName, index: number) {
    const number = index + 1;
    const kinds = ORDINANCE_TYPES.filter((type) => readCount(draft.ordinances[type]) > 0 || type === ordinance);
    return (
      <View key={index} testID="name-entry" className="gap-2">
        <View className="flex-row items-center gap-1">
          <TextField
            aria-label={t`Name ${number}`}
            placeholder={t`For whom`}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={index === focused}
            value={name}
            onFocus={() => setFocused(index)}
            onChangeText={(typed) => changeRow(index, { name: typed })}
            className="min-w-0 flex-1"
          />
          {(name !== "" || index > 0) && (
            <IconButton
              label={t`Remove name ${number}`}
              icon="close"
              look="bare"
              onPress={() => change({ names: rows.filter((_, at) => at !== index) })}
            />
          )}
        </View>
        {index === focused && name.trim() !== "" && <Suggestions typed={name} onPick={(picked) => changeRow(index, { name: picked })} />}
        {name !== "" && kinds.length > 1 && (
          <View role="radiogroup" aria-label={t`Ordinance for ${name}`} className="flex-row flex-wrap gap-2">
            {kinds.map((type) => (
              <Pill
                key={type}
                role="radio"
                label={nameOrdinance(type)}
                chosen={type === ordinance}
                onPress={() => changeRow(index, { ordinance: type === ordinance ? null : type })}
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return (
    <Card title={t`Names`}>
      {rows.map(renderRow)}
      {rows.at(-1)?.name !== "" && <Button label={t`Add another name`} icon="add" look="bare" className="-my-2" onPress={addRow} />}
    </Card>
  );
}

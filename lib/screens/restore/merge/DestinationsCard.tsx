import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { TextField } from "@/components/ui/TextField";
import type { Destination, Destinations, Part } from "@/models/merge/destinations";
import type { MergeChoices } from "@/models/merge/planMerge";
import { formatJournalName, problemWithName, type Person } from "@/models/people/person";
import { formatVisitCount } from "@/models/wording";
import { usePeopleStore } from "@/stores/peopleStore";
import type { MergeState } from "./mergeState";

const nameNewPerson = ({ person }: Part, names: MergeChoices["names"]) => names[person.id] ?? person.name;

/** What must be answered before anything is written. */
export function findObstacle(parts: Part[], names: MergeChoices["names"], people: Person[]) {
  if (parts.some(({ isUndecided }) => isUndecided)) return t`Choose whose journal this goes to.`;
  const added = parts.filter(({ destination }) => destination === "new").map((part) => ({ name: nameNewPerson(part, names) }));
  return added.map(({ name }, index) => problemWithName(name, [...people, ...added.slice(0, index)])).find(Boolean);
}

interface Props {
  merge: MergeState;
  answers: Destinations;
  onAnswer: (answers: Destinations) => void;
}

function PartChoice({ part, merge: { choices, setChoices }, answers, onAnswer }: Props & { part: Part }) {
  const people = usePeopleStore();
  const [open, setOpen] = useState(
    part.isUndecided || (part.destination === "new" && problemWithName(part.person.name, people) !== undefined)
  );
  const { id, name } = part.person;
  const chosen = answers[id] ?? (part.isUndecided ? undefined : part.destination);
  const newName = nameNewPerson(part, choices.names);
  const here = people.find((person) => person.id === chosen);
  const count = part.visits;
  const source = name ? plural(count, { one: `# visit of ${name}`, other: `# visits of ${name}` }) : formatVisitCount(count);
  const choose = (destination: Destination) => onAnswer({ ...answers, [id]: destination });

  return (
    <View testID="destination" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText kind="caption" tone="muted">
            {source}
          </AppText>
          {!open && <AppText kind="strong">{here ? formatJournalName(here) : t`A new family member, ${newName}`}</AppText>}
        </View>
        {!open && (
          <Button label={t`Change`} aria-label={t`Change whose journal gets ${source}`} look="tinted" onPress={() => setOpen(true)} />
        )}
      </View>
      {open && (
        <View role="radiogroup" aria-label={source}>
          {people.map((person) => (
            <ChoiceRow key={person.id} label={formatJournalName(person)} chosen={person.id === chosen} onPress={() => choose(person.id)} />
          ))}
          <ChoiceRow label={t`A new family member`} chosen={chosen === "new"} onPress={() => choose("new")} />
        </View>
      )}
      {open && chosen === "new" && (
        <TextField
          aria-label={t`Name`}
          placeholder={t`Name`}
          autoCapitalize="words"
          value={newName}
          onChangeText={(typed) => setChoices({ ...choices, names: { ...choices.names, [id]: typed } })}
        />
      )}
    </View>
  );
}

export function DestinationsCard(props: Props) {
  const { parts } = props.merge.preview.comparison;
  return (
    <Card title={t`Whose journal?`}>
      {parts.some(({ isUndecided }) => isUndecided) && <AppText tone="muted">{t`The app cannot tell whose visits these are.`}</AppText>}
      {parts.map((part) => (
        <PartChoice key={part.person.id} part={part} {...props} />
      ))}
    </Card>
  );
}

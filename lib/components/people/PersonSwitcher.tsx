import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { formatPerson, type PersonId } from "@/models/people/person";
import { switchPerson, useCurrentPerson, usePeopleStore } from "@/stores/peopleStore";
import { AppText } from "../ui/AppText";
import { ChoiceRow } from "../ui/Choices";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Tappable } from "../ui/Tappable";

/** For a screen's band: whose journal this is. Nothing for someone alone. */
export function PersonSwitcher() {
  const people = usePeopleStore();
  const current = useCurrentPerson();
  const [open, setOpen] = useState(false);
  if (people.length < 2) return null;

  function choose(id: PersonId) {
    switchPerson(id);
    setOpen(false);
  }

  return (
    <>
      <Tappable
        testID="person-switcher"
        aria-label={t`${{ name: formatPerson(current) }}. Switch person`}
        onPress={() => setOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-[22px] bg-card px-3"
      >
        <Icon name="person-circle" size={24} />
        <AppText kind="control" tone="emphasis" className="shrink">
          {formatPerson(current)}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Tappable>
      <Sheet title={t`Whose journal?`} open={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t`Whose journal?`}>
          {people.map((person) => (
            <ChoiceRow key={person.id} label={formatPerson(person)} chosen={person.id === current.id} onPress={() => choose(person.id)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { Platform, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { LinkRow } from "@/components/ui/LinkRow";
import { NameSheet } from "@/components/ui/NameSheet";
import { useAddPerson } from "@/hooks/mutations/people/useAddPerson";
import { findPerson, formatPerson, type Person, type PersonId } from "@/models/people/person";
import { useChosenPeopleStore, usePeopleStore } from "@/stores/peopleStore";
import { showToast } from "@/stores/toastStore";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { refreshWidget } from "@/widget/refresh";

function AddPersonButton() {
  const [open, setOpen] = useState(false);
  const adding = useAddPerson();

  function added({ name }: Person) {
    setOpen(false);
    showToast(t`${name} has a journal now. Switch between journals at the top of Summary or Visits.`);
  }

  return (
    <>
      <Button label={t`Add a family member`} icon="person-add-outline" look="tinted" onPress={() => setOpen(true)} />
      <NameSheet
        title={t`Add a family member`}
        hint={t`Each person has their own visits, goals and achievements.`}
        saveLabel={t`Add`}
        open={open}
        onClose={() => setOpen(false)}
        saving={adding}
        onSave={(name) => adding.mutate(name, { onSuccess: added })}
      />
    </>
  );
}

function WidgetChoice({ people }: { people: Person[] }) {
  const widgetId = useChosenPeopleStore((state) => state.widgetId);
  const choose = (id: PersonId) => runIgnoringErrors(() => useChosenPeopleStore.save({ widgetId: id }).finally(refreshWidget));
  return (
    <>
      <AppText kind="strong">{t`The widget shows`}</AppText>
      <PillToggle
        label={t`The widget shows`}
        options={people.map(({ id }) => id)}
        nameOf={(id) => formatPerson(findPerson(people, id))}
        value={findPerson(people, widgetId).id}
        onChange={(id) => void choose(id)}
      />
    </>
  );
}

export function FamilyCard() {
  const people = usePeopleStore();
  const isFamily = people.length > 1;
  return (
    <Card title={isFamily ? t`Family` : undefined}>
      {isFamily && (
        <View>
          {people.map((person) => (
            <LinkRow
              key={person.id}
              label={formatPerson(person)}
              icon="person-circle"
              onPress={() => router.navigate({ pathname: "/person/[id]", params: { id: person.id } })}
            />
          ))}
        </View>
      )}
      <AddPersonButton />
      {isFamily && Platform.OS !== "web" && <WidgetChoice people={people} />}
    </Card>
  );
}

import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Choices";
import { Sheet } from "@/components/ui/Sheet";
import { newId } from "@/device/ids";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import { formatJournalName, formatPerson, type Person, type PersonId } from "@/models/people/person";
import { NO_ORDINANCES, sumOfOrdinances } from "@/models/visits/ordinances";
import { readOrdinances, typeOrdinances } from "@/models/visits/visitDraft";
import type { Visitor } from "@/models/visits/visitors";
import { useCurrentPerson, usePeopleStore } from "@/stores/peopleStore";
import type { ActionProps } from "./useFormActions";
import type { FormProps } from "./useVisitForm";

function WhoWent({ form: { visitors, habits, place, changeVisitors }, people }: FormProps & { people: Person[] }) {
  const startCounts = (personId: PersonId) =>
    typeOrdinances((place?.category === "temple" && habits?.get(personId)?.usual) || NO_ORDINANCES);
  const hasGone = (id: PersonId) => visitors.some(({ personId }) => personId === id);

  function toggle(personId: PersonId) {
    if (hasGone(personId)) return changeVisitors((all) => all.filter((visitor) => visitor.personId !== personId));
    const added = { id: newId(), personId, ordinances: startCounts(personId) };
    // Once it is an outing, the first starts from their usual too, unless they have counted already.
    const start = (first: Visitor) =>
      sumOfOrdinances(readOrdinances(first.ordinances)) === 0 ? { ...first, ordinances: startCounts(first.personId) } : first;
    changeVisitors((all) => [...(all.length === 1 ? all.map(start) : all), added]);
  }

  return (
    <Card title={t`Who went?`}>
      <View role="group" aria-label={t`Who went?`} className="flex-row flex-wrap gap-2">
        {people.map((person) => (
          <Pill
            key={person.id}
            role="checkbox"
            label={formatPerson(person)}
            chosen={hasGone(person.id)}
            onPress={() => toggle(person.id)}
          />
        ))}
      </View>
    </Card>
  );
}

function WhoseVisit({ form: { review }, actions: { busy, handOver }, people }: ActionProps & { people: Person[] }) {
  const owner = useCurrentPerson();
  const [open, setOpen] = useState(false);
  const { closeThen, onGone } = useAfterSheet(() => setOpen(false));

  function renderChoices(person: Person) {
    const name = formatPerson(person);
    return (
      <View key={person.id} className="flex-row flex-wrap gap-2">
        <Button label={t`Copy to ${name}`} look="tinted" className="grow" onPress={() => closeThen(() => handOver("copy", person))} />
        <Button label={t`Move to ${name}`} look="tinted" className="grow" onPress={() => closeThen(() => handOver("move", person))} />
      </View>
    );
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-between !py-2">
      <AppText kind="strong" className="shrink">
        {formatJournalName(owner)}
      </AppText>
      <Button label={t`Copy or move`} look="tinted" disabled={busy || !review.visits} onPress={() => setOpen(true)} />
      <Sheet title={t`Copy or move`} open={open} onClose={() => setOpen(false)} onGone={onGone}>
        <AppText tone="muted">{t`A copy leaves this visit where it is. A move takes it out of this journal.`}</AppText>
        {people.filter(({ id }) => id !== owner.id).map(renderChoices)}
      </Sheet>
    </Card>
  );
}

/** Whose visit this is. Nothing for someone alone. */
export function VisitorsCard({ form, actions }: ActionProps) {
  const people = usePeopleStore();
  if (people.length < 2) return null;
  return form.stored ? <WhoseVisit form={form} actions={actions} people={people} /> : <WhoWent form={form} people={people} />;
}

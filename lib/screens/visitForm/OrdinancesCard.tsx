import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { findPerson, formatPerson } from "@/models/people/person";
import { ORDINANCE_TYPES, type OrdinanceType } from "@/models/visits/ordinances";
import { readCount } from "@/models/visits/visitDraft";
import type { Visitor } from "@/models/visits/visitors";
import { usePeopleStore } from "@/stores/peopleStore";
import { Stepper } from "./Stepper";
import type { FormProps } from "./useVisitForm";

function Counts({ form: { habits, changeVisitors }, visitor: { personId, ordinances } }: FormProps & { visitor: Visitor }) {
  // A kind that has been on show stays, even when its count returns to zero.
  const [shown, setShown] = useState<readonly OrdinanceType[]>(habits?.get(personId)?.kinds ?? ORDINANCE_TYPES);
  const kinds = ORDINANCE_TYPES.filter((type) => shown.includes(type) || readCount(ordinances[type]) !== 0);
  if (kinds.length > shown.length) setShown(kinds);

  const changeCount = (type: OrdinanceType, typed: string) =>
    changeVisitors((all) =>
      all.map((one) => (one.personId === personId ? { ...one, ordinances: { ...one.ordinances, [type]: typed } } : one))
    );

  return (
    <>
      {kinds.map((type) => (
        <Stepper key={type} type={type} typed={ordinances[type]} onChange={changeCount} />
      ))}
      {kinds.length < ORDINANCE_TYPES.length && (
        <Button
          label={kinds.length > 0 ? t`Other ordinances` : t`Add ordinances`}
          icon="chevron-down"
          look="bare"
          className="-my-2"
          onPress={() => setShown(ORDINANCE_TYPES)}
        />
      )}
    </>
  );
}

export function OrdinancesCard({ form }: FormProps) {
  const people = usePeopleStore();
  const { visitors, place, review } = form;
  const atTemple = place?.category === "temple";
  if (!atTemple && !review.ordinanceHint) return null;

  function renderCounts(visitor: Visitor) {
    const name = visitors.length > 1 ? formatPerson(findPerson(people, visitor.personId)) : undefined;
    return (
      <View key={visitor.personId} role="group" aria-label={name} className={`gap-2 ${name ? "border-t border-line pt-3" : ""}`}>
        {name && (
          <AppText kind="strong" tone="emphasis">
            {name}
          </AppText>
        )}
        <Counts form={form} visitor={visitor} />
      </View>
    );
  }

  return (
    <Card title={t`Ordinances`}>
      {atTemple && visitors.map(renderCounts)}
      {review.ordinanceHint && <AppText tone="muted">{review.ordinanceHint}</AppText>}
    </Card>
  );
}

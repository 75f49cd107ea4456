import { plural, t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MadeFileNote } from "@/components/backup/MadeFileNote";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { NameSheet } from "@/components/ui/NameSheet";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Sheet } from "@/components/ui/Sheet";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import { useMakeFile } from "@/hooks/backup/useMakeFile";
import { useRemovePerson } from "@/hooks/mutations/people/useRemovePerson";
import { useRenamePerson } from "@/hooks/mutations/people/useRenamePerson";
import { goBack } from "@/hooks/routes";
import { useAfterSheet } from "@/hooks/useAfterSheet";
import { useRead } from "@/hooks/useRead";
import { visitsPerYearQuery } from "@/hooks/visits/useVisits";
import { formatJournalName, formatPerson, type Person } from "@/models/people/person";
import { sumVisits } from "@/models/visits/visitList";
import { formatVisitCount } from "@/models/wording";
import { useIsFamily, usePeopleStore } from "@/stores/peopleStore";
import { NotFoundScreen } from "./NotFoundScreen";

function RemoveButton({ person, count, onBackUp }: { person: Person; count: number; onBackUp: () => void }) {
  const removing = useRemovePerson();
  const [asking, setAsking] = useState(false);
  const { closeThen, onGone } = useAfterSheet(() => setAsking(false));
  const remove = () => void removing.mutateAsync(person.id).then(goBack, console.warn);
  const answers = (
    <>
      {count > 0 && <Button compact label={t`Back up first`} onPress={() => closeThen(onBackUp)} />}
      <Button compact label={t`Remove`} look="danger" onPress={() => closeThen(remove)} />
    </>
  );
  return (
    <>
      <InlineError text={removing.problem} />
      <Button
        label={t`Remove this journal`}
        icon="trash-outline"
        look="danger"
        disabled={removing.isPending}
        onPress={() => setAsking(true)}
      />
      <Sheet title={t`Remove this journal?`} open={asking} onClose={() => setAsking(false)} onGone={onGone} footer={answers}>
        <AppText kind="strong">{formatJournalName(person)}</AppText>
        {count > 0 && (
          <AppText>
            {plural(count, {
              one: "Its # visit will go from this device, with its photos, goals and achievements.",
              other: "Its # visits will go from this device, with its photos, goals and achievements.",
            })}
          </AppText>
        )}
      </Sheet>
    </>
  );
}

function PersonPage({ person }: { person: Person }) {
  const years = useRead(visitsPerYearQuery(person.id)).data;
  const isFamily = useIsFamily();
  const [naming, setNaming] = useState(false);
  const renaming = useRenamePerson();
  const maker = useMakeFile();
  const backUp = () => maker.start({ kind: "backup", personId: person.id });
  return (
    <Page>
      <Card title={formatPerson(person)} aside={years && <AppText tone="muted">{formatVisitCount(sumVisits(years))}</AppText>}>
        <Button label={t`Rename`} icon="create-outline" look="tinted" onPress={() => setNaming(true)} />
        <NameSheet
          title={t`Rename`}
          initial={person.name}
          saveLabel={t`Save name`}
          open={naming}
          onClose={() => setNaming(false)}
          saving={renaming}
          onSave={(name) => renaming.mutate({ id: person.id, name }, { onSuccess: () => setNaming(false) })}
        />
      </Card>
      <Card title={t`Backup`}>
        <AppText tone="muted">{t`This file holds nobody else’s visits, so it can go to their own phone. Restoring it here later brings in what is new.`}</AppText>
        {maker.making.isPending ? (
          <WorkInProgress label={t`Making the backup`} work={maker.making} />
        ) : (
          <Button label={t`Back up this journal`} icon="archive-outline" look="tinted" onPress={backUp} />
        )}
        <MadeFileNote {...maker} />
        <InlineError text={maker.problem} />
      </Card>
      {years && isFamily && <RemoveButton person={person} count={sumVisits(years)} onBackUp={backUp} />}
    </Page>
  );
}

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = usePeopleStore((people) => people.find((one) => one.id === id));
  if (!person) return <NotFoundScreen />;
  return (
    <ScreenFrame stacked title={t`Family`}>
      <PersonPage person={person} />
    </ScreenFrame>
  );
}

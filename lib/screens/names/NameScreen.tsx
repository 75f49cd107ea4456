import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { NameSheet } from "@/components/ui/NameSheet";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { ShortList } from "@/components/ui/ShortList";
import { VisitLink } from "@/components/visits/VisitLink";
import { useRenameName } from "@/hooks/mutations/useRenameName";
import { useVisitsNaming } from "@/hooks/useNames";
import { toNameKey } from "@/models/names/names";
import { NotFoundScreen } from "../NotFoundScreen";

export function NameScreen() {
  const key = useLocalSearchParams<{ id: string }>().id;
  const visits = useVisitsNaming(key);
  const [naming, setNaming] = useState(false);
  const renaming = useRenameName();
  const name = visits?.flatMap(({ names }) => names).find((one) => toNameKey(one.name) === key)?.name;

  function follow(id: string) {
    router.setParams({ id });
    setNaming(false);
  }

  if (visits && !name && !naming) return <NotFoundScreen />;
  return (
    <ScreenFrame stacked title={t`Name`}>
      <Page>
        <Card title={name}>
          <Button label={t`Rename`} icon="create-outline" look="tinted" onPress={() => setNaming(true)} />
        </Card>
        <ShortList
          items={visits ?? []}
          render={(visit) => (
            <Card key={visit.id}>
              <VisitLink visit={visit} />
            </Card>
          )}
        />
      </Page>
      <NameSheet
        title={t`Rename`}
        hint={t`It changes in every visit. Giving it the spelling of another name joins the two.`}
        initial={name}
        saveLabel={t`Save name`}
        open={naming}
        onClose={() => setNaming(false)}
        saving={renaming}
        onSave={(typed) => renaming.mutate({ key, typed }, { onSuccess: follow })}
      />
    </ScreenFrame>
  );
}

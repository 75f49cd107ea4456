import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { InlineError } from "@/components/ui/InlineError";
import { Placeholder } from "@/components/ui/Placeholder";
import { StatRow } from "@/components/ui/StatRow";
import { useSetAside, useSetAsideTimes } from "@/hooks/backup/useSetAside";
import { formatMoment } from "@/models/calendar";
import { formatCount } from "@/models/wording";

const wordQuestion = () => ({
  title: t`Erase this old journal?`,
  message: t`The visits and photos that only it holds will be gone for good. The journal that you use now is not changed.`,
  confirmLabel: t`Erase for good`,
  cancelLabel: t`Keep the journal`,
});

function SetAsideJournal({ setAsideAt }: { setAsideAt: number }) {
  const { snapshot, missing, bringingBack, erasing } = useSetAside(setAsideAt);
  const busy = snapshot === undefined || bringingBack.isPending || erasing.isPending;
  const title = t`Set aside on ${{ moment: formatMoment(new Date(setAsideAt)) }}`;
  return (
    <View role="group" aria-label={title} testID="set-aside" className="gap-3 border-t border-line pt-3">
      <AppText kind="strong">{title}</AppText>
      {snapshot === undefined && <Placeholder blocks={1} />}
      {snapshot === null && <AppText>{t`Nothing in it can be read.`}</AppText>}
      {snapshot && missing !== undefined && (
        <>
          <StatRow name={t`Visits in it`} reading={formatCount(snapshot.visits.length)} />
          <StatRow name={t`Not in your journal`} reading={formatCount(missing)} />
          <Button label={t`Bring back`} look="tinted" disabled={busy} onPress={() => bringingBack.mutate(snapshot)} />
        </>
      )}
      <ConfirmButton
        label={t`Erase`}
        look="danger"
        disabled={busy}
        question={wordQuestion()}
        onConfirm={() => erasing.mutate(setAsideAt)}
      />
      <InlineError text={bringingBack.problem ?? erasing.problem} />
    </View>
  );
}

export function SetAsideCard() {
  const times = useSetAsideTimes();
  if (times.length === 0) return null;
  return (
    <Card title={t`Journals set aside`}>
      <AppText tone="muted">
        {t`These were kept when a journal’s file was damaged or lost. Bringing one back adds what your journal lacks.`}
      </AppText>
      {times.map((setAsideAt) => (
        <SetAsideJournal key={setAsideAt} setAsideAt={setAsideAt} />
      ))}
    </Card>
  );
}

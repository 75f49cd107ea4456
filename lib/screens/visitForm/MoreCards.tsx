import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { useUnusedTitles } from "@/hooks/visits/useVisits";
import { extrasUsedBy, ONCE_IN_A_LIFE, RECURRING_TITLES } from "@/models/visits/habits";
import { describeTimeServed, readTimeServed } from "@/models/visits/timeServed";
import type { StoredVisit } from "@/models/visits/visit";
import { readDraft } from "@/models/visits/visitDraft";
import { NamesCard } from "./NamesCard";
import type { FormProps } from "./useVisitForm";

function SuggestedTitles({ onPick }: { onPick: (title: string) => void }) {
  const unused = useUnusedTitles(ONCE_IN_A_LIFE.map((title) => t(title)));
  return (
    <View className="flex-row flex-wrap gap-2">
      {unused &&
        [...unused, ...RECURRING_TITLES.map((title) => t(title))].map((title) => (
          <Button key={title} label={title} look="tinted" className="grow" onPress={() => onPick(title)} />
        ))}
    </View>
  );
}

const TitleCard = ({ form: { draft, review, change } }: FormProps) => (
  <Card title={t`Title`}>
    <TextField
      aria-label={t`Title`}
      placeholder={t`The occasion`}
      value={draft.title}
      invalid={review.problems.title !== undefined}
      onChangeText={(title) => change({ title })}
    />
    <InlineError text={review.problems.title} />
    {draft.title === "" && <SuggestedTitles onPick={(title) => change({ title })} />}
    <SwitchRow label={t`Star this visit`} on={draft.starred} onChange={(starred) => change({ starred })} />
  </Card>
);

const TimeServedCard = ({ form: { draft, review, change } }: FormProps) => (
  <Card title={t`Hours served`}>
    {/* Not the decimal keypad, which has no colon. */}
    <TextField
      aria-label={t`Hours served`}
      keyboardType="numbers-and-punctuation"
      placeholder={t`4.5 or 4:30`}
      value={draft.minutesServed}
      invalid={review.problems.minutesServed !== undefined}
      onChangeText={(minutesServed) => change({ minutesServed })}
    />
    <InlineError text={review.problems.minutesServed} />
    {!review.problems.minutesServed && (
      <AppText kind="caption" tone="muted">
        {describeTimeServed(readTimeServed(draft.minutesServed)) || t`For a shift as a temple worker or volunteer.`}
      </AppText>
    )}
  </Card>
);

/** The rare fields. They wait behind "More", but for those that this visit or a recent one uses. */
export function MoreCards({ form, recent }: FormProps & { recent: StoredVisit[] }) {
  const [open, setOpen] = useState(() => extrasUsedBy([readDraft(form.draft), ...recent]));
  const hidden = [
    !open.names && form.place?.category === "temple" && t({ message: "names", comment: "After “More:”." }),
    !open.title && t({ message: "title, star", comment: "After “More:”." }),
    !open.timeServed && t({ message: "hours served", comment: "After “More:”." }),
  ].filter(Boolean);
  return (
    <>
      {open.names && (form.place?.category === "temple" || form.draft.names.length > 0) && <NamesCard form={form} />}
      {open.title && <TitleCard form={form} />}
      {open.timeServed && <TimeServedCard form={form} />}
      {hidden.length > 0 && (
        <Button
          label={t`More: ${{ parts: hidden.join(", ") }}`}
          icon="chevron-down"
          look="tinted"
          onPress={() => setOpen({ ...open, names: true, title: true, timeServed: true })}
        />
      )}
    </>
  );
}

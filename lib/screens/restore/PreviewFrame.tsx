import { plural, t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { StatRow } from "@/components/ui/StatRow";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import type { FilePreview, useIncomingFile } from "@/hooks/backup/useIncomingFile";
import { countChanges } from "@/models/merge/countChanges";
import type { Destinations } from "@/models/merge/destinations";
import { LEFT_ALONE, planMerge } from "@/models/merge/planMerge";
import { formatCount } from "@/models/wording";
import { usePeopleStore } from "@/stores/peopleStore";
import { ChangeCards } from "./merge/ChangeCards";
import { DestinationsCard, findObstacle } from "./merge/DestinationsCard";
import { LookalikesCard } from "./merge/LookalikesCard";
import { RestoreFrame } from "./RestoreFrame";

export interface PreviewProps {
  name: string;
  adding: ReturnType<typeof useIncomingFile>["adding"];
  onPickAnother: () => void;
}

interface Props extends PreviewProps {
  title: string;
  reading: {
    preview: FilePreview;
    answers: { destinations?: Destinations };
    answerWith: (change: { destinations: Destinations }) => void;
    rereading: { share: number; problem?: string };
  };
  /** Counts that only this kind of file has. */
  moreCounts?: { name: string; count: number }[];
  /** Comes after everything that may need an answer. */
  details?: ReactNode;
  children?: ReactNode;
}

/** What a file holds and would change, over the one button that writes it. */
export function PreviewFrame({ name, title, reading, moreCounts = [], details, adding, onPickAnother, children }: Props) {
  const { preview, rereading } = reading;
  const people = usePeopleStore();
  const [choices, setChoices] = useState(LEFT_ALONE);
  const plan = planMerge(preview.comparison, choices);
  const counts = countChanges(preview.comparison, plan);
  if (adding.isPending) {
    return (
      <RestoreFrame>
        <Card>
          <WorkInProgress label={t`Adding to your journal`} work={adding} />
        </Card>
      </RestoreFrame>
    );
  }

  const photos = counts.photos + (preview.kind === "restore" ? preview.repairs.size : 0);
  // An answer about a name is worth remembering even where it shows that the visits are here already.
  const answers = preview.kind === "import" ? Object.keys(preview.answers.places ?? {}).length : 0;
  const { added } = counts;
  const { parts } = preview.comparison;
  const newPeople = parts.filter(({ destination }) => destination === "new").length;
  const obstacle = findObstacle(parts, choices.names, people);
  const isOutdated = preview.answers !== reading.answers;
  const changes =
    answers +
    newPeople +
    preview.comparison.changedPeople +
    counts.added +
    counts.newer +
    counts.toCompare +
    photos +
    counts.places +
    counts.goals +
    counts.achievements;
  const rows = [
    { name: t`Visits to add`, count: counts.added },
    { name: t`Already here`, count: counts.same },
    { name: t`Newer in the file, to update`, count: counts.newer },
    { name: t`Newer here, to keep`, count: counts.older },
    { name: t`To compare below`, count: counts.toCompare },
    { name: t`Photos to add`, count: photos },
    { name: t`Places of your own that differ`, count: counts.places },
    { name: t`Goals to add`, count: counts.goals },
    { name: t`Achievements to add`, count: counts.achievements },
    ...moreCounts,
  ];
  const footer = (
    <>
      <InlineError text={adding.problem} />
      {isOutdated && rereading.share > 0 && <ProgressBar value={rereading.share} of={1} />}
      {obstacle && (
        <AppText role="status" kind="legend" tone="muted" className="text-center">
          {obstacle}
        </AppText>
      )}
      {changes > 0 ? (
        <Button
          label={added > 0 ? plural(added, { one: "Add # visit", other: "Add # visits" }) : t`Update my journal`}
          disabled={isOutdated || obstacle !== undefined}
          onPress={() => adding.mutate({ preview, choices })}
        />
      ) : (
        <Button label={t`Choose another file`} look="tinted" onPress={onPickAnother} />
      )}
    </>
  );
  const merge = { preview, plan, choices, setChoices };
  return (
    <RestoreFrame footer={footer}>
      <Card title={title}>
        <AppText kind="caption" tone="muted">
          {name}
        </AppText>
        {rows.map((row, index) => row.count > 0 && <StatRow key={index} name={row.name} reading={formatCount(row.count)} />)}
        {changes === 0 && <AppText kind="strong">{t`There is nothing to add from this file.`}</AppText>}
        <InlineError text={rereading.problem} />
      </Card>
      <DestinationsCard
        merge={merge}
        answers={reading.answers.destinations ?? {}}
        onAnswer={(destinations) => reading.answerWith({ destinations })}
      />
      {children}
      <LookalikesCard merge={merge} />
      <ChangeCards merge={merge} />
      {details}
    </RestoreFrame>
  );
}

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
import { LEFT_ALONE, planMerge } from "@/models/merge/planMerge";
import { formatCount, pluralize } from "@/models/wording";
import { ChangeCards } from "./merge/ChangeCards";
import { LookalikesCard } from "./merge/LookalikesCard";
import { RestoreFrame } from "./RestoreFrame";

export interface PreviewProps {
  name: string;
  adding: ReturnType<typeof useIncomingFile>["adding"];
  onPickAnother: () => void;
}

interface Props extends PreviewProps {
  title: string;
  preview: FilePreview;
  /** Counts that only this kind of file has. */
  moreCounts?: { name: string; count: number }[];
  /** Once an answer has changed, how much of the preview has been worked out again, from 0 to 1. */
  rereadShare?: number;
  /** Comes after everything that may need an answer. */
  details?: ReactNode;
  children?: ReactNode;
}

/** What a file holds and would change, over the one button that writes it. */
export function PreviewFrame({ name, title, preview, moreCounts = [], rereadShare, details, adding, onPickAnother, children }: Props) {
  const [choices, setChoices] = useState(LEFT_ALONE);
  const plan = planMerge(preview.comparison, choices);
  const counts = countChanges(preview.comparison, plan);
  if (adding.isPending) {
    return (
      <RestoreFrame>
        <Card>
          <WorkInProgress label="Adding to your journal" work={adding} />
        </Card>
      </RestoreFrame>
    );
  }

  const photos = counts.photos + (preview.kind === "restore" ? preview.repairs.size : 0);
  // An answer about a name is worth remembering even where it shows that the visits are here already.
  const answers = preview.kind === "import" ? Object.keys(preview.answers.places ?? {}).length : 0;
  const changes = answers + counts.added + counts.newer + counts.toCompare + photos + counts.places + counts.goals + counts.achievements;
  const rows = [
    { name: "Visits to add", count: counts.added },
    { name: "Already here", count: counts.same },
    { name: "Newer in the file, to update", count: counts.newer },
    { name: "Newer here, to keep", count: counts.older },
    { name: "To compare below", count: counts.toCompare },
    { name: "Photos to add", count: photos },
    { name: "Places of your own that differ", count: counts.places },
    { name: "Goals to add", count: counts.goals },
    { name: "Achievements to add", count: counts.achievements },
    ...moreCounts,
  ];
  const footer = (
    <>
      <InlineError text={adding.problem} />
      {!!rereadShare && <ProgressBar value={rereadShare} of={1} />}
      {changes > 0 ? (
        <Button
          label={counts.added > 0 ? `Add ${pluralize(counts.added, "visit")}` : "Update my journal"}
          disabled={rereadShare !== undefined}
          onPress={() => adding.mutate({ preview, choices })}
        />
      ) : (
        <Button label="Choose another file" look="tinted" onPress={onPickAnother} />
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
        {changes === 0 && <AppText kind="strong">There is nothing to add from this file.</AppText>}
      </Card>
      {children}
      <LookalikesCard merge={merge} />
      <ChangeCards merge={merge} />
      {details}
    </RestoreFrame>
  );
}

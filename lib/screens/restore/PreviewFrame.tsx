import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { StatRow } from "@/components/ui/StatRow";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import type { Addition, useIncomingFile } from "@/hooks/backup/useIncomingFile";
import { formatCount } from "@/models/wording";

export const RestoreFrame = ({ footer, children }: { footer?: ReactNode; children: ReactNode }) => (
  <ScreenFrame stacked title="Restore or import" footer={footer}>
    <Page>{children}</Page>
  </ScreenFrame>
);

export interface PreviewProps {
  name: string;
  adding: ReturnType<typeof useIncomingFile>["adding"];
  onPickAnother: () => void;
}

interface Props extends PreviewProps {
  title: string;
  /** Zeros are left out. */
  counts: Record<string, number>;
  /** Null when the file would change nothing. */
  action: { label: string; addition: Addition } | null;
  children?: ReactNode;
}

/** What a file holds and would change, over the one button that writes it. */
export function PreviewFrame({ name, title, counts, action, adding, onPickAnother, children }: Props) {
  if (adding.isPending) {
    return (
      <RestoreFrame>
        <Card>
          <WorkInProgress label="Adding to your journal" work={adding} />
        </Card>
      </RestoreFrame>
    );
  }

  const footer = (
    <>
      <InlineError text={adding.problem} />
      {action ? (
        <Button label={action.label} onPress={() => adding.mutate(action.addition)} />
      ) : (
        <Button label="Choose another file" look="tinted" onPress={onPickAnother} />
      )}
    </>
  );
  return (
    <RestoreFrame footer={footer}>
      <Card title={title}>
        <AppText kind="caption" tone="muted">
          {name}
        </AppText>
        {Object.entries(counts).map(([label, count]) => count > 0 && <StatRow key={label} name={label} reading={formatCount(count)} />)}
        {!action && <AppText kind="strong">There is nothing to add from this file.</AppText>}
      </Card>
      {children}
    </RestoreFrame>
  );
}

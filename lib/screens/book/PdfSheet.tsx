import { t } from "@lingui/core/macro";
import { MadeFileNote } from "@/components/backup/MadeFileNote";
import { InlineError } from "@/components/ui/InlineError";
import { Sheet } from "@/components/ui/Sheet";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import type { useMakeFile } from "@/hooks/backup/useMakeFile";

interface Props {
  title: string;
  maker: ReturnType<typeof useMakeFile>;
  open: boolean;
  onClose: () => void;
}

/** A PDF's progress, and then where it can go. Closing it cancels the work. */
export function PdfSheet({ title, maker, open, onClose }: Props) {
  function close() {
    maker.making.cancel();
    onClose();
  }

  return (
    <Sheet title={title} open={open} onClose={close}>
      {maker.making.isPending && <WorkInProgress label={t`Making the PDF`} work={{ share: maker.making.share, cancel: close }} />}
      <MadeFileNote {...maker} />
      <InlineError text={maker.problem} />
    </Sheet>
  );
}

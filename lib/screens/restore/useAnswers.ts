import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useLongWrite } from "@/hooks/mutations/useLongWrite";
import type { ReportProgress } from "@/utils/progress";

export interface OpenedFile<Preview extends { answers: object }> {
  previewWith: (answers: Preview["answers"], report: ReportProgress) => Promise<Preview>;
  firstPreview: Preview;
}

/** The answers that change how a file is read or compared. Each one works the preview out again. */
export function useAnswers<Preview extends { answers: object }>({ previewWith, firstPreview }: OpenedFile<Preview>) {
  const [preview, setPreview] = useState(firstPreview);
  const [answers, setAnswers] = useState<Preview["answers"]>(firstPreview.answers);
  const rereading = useLongWrite(previewWith, t`The file could not be read with that answer.`);

  function answerWith(change: Preview["answers"]) {
    const next = { ...answers, ...change };
    setAnswers(next);
    rereading.cancel();
    rereading.mutate(next, { onSuccess: setPreview });
  }

  return { preview, answers, answerWith, rereading };
}

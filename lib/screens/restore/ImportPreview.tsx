import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ShortList } from "@/components/ui/ShortList";
import { useLongWrite } from "@/hooks/mutations/useLongWrite";
import type { ImportPreview as Preview, PreviewImport, ReadingAnswers } from "@/import/importVisits";
import { formatDate } from "@/models/calendar";
import { pluralize, formatList } from "@/models/wording";
import { DoubtfulNames } from "./DoubtfulNames";
import { PreviewFrame, type PreviewProps } from "./PreviewFrame";
import { RestoreFrame } from "./RestoreFrame";

interface Props extends PreviewProps {
  previewWith: PreviewImport;
  firstPreview: Preview;
}

export function ImportPreview({ previewWith, firstPreview, ...frame }: Props) {
  const [preview, setPreview] = useState(firstPreview);
  const [answers, setAnswers] = useState(firstPreview.answers);
  const rereading = useLongWrite(previewWith, "The file could not be read with that answer.");
  const { question, rows, skipped, rowsWithBadPhoto, ignoredColumns } = preview;

  function answerWith(change: ReadingAnswers) {
    const next = { ...answers, ...change };
    setAnswers(next);
    rereading.cancel();
    rereading.mutate(next, { onSuccess: setPreview });
  }

  if (question) {
    return (
      <RestoreFrame>
        <Card title={`Which date is “${question.written.trim()}”?`}>
          <AppText tone="muted">This file does not show whether the day or the month comes first.</AppText>
          <Button label={formatDate(question.dmy ?? "")} look="tinted" onPress={() => answerWith({ dateOrder: "dmy" })} />
          <Button label={formatDate(question.mdy ?? "")} look="tinted" onPress={() => answerWith({ dateOrder: "mdy" })} />
        </Card>
      </RestoreFrame>
    );
  }

  const dates = preview.comparison.visits.map(({ file }) => file.date).sort();
  const span = [...new Set([dates[0], dates.at(-1)])].flatMap((date) => (date ? formatDate(date) : [])).join(" to ");
  return (
    <PreviewFrame
      {...frame}
      name={`${frame.name}\n${span}`.trim()}
      title={`A file of ${pluralize(rows, "visit")}`}
      preview={preview}
      outdated={preview.answers !== answers}
      moreCounts={[
        { name: "Cannot be added", count: skipped.length },
        { name: "Photos that cannot be read", count: rowsWithBadPhoto.length },
      ]}
    >
      <InlineError text={rereading.problem} />
      {answers.dateOrder && (
        <Button
          label={`${answers.dateOrder === "dmy" ? "Day" : "Month"} first. Change`}
          look="tinted"
          onPress={() => answerWith({ dateOrder: undefined })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Card title="Columns left out">
          <AppText>{formatList(ignoredColumns)}</AppText>
        </Card>
      )}
      <DoubtfulNames
        preview={preview}
        choices={answers.places ?? {}}
        onChoose={(ownId, placeId) => answerWith({ places: { ...answers.places, [ownId]: placeId } })}
      />
      {skipped.length > 0 && (
        <Card title="Rows that cannot be added">
          <AppText tone="muted">You can correct these rows and bring the file in again. The others are not added twice.</AppText>
          <ShortList items={skipped} render={({ row, reason }) => <AppText key={row}>{`Row ${row}: ${reason}`}</AppText>} />
        </Card>
      )}
    </PreviewFrame>
  );
}

import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ShortList } from "@/components/ui/ShortList";
import type { openImport } from "@/import/importVisits";
import type { DateOrder } from "@/import/readDate";
import { formatDate } from "@/models/calendar";
import { countOf, listOf } from "@/models/wording";
import { DoubtfulNames } from "./DoubtfulNames";
import { PreviewFrame, RestoreFrame, type PreviewProps } from "./PreviewFrame";

export function ImportPreview({ previewWith, ...frame }: PreviewProps & { previewWith: Awaited<ReturnType<typeof openImport>> }) {
  const [answer, setAnswer] = useState<DateOrder>();
  const [preview, setPreview] = useState(() => previewWith());
  const [choices, setChoices] = useState<Record<string, string>>({});
  const { question, rows, added, alreadyHere, skipped, ignoredColumns } = preview;

  function answerWith(order?: DateOrder) {
    setAnswer(order);
    setPreview(previewWith(order));
  }

  if (question) {
    return (
      <RestoreFrame>
        <Card title={`Which date is “${question.written.trim()}”?`}>
          <AppText tone="muted">This file does not show whether the day or the month comes first.</AppText>
          <Button label={formatDate(question.dmy ?? "")} look="tinted" onPress={() => answerWith("dmy")} />
          <Button label={formatDate(question.mdy ?? "")} look="tinted" onPress={() => answerWith("mdy")} />
        </Card>
      </RestoreFrame>
    );
  }

  const photosThatAre = (state: string) => added.filter(({ row }) => row.photo === state).length;
  return (
    <PreviewFrame
      {...frame}
      title={`A file of ${countOf(rows, "visit")}`}
      counts={{
        "Visits to add": added.length,
        "Already here": alreadyHere,
        "Cannot be added": skipped.length,
        "Photos to add": photosThatAre("readable"),
        "Photos that cannot be read": photosThatAre("unreadable"),
      }}
      action={added.length > 0 ? { label: `Add ${countOf(added.length, "visit")}`, addition: { table: preview, choices } } : null}
    >
      {answer && <Button label={`${answer === "dmy" ? "Day" : "Month"} first. Change`} look="tinted" onPress={() => answerWith()} />}
      {ignoredColumns.length > 0 && (
        <Card title="Columns left out">
          <AppText>{listOf(ignoredColumns)}</AppText>
        </Card>
      )}
      <DoubtfulNames preview={preview} choices={choices} onChoose={(ownId, placeId) => setChoices({ ...choices, [ownId]: placeId })} />
      {skipped.length > 0 && (
        <Card title="Rows that cannot be added">
          <AppText tone="muted">You can correct them and bring the file in again. Nothing is added twice.</AppText>
          <ShortList items={skipped} render={({ row, reason }) => <AppText key={row}>{`Row ${row}: ${reason}`}</AppText>} />
        </Card>
      )}
    </PreviewFrame>
  );
}

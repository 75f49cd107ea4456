import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ShortList } from "@/components/ui/ShortList";
import type { openImport } from "@/import/importVisits";
import type { DateOrder } from "@/import/readDate";
import { formatDate } from "@/models/calendar";
import { pluralize, formatList } from "@/models/wording";
import { DoubtfulNames } from "./DoubtfulNames";
import { PreviewFrame, RestoreFrame, type PreviewProps } from "./PreviewFrame";

export function ImportPreview({ previewWith, ...frame }: PreviewProps & { previewWith: Awaited<ReturnType<typeof openImport>> }) {
  const [answer, setAnswer] = useState<DateOrder>();
  const [preview, setPreview] = useState(() => previewWith());
  const [choices, setChoices] = useState<Record<string, string>>({});
  const { question, rows, added, alreadyHere, gainingPhoto, skipped, ignoredColumns } = preview;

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

  const dates = added.map(({ content }) => content.date).sort();
  const span = [...new Set([dates[0], dates.at(-1)])].flatMap((date) => (date ? formatDate(date) : [])).join(" to ");
  const photosThatAre = (state: string) => added.filter(({ row }) => row.photo === state).length;
  return (
    <PreviewFrame
      {...frame}
      name={`${frame.name}\n${span}`.trim()}
      title={`A file of ${pluralize(rows, "visit")}`}
      counts={{
        "Visits to add": added.length,
        "Already here": alreadyHere,
        "Cannot be added": skipped.length,
        "Photos to add": photosThatAre("readable") + gainingPhoto.length,
        "Photos that cannot be read": photosThatAre("unreadable"),
      }}
      action={
        added.length + gainingPhoto.length > 0
          ? {
              label: `Add ${added.length > 0 ? pluralize(added.length, "visit") : pluralize(gainingPhoto.length, "photo")}`,
              addition: { table: preview, choices },
            }
          : null
      }
    >
      {answer && <Button label={`${answer === "dmy" ? "Day" : "Month"} first. Change`} look="tinted" onPress={() => answerWith()} />}
      {ignoredColumns.length > 0 && (
        <Card title="Columns left out">
          <AppText>{formatList(ignoredColumns)}</AppText>
        </Card>
      )}
      <DoubtfulNames preview={preview} choices={choices} onChoose={(ownId, placeId) => setChoices({ ...choices, [ownId]: placeId })} />
      {skipped.length > 0 && (
        <Card title="Rows that cannot be added">
          <AppText tone="muted">You can correct these rows and bring the file in again. The others are not added twice.</AppText>
          <ShortList items={skipped} render={({ row, reason }) => <AppText key={row}>{`Row ${row}: ${reason}`}</AppText>} />
        </Card>
      )}
    </PreviewFrame>
  );
}

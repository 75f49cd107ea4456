import { plural, t } from "@lingui/core/macro";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ShortList } from "@/components/ui/ShortList";
import { WorkInProgress } from "@/components/ui/WorkInProgress";
import type { DateOrder } from "@/import/dateOrder";
import type { ImportPreview as Preview } from "@/import/importVisits";
import { formatDate } from "@/models/calendar";
import { PreviewFrame, type PreviewProps } from "./PreviewFrame";
import { ColumnsCard } from "./reading/ColumnsCard";
import { DateOrderCard, DateQuestion } from "./reading/DateOrder";
import { DoubtfulNames } from "./reading/DoubtfulNames";
import { FirstVisits } from "./reading/FirstVisits";
import { SheetChoice } from "./reading/SheetChoice";
import { RestoreFrame } from "./RestoreFrame";
import { useAnswers, type OpenedFile } from "./useAnswers";

export function ImportPreview({ opened, ...frame }: PreviewProps & { opened: OpenedFile<Preview> }) {
  const reading = useAnswers(opened);
  const { preview, answers, answerWith, rereading } = reading;
  const { question, rows, skipped, rowsWithBadPhoto } = preview;

  const answerOrder = (dateOrder: DateOrder) => answerWith({ dateOrder });
  const sheetChoice = (
    <SheetChoice
      sheets={preview.sheets}
      chosen={answers.sheet ?? preview.sheet}
      onChoose={(sheet) => answerWith({ sheet, columns: undefined, dateOrder: undefined, places: undefined })}
    />
  );
  if (question) {
    return (
      <RestoreFrame>
        {sheetChoice}
        {rereading.isPending && rereading.share > 0 ? (
          <Card>
            <WorkInProgress label={t`Reading the file`} work={rereading} />
          </Card>
        ) : (
          <DateQuestion date={question} onAnswer={answerOrder} />
        )}
        <InlineError text={rereading.problem} />
      </RestoreFrame>
    );
  }

  const dates = preview.comparison.visits.map(({ file }) => file.date).sort();
  const span = [...new Set([dates[0], dates.at(-1)])].flatMap((date) => (date ? formatDate(date) : [])).join(" – ");
  return (
    <PreviewFrame
      {...frame}
      name={`${frame.name}\n${span}`.trim()}
      title={plural(rows, { one: "A file of # visit", other: "A file of # visits" })}
      reading={reading}
      details={
        <ColumnsCard
          columns={answers.columns ?? preview.columns}
          writer={preview.writer}
          onChange={(columns) => answerWith({ sheet: preview.sheet, columns })}
        />
      }
      moreCounts={[
        { name: t`Cannot be added`, count: skipped.length },
        { name: t`Photos that cannot be read`, count: rowsWithBadPhoto.length },
      ]}
    >
      {sheetChoice}
      <DateOrderCard preview={preview} order={answers.dateOrder ?? preview.order} onChange={answerOrder} />
      <FirstVisits preview={preview} />
      <DoubtfulNames
        preview={preview}
        choices={answers.places ?? {}}
        onChoose={(ownId, placeId) => answerWith({ places: { ...answers.places, [ownId]: placeId } })}
      />
      {skipped.length > 0 && (
        <Card title={t`Rows that cannot be added`}>
          <AppText tone="muted">{t`You can correct these rows and bring the file in again. The others are not added twice.`}</AppText>
          <ShortList items={skipped} render={({ row, reason }) => <AppText key={row}>{t`Row ${row}: ${reason}`}</AppText>} />
        </Card>
      )}
    </PreviewFrame>
  );
}

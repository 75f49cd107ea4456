import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsCramped } from "@/hooks/useRoom";
import { formatDate } from "@/models/calendar";
import { describeNames } from "@/models/names/names";
import { buildExcerpt, markPlaceName, markWords } from "@/models/visits/foundWords";
import { describeWork, type Visit } from "@/models/visits/visit";
import { AppText } from "../ui/AppText";
import { MarkedText } from "./MarkedText";
import { Thumbnail } from "./Thumbnail";
import { VisitDateLine } from "./VisitDateLine";

/** More than two lines hold on the widest page. */
const OPENING_LENGTH = 240;

function NoteExcerpt({ notes, words }: { notes: string; words: string[] }) {
  const pieces = buildExcerpt(notes, words);
  if (pieces.length === 0) return <AppText numberOfLines={2}>{notes.trim().slice(0, OPENING_LENGTH).replace(/\s+/g, " ")}</AppText>;
  return (
    <AppText>
      <MarkedText pieces={pieces} />
    </AppText>
  );
}

interface Props {
  visit: Visit;
  placeName: string | undefined;
  /** A search's words, to mark where they stand. */
  words?: string[];
  children?: ReactNode;
}

/** A visit in a few lines: its date, its title or place, the user's words and their photo. */
export function VisitPreview({ visit, placeName = "", words = [], children }: Props) {
  const isCramped = useIsCramped();
  const place = <MarkedText pieces={markPlaceName(placeName, words)} />;
  const mark = (text: string) => <MarkedText pieces={markWords(text, words)} />;
  const work = describeWork(visit);
  const hasTitle = visit.title !== "";
  return (
    <View className={`gap-3 ${isCramped ? "" : "flex-row"}`}>
      <View className={`gap-0.5 ${isCramped ? "" : "flex-1"}`}>
        <VisitDateLine text={mark(formatDate(visit.date))} starred={visit.starred} />
        <AppText kind="strong">{hasTitle ? mark(visit.title) : place}</AppText>
        {visit.notes.trim() !== "" && <NoteExcerpt notes={visit.notes} words={words} />}
        {(hasTitle || work !== "") && (
          <AppText kind="caption" tone="muted">
            {hasTitle && place}
            {hasTitle && work !== "" && " · "}
            {mark(work)}
          </AppText>
        )}
        {visit.names.length > 0 && (
          <AppText kind="caption" tone="muted" numberOfLines={words.length > 0 ? undefined : 2}>
            {mark(describeNames(visit.names))}
          </AppText>
        )}
        {children}
      </View>
      {visit.photo && (
        <View
          accessible
          role="img"
          aria-label={t`With a photo`}
          className={`overflow-hidden rounded-field bg-tint ${isCramped ? "h-28 w-40" : "h-[88px] w-[88px]"}`}
        >
          <Thumbnail photo={visit.photo} />
        </View>
      )}
    </View>
  );
}

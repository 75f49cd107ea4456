import { t } from "@lingui/core/macro";
import { usePlace } from "@/hooks/places/usePlaces";
import { continueDraft, discardDraft } from "@/hooks/visits/offerDrafts";
import { resetAchievements } from "@/journal/achievements";
import type { AchievementStatus } from "@/models/achievements/status";
import { formatResetOffer } from "@/models/achievements/wording";
import { formatDate } from "@/models/calendar";
import { formatJournalName } from "@/models/people/person";
import { describeDraft, formatDraftOffer, type StoredDraft } from "@/models/visits/storedDraft";
import { formatVisitCount } from "@/models/wording";
import type { Message } from "@/stores/toastStore";
import { OfferCard } from "./OfferCard";

export function ResetOffer({ message, kept }: { message: Extract<Message, { kind: "reset" }>; kept: AchievementStatus[] }) {
  const choices = [
    {
      label: t`Reset`,
      run: () =>
        resetAchievements(
          message.personId,
          kept.map(({ id }) => id)
        ),
    },
    { label: t`Keep`, run: () => undefined },
  ];
  return <OfferCard message={message} text={formatResetOffer(kept)} choices={choices} />;
}

export function DraftOffer({ message, draft }: { message: Message; draft: StoredDraft }) {
  const place = usePlace(draft.placeId ?? "");
  if (place === undefined) return null;
  const choices = [
    { label: t`Continue`, run: () => continueDraft(draft) },
    { label: t`Discard`, run: () => discardDraft(draft) },
  ];
  return <OfferCard message={message} text={formatDraftOffer(draft, place?.name)} detail={describeDraft(draft)} choices={choices} />;
}

export function DiscardedDraftOffer({ message }: { message: Extract<Message, { kind: "discardedDraft" }> }) {
  const { draft, undo } = message;
  const text = draft.original ? t`The unfinished edit was discarded.` : t`The unfinished visit was discarded.`;
  return <OfferCard message={message} text={text} detail={describeDraft(draft)} choices={[{ label: t`Undo`, run: undo }]} />;
}

export function DeletedVisitOffer({ message }: { message: Extract<Message, { kind: "deletedVisit" }> }) {
  const { visit, undo } = message;
  const place = usePlace(visit.placeId);
  if (place === undefined) return null;
  const text = place ? t`The visit to ${{ place: place.name }} was deleted.` : t`The visit was deleted.`;
  return <OfferCard message={message} text={text} detail={formatDate(visit.date)} choices={[{ label: t`Undo`, run: undo }]} />;
}

export function RemovedPersonOffer({ message }: { message: Extract<Message, { kind: "removedPerson" }> }) {
  const { person, visits, undo } = message;
  const text = t`${{ journal: formatJournalName(person) }} was removed.`;
  return <OfferCard message={message} text={text} detail={formatVisitCount(visits)} choices={[{ label: t`Undo`, run: undo }]} />;
}

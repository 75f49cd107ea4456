import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { InlineError } from "@/components/ui/InlineError";
import { AchievementLine } from "@/components/achievements/AchievementRow";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { AppText } from "@/components/ui/AppText";
import { useAchievements } from "@/hooks/achievements/useAchievements";
import { unlockedByVisit } from "@/models/achievements/status";
import { longestAllowed, type Visit } from "@/models/visits/visit";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { WaitingScreen } from "../WaitingScreen";
import { DateCard } from "./DateCard";
import { NotesCard } from "./NotesCard";
import { OrdinancesCard } from "./OrdinancesCard";
import { PhotoCard } from "./PhotoCard";
import { PlaceCard } from "./PlaceCard";
import { useVisitForm } from "./useVisitForm";

function VisitAchievements({ visitId }: { visitId: string }) {
  const achievements = unlockedByVisit(useAchievements() ?? [], visitId);
  if (achievements.length === 0) return null;
  return (
    <Card title="Reached with this visit">
      {achievements.map((achievement) => (
        <AchievementLine key={achievement.id} achievement={achievement} />
      ))}
    </Card>
  );
}

const DELETE_QUESTION = {
  title: "Delete this visit?",
  message: "Its ordinances, notes and photo will be removed. Your achievements stay unlocked.",
  confirmLabel: "Delete",
  cancelLabel: "Keep visit",
};

interface Props {
  title: string;
  initial: VisitDraft;
  /** The visit being edited. */
  stored: Visit | null;
}

export function VisitForm({ title, initial, stored }: Props) {
  const { draft, place, loaded, change, changeCount, review, problems, obstacle, failure, picking, busy, save, remove, guard } =
    useVisitForm(initial, stored);
  if (!loaded) return <WaitingScreen title={title} />;

  const footer = (
    <>
      <InlineError text={failure} />
      {obstacle && (
        <AppText kind="caption" tone="muted" className="text-center">
          {obstacle}
        </AppText>
      )}
      <Button label="Save" disabled={busy || obstacle !== undefined} onPress={save} />
    </>
  );

  return (
    <ScreenFrame stacked title={title} footer={footer}>
      <Page>
        {stored && <VisitAchievements visitId={stored.id} />}
        <PlaceCard place={place} onChange={(placeId) => change({ placeId })} />
        <DateCard value={draft.date} problem={problems.date} isNew={!stored} onChange={(date) => change({ date })} />
        {place && <OrdinancesCard draft={draft} place={place} review={review} onChange={changeCount} />}
        <NotesCard
          value={draft.notes}
          longest={longestAllowed("notes", stored)}
          problem={problems.notes}
          onChange={(notes) => change({ notes })}
        />
        <PhotoCard draft={draft} picking={picking} onChange={(photo) => change({ photo })} />
        {stored && (
          <ConfirmButton
            label="Delete visit"
            icon="trash-outline"
            look="danger"
            disabled={busy}
            question={DELETE_QUESTION}
            onConfirm={remove}
          />
        )}
      </Page>
      <ConfirmSheet
        open={guard.asking}
        onClose={guard.stopAsking}
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={guard.leave}
      />
    </ScreenFrame>
  );
}

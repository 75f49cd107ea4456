import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Problem } from "@/components/ui/Fields";
import { MilestoneLine } from "@/components/achievements/AchievementRow";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { Words } from "@/components/ui/AppText";
import { useStandings } from "@/hooks/achievements/useAchievements";
import { earnedByVisit } from "@/models/achievements/status";
import type { Visit } from "@/models/visits/visit";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { WaitingScreen } from "../WaitingScreen";
import { DateCard } from "./DateCard";
import { NotesCard } from "./NotesCard";
import { OrdinancesCard } from "./OrdinancesCard";
import { PhotoCard } from "./PhotoCard";
import { PlaceCard } from "./PlaceCard";
import { useVisitForm } from "./useVisitForm";

function VisitMilestones({ visitId }: { visitId: string }) {
  const milestones = earnedByVisit(useStandings() ?? [], visitId);
  if (milestones.length === 0) return null;
  return (
    <Card title="Reached with this visit">
      {milestones.map((milestone) => (
        <MilestoneLine key={milestone.id} standing={milestone} />
      ))}
    </Card>
  );
}

const DELETE_QUESTION = {
  title: "Delete this visit?",
  message: "Its ordinances, notes and photo will be removed for good. Your achievements stay unlocked.",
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
  const { draft, place, loaded, change, changeCount, problems, obstacle, failure, picking, busy, save, remove, guard } = useVisitForm(
    initial,
    stored
  );
  if (!loaded) return <WaitingScreen title={title} />;

  const footer = (
    <>
      <Problem text={failure} />
      {obstacle && (
        <Words kind="caption" tone="muted" className="text-center">
          {obstacle}
        </Words>
      )}
      <Button label="Save" disabled={busy || obstacle !== undefined} onPress={save} />
    </>
  );

  return (
    <ScreenFrame stacked title={title} footer={footer}>
      <Page>
        {stored && <VisitMilestones visitId={stored.id} />}
        <PlaceCard place={place} onChange={(placeId) => change({ placeId })} />
        <DateCard value={draft.date} problem={problems.date} isNew={!stored} onChange={(date) => change({ date })} />
        {place && <OrdinancesCard draft={draft} place={place} stored={stored} problems={problems} onChange={changeCount} />}
        <NotesCard value={draft.notes} problem={problems.notes} onChange={(notes) => change({ notes })} />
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

import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { VisitAchievements } from "@/components/achievements/VisitAchievements";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { recordRoute } from "@/hooks/routes";
import { useAnnounce } from "@/hooks/useAnnounce";
import { useRecentlyEntered } from "@/hooks/visits/useVisits";
import { wasTyped } from "@/models/visits/habits";
import type { Visit } from "@/models/visits/visit";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { WaitingScreen } from "../WaitingScreen";
import { DateCard } from "./DateCard";
import { DraftCards } from "./DraftCards";
import { MoreCards } from "./MoreCards";
import { NotesCard } from "./NotesCard";
import { OrdinancesCard } from "./OrdinancesCard";
import { PhotoCard } from "./PhotoCard";
import { PlaceCard } from "./PlaceCard";
import { ReadButton } from "./ReadButton";
import { SaveBar } from "./SaveBar";
import { useVisitForm } from "./useVisitForm";
import { VisitorsCard } from "./VisitorsCard";

function JustSaved({ text }: { text: string }) {
  useAnnounce(text);
  return (
    <AppText role="status" kind="label" tone="emphasis" className="-my-1 px-1">
      {text}
    </AppText>
  );
}

const wordDeleteQuestion = () => ({
  title: t`Delete this visit?`,
  message: t`Its ordinances, notes and photo will be removed. Your achievements stay unlocked.`,
  confirmLabel: t`Delete`,
  cancelLabel: t`Keep visit`,
});

interface Props {
  title: string;
  initial: VisitDraft;
  /** The visit being edited. */
  stored: Visit | null;
}

export function VisitForm({ title, initial, stored }: Props) {
  const form = useVisitForm(initial, stored);
  const recent = useRecentlyEntered()?.filter(wasTyped);
  if (!form.loaded || !recent) return <WaitingScreen title={title} />;

  return (
    <ScreenFrame stacked title={title} controls={stored && <ReadButton visitId={stored.id} />} footer={<SaveBar form={form} />}>
      <Page key={form.draftKey}>
        {form.justSaved && <JustSaved text={form.justSaved} />}
        <DraftCards form={form} />
        <PlaceCard form={form} />
        <VisitorsCard form={form} />
        <DateCard form={form} recent={recent} />
        <OrdinancesCard form={form} />
        <NotesCard form={form} />
        <PhotoCard form={form} />
        <MoreCards form={form} recent={recent} />
        {stored && <VisitAchievements visitId={stored.id} />}
        {stored && (
          <Button
            label={t`Repeat this visit today`}
            icon="repeat"
            look="tinted"
            onPress={() => router.replace(recordRoute({ again: stored.id }))}
          />
        )}
        {stored && (
          <ConfirmButton
            label={t`Delete visit`}
            icon="trash-outline"
            look="danger"
            disabled={form.busy}
            question={wordDeleteQuestion()}
            onConfirm={form.remove}
          />
        )}
      </Page>
      <ConfirmSheet
        open={form.guard.asking}
        onClose={form.guard.stopAsking}
        title={t`Leave without saving?`}
        message={t`What you entered here will be lost.`}
        confirmLabel={t`Discard changes`}
        cancelLabel={t`Keep editing`}
        onConfirm={form.discard}
      />
    </ScreenFrame>
  );
}

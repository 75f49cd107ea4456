import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useRef } from "react";
import { VisitAchievements } from "@/components/achievements/VisitAchievements";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { FormPage, ScreenFrame } from "@/components/ui/ScreenFrame";
import { recordRoute } from "@/hooks/routes";
import { useAnnounce } from "@/hooks/useAnnounce";
import { NeedsReads } from "@/hooks/useRead";
import { useRecentlyEntered } from "@/hooks/visits/useVisits";
import { wasTyped } from "@/models/visits/habits";
import type { Visit } from "@/models/visits/visit";
import type { VisitDraft } from "@/models/visits/visitDraft";
import { refreshOutdated } from "@/query/invalidation";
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
import { useFormActions } from "./useFormActions";
import { useVisitForm, type FormProps } from "./useVisitForm";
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

function FormScreen({ title, form, setClosing }: FormProps & { title: string; setClosing: (isClosing: boolean) => void }) {
  const { stored } = form;
  const actions = useFormActions(form, setClosing);
  const recent = useRecentlyEntered()?.filter(wasTyped);
  if (!form.loaded || !recent) return <WaitingScreen title={title} />;

  return (
    <ScreenFrame
      stacked
      title={title}
      controls={stored && <ReadButton visitId={stored.id} />}
      footer={<SaveBar form={form} actions={actions} />}
    >
      <FormPage key={form.draftKey}>
        {actions.justSaved && <JustSaved text={actions.justSaved} />}
        <DraftCards form={form} actions={actions} />
        <PlaceCard form={form} />
        <VisitorsCard form={form} actions={actions} />
        <DateCard form={form} recent={recent} justSaved={actions.justSaved} />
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
            disabled={actions.busy}
            question={wordDeleteQuestion()}
            onConfirm={actions.remove}
          />
        )}
      </FormPage>
      <ConfirmSheet
        open={actions.guard.asking}
        onClose={actions.guard.stopAsking}
        title={t`Leave without saving?`}
        message={t`What you entered here will be lost.`}
        confirmLabel={t`Discard changes`}
        cancelLabel={t`Keep editing`}
        onConfirm={actions.discard}
      />
    </ScreenFrame>
  );
}

interface Props {
  title: string;
  initial: VisitDraft;
  /** The visit being edited. */
  stored: Visit | null;
}

export function VisitForm({ title, initial, stored }: Props) {
  const form = useVisitForm(initial, stored);
  const isClosing = useRef(false);

  function setClosing(closing: boolean) {
    isClosing.current = closing;
    if (!closing) void refreshOutdated();
  }

  return (
    <NeedsReads value={() => !isClosing.current}>
      <FormScreen title={title} form={form} setClosing={setClosing} />
    </NeedsReads>
  );
}

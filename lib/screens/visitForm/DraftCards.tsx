import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmButton } from "@/components/ui/ConfirmButton";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useAnnounce } from "@/hooks/useAnnounce";
import { discardDraft } from "@/hooks/visits/offerDrafts";
import { describeDraft, formatDraftOffer, type StoredDraft } from "@/models/visits/storedDraft";
import type { ActionProps } from "./useFormActions";

const RESUMED = msg`You are continuing what you left unfinished. It is not saved yet.`;

const wordOverwriteQuestion = () => ({
  title: t`Replace later changes?`,
  message: t`You have changed some of the same details since. Continuing puts the earlier ones in their place. Notes from both are kept.`,
  confirmLabel: t`Replace and continue`,
  cancelLabel: t`Keep later changes`,
});

const DraftLines = ({ text, draft }: { text: string; draft: StoredDraft }) => (
  <View className="gap-1">
    <AppText kind="strong">{text}</AppText>
    <AppText kind="caption" tone="muted">
      {describeDraft(draft)}
    </AppText>
  </View>
);

function ResumedCard({ draft }: { draft: StoredDraft }) {
  useAnnounce(t(RESUMED));
  return (
    <Card role="status" testID="resumed-draft">
      <DraftLines text={t(RESUMED)} draft={draft} />
    </Card>
  );
}

function OfferedCard({ form: { unfinished }, actions: { busy }, draft }: ActionProps & { draft: StoredDraft }) {
  const place = usePlacesById()?.get(draft.placeId ?? "");
  const button = { label: t`Continue`, className: "grow", disabled: busy };
  const resume = () => unfinished.resume(draft);
  return (
    <Card testID="draft-card" className="border-2 border-emphasis">
      <DraftLines text={formatDraftOffer(draft, place?.name)} draft={draft} />
      <View className="flex-row flex-wrap gap-2">
        {unfinished.wouldOverwrite(draft) ? (
          <ConfirmButton {...button} question={wordOverwriteQuestion()} onConfirm={resume} />
        ) : (
          <Button {...button} onPress={resume} />
        )}
        <Button {...button} label={t`Discard`} look="tinted" onPress={() => discardDraft(draft)} />
      </View>
    </Card>
  );
}

/** Says which unfinished draft the form holds, and offers the others. */
export function DraftCards({ form, actions }: ActionProps) {
  const { resumed, offered } = form.unfinished;
  return (
    <>
      {resumed && <ResumedCard draft={resumed} />}
      {offered.map((draft) => (
        <OfferedCard key={draft.key} form={form} actions={actions} draft={draft} />
      ))}
    </>
  );
}

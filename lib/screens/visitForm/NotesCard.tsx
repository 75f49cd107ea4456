import { t } from "@lingui/core/macro";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { AppText } from "@/components/ui/AppText";
import { lengthOfText, longestAllowed } from "@/models/visits/visit";
import { formatCount } from "@/models/wording";
import type { FormProps } from "./useVisitForm";

export function NotesCard({ form: { draft, stored, review, change } }: FormProps) {
  const problem = review.problems.notes;
  const count = (
    <AppText kind="caption" tone={problem ? "danger" : "muted"}>
      {`${formatCount(lengthOfText(draft.notes))} / ${formatCount(longestAllowed("notes", stored))}`}
    </AppText>
  );
  return (
    <Card title={t`Notes`} aside={count}>
      {/* No maxLength, which would cut pasted text without a word. */}
      <TextField
        aria-label={t`Notes`}
        multiline
        textAlignVertical="top"
        placeholder={t`Who was with you, and what you want to remember`}
        value={draft.notes}
        invalid={problem !== undefined}
        onChangeText={(notes) => change({ notes })}
        scrollEnabled={false}
        className="min-h-24 web:[field-sizing:content]"
      />
      <InlineError text={problem} />
    </Card>
  );
}

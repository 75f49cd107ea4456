import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { InlineError } from "./InlineError";
import { Sheet, type SheetControl } from "./Sheet";
import { TextField } from "./TextField";

interface FieldProps {
  initial?: string;
  hint?: string;
  saveLabel: string;
  saving: { isPending: boolean; problem?: string; reset: () => void };
  onSave: (name: string) => void;
}

function NameField({ initial = "", hint, saveLabel, saving: { isPending, problem, reset }, onSave }: FieldProps) {
  const [name, setName] = useState(initial);
  useEffect(() => reset(), [name, reset]);
  const save = () => onSave(name);
  return (
    <>
      {hint && <AppText tone="muted">{hint}</AppText>}
      <AppText kind="strong">{t`Name`}</AppText>
      <TextField
        aria-label={t`Name`}
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        invalid={problem !== undefined}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <InlineError text={problem} />
      <Button label={saveLabel} disabled={isPending} onPress={save} />
    </>
  );
}

/** Asks for one name. */
export const NameSheet = ({ title, open, onClose, onGone, ...field }: SheetControl & FieldProps & { title: string }) => (
  <Sheet title={title} open={open} onClose={onClose} onGone={onGone}>
    <NameField {...field} />
  </Sheet>
);

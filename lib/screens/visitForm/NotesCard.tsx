import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { AppText } from "@/components/ui/AppText";
import { useLargeText } from "@/hooks/useAppearance";
import { lengthOfText } from "@/models/visits/visit";
import { formatCount } from "@/models/wording";

interface Props {
  value: string;
  longest: number;
  problem: string | undefined;
  onChange: (notes: string) => void;
}

export function NotesCard({ value, longest, problem, onChange }: Props) {
  const count = (
    <AppText kind="caption" tone={problem ? "danger" : "muted"}>
      {`${formatCount(lengthOfText(value))} / ${formatCount(longest)}`}
    </AppText>
  );
  return (
    <Card title="Notes" aside={count}>
      {/* No maxLength, which would cut pasted text without a word. */}
      <TextField
        aria-label="Notes"
        multiline
        textAlignVertical="top"
        placeholder="Who was with you, and what you want to remember"
        value={value}
        invalid={problem !== undefined}
        onChangeText={onChange}
        className={useLargeText() ? "h-60" : "max-h-60 min-h-36"}
      />
      <InlineError text={problem} />
    </Card>
  );
}

import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { AppText } from "@/components/ui/AppText";
import { useIsCramped } from "@/hooks/useRoom";
import { problemWith } from "@/models/errors";
import { MOST_PER_ORDINANCE, nameOrdinances, ordinanceCountSchema, type OrdinanceType } from "@/models/visits/ordinances";
import { readCount } from "@/models/visits/visitDraft";

const STEP_LABELS = {
  baptism: { fewer: msg`Fewer baptisms`, more: msg`More baptisms` },
  confirmation: { fewer: msg`Fewer confirmations`, more: msg`More confirmations` },
  initiatory: { fewer: msg`Fewer initiatories`, more: msg`More initiatories` },
  endowment: { fewer: msg`Fewer endowments`, more: msg`More endowments` },
  sealing: { fewer: msg`Fewer sealings`, more: msg`More sealings` },
};

interface StepperProps {
  type: OrdinanceType;
  typed: string;
  onChange: (type: OrdinanceType, typed: string) => void;
}

export function Stepper({ type, typed, onChange }: StepperProps) {
  const problem = problemWith(ordinanceCountSchema, readCount(typed));
  const name = nameOrdinances(type);
  const count = readCount(typed) || 0;
  const step = (by: number) => onChange(type, String(Math.min(MOST_PER_ORDINANCE, count + by)));
  const isCramped = useIsCramped();
  return (
    <View className="gap-1">
      <View className={isCramped ? "gap-1" : "flex-row flex-wrap items-center justify-between gap-1"}>
        <AppText className="min-w-[116px]">{name}</AppText>
        <View className="flex-row items-center gap-2">
          <IconButton repeatable label={t(STEP_LABELS[type].fewer)} icon="remove" disabled={count <= 0} onPress={() => step(-1)} />
          <TextField
            aria-label={name}
            inputMode="numeric"
            selectTextOnFocus
            value={typed}
            invalid={problem !== undefined}
            onChangeText={(next) => onChange(type, next)}
            onBlur={() => !problem && onChange(type, String(count))}
            className={`text-center ${isCramped ? "w-28" : "w-[72px]"}`}
          />
          <IconButton
            repeatable
            label={t(STEP_LABELS[type].more)}
            icon="add"
            disabled={count >= MOST_PER_ORDINANCE}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <InlineError text={problem} />
    </View>
  );
}

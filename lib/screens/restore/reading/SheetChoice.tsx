import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import type { ImportPreview } from "@/import/importVisits";
import { formatVisitCount } from "@/models/wording";

interface Props extends Pick<ImportPreview, "sheets"> {
  chosen: number;
  onChoose: (sheet: number) => void;
}

export function SheetChoice({ sheets, chosen, onChoose }: Props) {
  if (sheets.length < 2) return null;
  return (
    <Card title={t`Which sheet?`}>
      <View role="radiogroup" aria-label={t`Sheet`}>
        {sheets.map(({ name, rows }, sheet) => (
          <ChoiceRow
            key={sheet}
            label={`${name} (${formatVisitCount(rows)})`}
            chosen={sheet === chosen}
            onPress={() => sheet !== chosen && onChoose(sheet)}
          />
        ))}
      </View>
      <AppText kind="caption" tone="muted">{t`One sheet is added at a time. For another, choose this file again.`}</AppText>
    </Card>
  );
}

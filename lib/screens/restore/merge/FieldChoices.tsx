import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ChoiceRow } from "@/components/ui/Choices";
import { VisitPhoto } from "@/components/visits/VisitPhoto";
import type { Side } from "@/models/merge/mergeFields";
import type { MergePlan } from "@/models/merge/planMerge";
import { formatFieldValue, getFieldName } from "@/models/merge/wording";
import { FilePhoto } from "./FilePhoto";
import { chooseSide, usePlaceNames, type MergeState } from "./mergeState";

const SIDE_NAMES = { phone: msg`On this device`, file: msg`In the file`, both: msg`Keep both` };

export type DifferingPair = MergePlan["merged" | "places"][number];

/** For each field that differs, both values, and which to keep. */
export function FieldChoices({ merge, pair }: { merge: MergeState; pair: DifferingPair }) {
  const namePlace = usePlaceNames(merge);
  const { file } = pair;
  return pair.differences.map((difference) => {
    const { field, values, kept } = difference;

    function renderValue(side: "phone" | "file") {
      const value = values[side];
      if (field !== "photo" || !value || "own" in file) return <AppText>{formatFieldValue(field, value, namePlace)}</AppText>;
      return side === "phone" ? <VisitPhoto photo={String(value)} /> : <FilePhoto preview={merge.preview} visit={file} />;
    }

    return (
      <View key={field} role="radiogroup" aria-label={getFieldName(field)} className="rounded-field border border-line px-3 py-2">
        <AppText kind="label" tone="muted">
          {getFieldName(field)}
        </AppText>
        {(Object.keys(values) as Side[]).map((side) => (
          <View key={side}>
            <ChoiceRow
              label={t(SIDE_NAMES[side])}
              chosen={side === kept}
              onPress={() => chooseSide(merge, [{ file, differences: [difference] }], side)}
            />
            {side !== "both" && <View className="-mt-1 ml-[38px] pb-1">{renderValue(side)}</View>}
          </View>
        ))}
      </View>
    );
  });
}

import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { ShortList } from "@/components/ui/ShortList";
import { VisitPreview } from "@/components/visits/VisitPreview";
import type { Pair } from "@/models/merge/pairVisits";
import { isTakenAsSame } from "@/models/merge/planMerge";
import { FieldChoices } from "./FieldChoices";
import { markVisits, usePlaceNames, type MergeState } from "./mergeState";

function Lookalike({ merge, pair }: { merge: MergeState; pair: Pair }) {
  const namePlace = usePlaceNames(merge);
  const merged = merge.plan.merged.find(({ file }) => file === pair.file);
  const sides = [
    { heading: t`On this device`, visit: pair.phone },
    { heading: t`In the file`, visit: { ...pair.file, photo: null } },
  ];
  return (
    <View testID="lookalike" className="gap-2 border-t border-line pt-3">
      {sides.map(({ heading, visit }, index) => (
        <View key={index} className="gap-1 rounded-field bg-ground p-3">
          <AppText kind="caption" tone="muted">
            {heading}
          </AppText>
          <VisitPreview visit={visit} placeName={namePlace(visit.placeId)} />
        </View>
      ))}
      <View role="radiogroup" aria-label={t`Are these the same visit?`}>
        <ChoiceRow label={t`Two different visits`} chosen={!merged} onPress={() => markVisits(merge, [pair], false)} />
        <ChoiceRow label={t`The same visit`} chosen={merged !== undefined} onPress={() => markVisits(merge, [pair], true)} />
      </View>
      {merged && <FieldChoices merge={merge} pair={merged} />}
    </View>
  );
}

/** The file's visits that only resemble one that is here, each beside it. */
export function LookalikesCard({ merge }: { merge: MergeState }) {
  const pairs = merge.preview.comparison.visits.flatMap((entry) =>
    entry.phone && (entry.onlyResembles || !isTakenAsSame(entry, merge.choices)) ? entry : []
  );
  const count = pairs.length;
  if (count === 0) return null;
  return (
    <Card title={plural(count, { one: "# visit may be here already", other: "# visits may be here already" })}>
      <AppText tone="muted">{t`Each is added, unless you mark it as the same visit.`}</AppText>
      {count > 1 && (
        <View className="flex-row flex-wrap gap-2">
          <Button label={t`All different`} look="tinted" className="grow" onPress={() => markVisits(merge, pairs, false)} />
          <Button label={t`All the same`} look="tinted" className="grow" onPress={() => markVisits(merge, pairs, true)} />
        </View>
      )}
      <ShortList items={pairs} render={(pair) => <Lookalike key={pair.file.id} merge={merge} pair={pair} />} />
    </Card>
  );
}

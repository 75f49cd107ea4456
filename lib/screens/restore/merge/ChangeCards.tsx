import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ShortList } from "@/components/ui/ShortList";
import { VisitDateLine } from "@/components/visits/VisitDateLine";
import { formatDate } from "@/models/calendar";
import { hasQuestion } from "@/models/merge/countChanges";
import { changesPhone } from "@/models/merge/mergeFields";
import { FieldChoices, type DifferingPair } from "./FieldChoices";
import { chooseSide, markVisits, usePlaceNames, type MergeState } from "./mergeState";

function Change({ merge, pair }: { merge: MergeState; pair: DifferingPair }) {
  const namePlace = usePlaceNames(merge);
  const { phone } = pair;
  return (
    <View testID="change" className="gap-2 border-t border-line pt-3">
      <View>
        {"date" in phone && <VisitDateLine text={formatDate(phone.date)} starred={false} />}
        <AppText kind="strong">{"date" in phone ? namePlace(phone.placeId) : phone.name}</AppText>
      </View>
      <FieldChoices merge={merge} pair={pair} />
      {"link" in pair && pair.link === "exportedRow" && (
        <Button label={t`This row is another visit`} look="bare" onPress={() => markVisits(merge, [pair], false)} />
      )}
    </View>
  );
}

/** What is both here and in the file but differs: first what the app must ask about, then what it would update by itself. */
export function ChangeCards({ merge }: { merge: MergeState }) {
  const [showsUpdates, setShowsUpdates] = useState(false);
  const pairs: DifferingPair[] = [...merge.plan.places, ...merge.plan.merged.filter(({ onlyResembles }) => !onlyResembles)];
  const questions = pairs.filter(hasQuestion);
  // One that the user has turned down stays in its list.
  const updates = pairs.filter((pair) => !hasQuestion(pair) && (changesPhone(pair.differences) || merge.choices.sides[pair.file.id]));
  const doubts = questions.map(({ file, differences }) => ({ file, differences: differences.filter(({ doubtful }) => doubtful) }));
  const [questionCount, updateCount] = [questions.length, updates.length];
  const renderChange = (pair: DifferingPair) => <Change key={pair.file.id} merge={merge} pair={pair} />;
  return (
    <>
      {questionCount > 0 && (
        <Card title={plural(questionCount, { one: "# difference to check", other: "# differences to check" })}>
          <AppText tone="muted">{t`The app cannot tell which is right. What is ticked will be kept.`}</AppText>
          {questionCount > 1 && (
            <View className="flex-row flex-wrap gap-2">
              <Button label={t`All from this device`} look="tinted" className="grow" onPress={() => chooseSide(merge, doubts, "phone")} />
              <Button label={t`All from the file`} look="tinted" className="grow" onPress={() => chooseSide(merge, doubts, "file")} />
              <Button label={t`Keep all the writing`} look="tinted" className="grow" onPress={() => chooseSide(merge, doubts, "both")} />
            </View>
          )}
          <ShortList items={questions} render={renderChange} />
        </Card>
      )}
      {updateCount > 0 && (
        <Card title={plural(updateCount, { one: "# update from the file", other: "# updates from the file" })}>
          <AppText tone="muted">{t`These were changed in the file, and not here.`}</AppText>
          {showsUpdates ? (
            <ShortList items={updates} render={renderChange} />
          ) : (
            <Button label={t`Show what changes`} look="tinted" onPress={() => setShowsUpdates(true)} />
          )}
        </Card>
      )}
    </>
  );
}

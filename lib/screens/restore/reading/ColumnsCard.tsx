import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ChoiceRow } from "@/components/ui/Choices";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { ShortList } from "@/components/ui/ShortList";
import { Tappable } from "@/components/ui/Tappable";
import { changeUse, type Column, type ColumnUse } from "@/import/table/columns";
import type { Writer } from "@/import/table/headings";
import { ORDINANCE_NAMES } from "@/models/visits/ordinances";
import { formatQuoted } from "@/models/wording";

/** In the order in which they are offered. */
const USE_NAMES: Record<ColumnUse, MessageDescriptor> = {
  addedNotes: msg`Added to the notes`,
  date: msg`Date`,
  place: msg`Place`,
  notes: msg`Notes`,
  names: msg`Names`,
  title: msg`Title`,
  ...ORDINANCE_NAMES,
  ordinance: msg`Which ordinance`,
  amount: msg`How many ordinances`,
  minutesServed: msg`Hours served`,
  starred: msg`Star`,
  category: msg`Kind of place`,
  year: msg`Year`,
  month: msg`Month`,
  day: msg`Day of the month`,
  id: msg`Visit ID`,
  placeId: msg`Place ID`,
};

/** Only the app's own spreadsheet has ids. */
const OFFERED_USES = (Object.keys(USE_NAMES) as ColumnUse[]).filter((use) => use !== "id" && use !== "placeId");

const nameUse = (use: Column["use"]) => (use ? t(USE_NAMES[use]) : t`Left out`);

const nameColumn = ({ heading, index }: Column) => heading || t`Column ${{ number: index + 1 }}`;

const ColumnRow = ({ column, onPress }: { column: Column; onPress: () => void }) => (
  <Tappable
    aria-label={`${nameColumn(column)}: ${nameUse(column.use)}`}
    className="min-h-12 flex-row items-center gap-2 border-t border-line py-2"
    onPress={onPress}
  >
    <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
      <AppText className="shrink">{column.heading ? formatQuoted(column.heading) : nameColumn(column)}</AppText>
      <AppText kind={column.use ? "strong" : "body"} tone={column.use ? "emphasis" : "muted"} className="shrink">
        {nameUse(column.use)}
      </AppText>
    </View>
    <Icon name="chevron-forward" tone="muted" size={20} />
  </Tappable>
);

interface Props {
  columns: Column[];
  writer: Writer;
  onChange: (columns: Column[]) => void;
}

export function ColumnsCard({ columns, writer, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  // Nothing is guessed in an app's export, but for columns that were added to it.
  const shown = columns.filter(({ guessed }) => guessed || writer === "person");
  if (shown.length === 0) return null;
  const edited = columns.find(({ index }) => index === editedIndex);

  function edit({ index }: Column) {
    setEditedIndex(index);
    setOpen(true);
  }

  function choose(use: Column["use"]) {
    setOpen(false);
    if (edited) onChange(changeUse(columns, edited, use));
  }

  return (
    <Card title={t`Columns`}>
      <AppText tone="muted">{t`Tap a column to change what it is read as, or to add it to the notes.`}</AppText>
      <View>
        <ShortList items={shown} render={(column) => <ColumnRow key={column.index} column={column} onPress={() => edit(column)} />} />
      </View>
      <Sheet title={edited ? nameColumn(edited) : ""} open={open} onClose={() => setOpen(false)}>
        <AppText tone="muted" numberOfLines={3}>{t`This column starts with “${{ example: edited?.example ?? "" }}”.`}</AppText>
        <View role="radiogroup" aria-label={t`Read as`}>
          {[null, ...OFFERED_USES].map((use) => (
            <ChoiceRow key={String(use)} label={nameUse(use)} chosen={use === edited?.use} onPress={() => choose(use)} />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}

import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { LongList } from "@/components/ui/LongList";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { SearchField } from "@/components/ui/SearchField";
import { Tappable } from "@/components/ui/Tappable";
import { MarkedText } from "@/components/visits/MarkedText";
import { CARD_SHADOW } from "@/config/palette";
import type { NameEntry } from "@/db/names";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useNames } from "@/hooks/useNames";
import { formatDate } from "@/models/calendar";
import { formatShortName } from "@/models/places/wording";
import { markWords } from "@/models/visits/foundWords";
import { nameOrdinance } from "@/models/visits/ordinances";

const FIRST_NAMES = 40;
/** One for each ordinance. */
const MOST_LINES = 5;

function NameRow({ entry: { key, name, work }, words }: { entry: NameEntry; words: string[] }) {
  const places = usePlacesById();
  const lines = work.slice(0, MOST_LINES).map(({ ordinance, date, placeId }) => {
    const place = places?.get(placeId);
    return [ordinance && nameOrdinance(ordinance), formatDate(date), place && formatShortName(place)].filter(Boolean).join(" · ");
  });
  const ahead = work.length - lines.length;
  return (
    <Tappable
      testID="name-row"
      onPress={() => router.navigate({ pathname: "/name/[id]", params: { id: key } })}
      className="mx-4 my-1 rounded-card bg-card px-4 py-3"
      style={CARD_SHADOW}
    >
      <AppText kind="strong">
        <MarkedText pieces={markWords(name, words)} />
      </AppText>
      <AppText kind="caption" tone="muted">
        {[...lines, ...(ahead > 0 ? [t`${ahead} more`] : [])].join("\n")}
      </AppText>
    </Tappable>
  );
}

export function NamesScreen() {
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(FIRST_NAMES);
  const found = useNames(typed, limit);
  const total = found?.total ?? 0;

  function search(next: string) {
    setTyped(next);
    setLimit(FIRST_NAMES);
  }

  return (
    <ScreenFrame
      stacked
      title={t`Names`}
      toolbar={<SearchField label={t`Search names`} placeholder={t`Search names`} value={typed} onChange={search} />}
    >
      {found ? (
        <LongList
          scrollResetKey={String(found.words)}
          data={found.names}
          renderItem={({ item }) => <NameRow entry={item} words={found.words} />}
          onEndReached={() => found.names.length === limit && setLimit(2 * limit)}
          onEndReachedThreshold={2}
          contentContainerStyle={{ paddingBottom: 12 }}
          ListHeaderComponent={
            <AppText testID="name-count" kind="caption" tone="muted" aria-live="polite" className="px-5 pb-1 pt-3">
              {plural(total, { one: "# name", other: "# names" })}
            </AppText>
          }
          ListEmptyComponent={<EmptyState icon="search" title={t`No names match`} message={t`Names are added to a visit under “More”.`} />}
        />
      ) : (
        <Page>
          <Placeholder />
        </Page>
      )}
    </ScreenFrame>
  );
}

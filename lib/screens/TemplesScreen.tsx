import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { TempleTile, useWallColumns } from "@/components/places/TempleTile";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { LongList } from "@/components/ui/LongList";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { StatRow } from "@/components/ui/StatRow";
import { usePlacesById } from "@/hooks/places/usePlaces";
import { useFirstTempleVisits } from "@/hooks/places/useTemple";
import { countByArea } from "@/models/places/templeWall";
import { WaitingScreen } from "./WaitingScreen";

const FIRST_AREAS = 3;

function AreasCard({ visitedIds }: { visitedIds: string[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const areas = countByArea([...(usePlacesById()?.values() ?? [])], visitedIds);
  const ahead = areas.length - FIRST_AREAS;
  if (areas.length === 0) return null;
  return (
    <Card className="mx-1 mb-2">
      {areas.slice(0, showsAll ? undefined : FIRST_AREAS).map(({ name, visited, total }) => (
        <StatRow
          key={name}
          name={name}
          reading={plural(total, { one: `${visited} of # dedicated`, other: `${visited} of # dedicated` })}
          bar={{ value: visited, of: total }}
        />
      ))}
      {ahead > 0 && (
        <Button label={showsAll ? t`Show fewer` : t`${ahead} more`} look="bare" className="-my-2" onPress={() => setShowsAll(!showsAll)} />
      )}
    </Card>
  );
}

export function TemplesScreen() {
  const temples = useFirstTempleVisits();
  const columns = useWallColumns();
  if (!temples) return <WaitingScreen title={t`Your temples`} />;
  return (
    <ScreenFrame stacked title={t`Your temples`}>
      <LongList
        scrollResetKey=""
        data={temples}
        numColumns={columns}
        renderItem={({ item }) => <TempleTile {...item} />}
        contentContainerStyle={{ padding: 12 }}
        ListHeaderComponent={<AreasCard visitedIds={temples.map(({ place }) => place.id)} />}
        ListEmptyComponent={
          <EmptyState icon="images-outline" title={t`No temples yet`} message={t`Each temple that you visit gets its picture here.`} />
        }
      />
    </ScreenFrame>
  );
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { StatRow } from "@/components/ui/StatRow";
import { Tappable } from "@/components/ui/Tappable";
import type { Summary } from "@/db/summary";
import { placeRoute } from "@/hooks/routes";
import { duringPeriod } from "@/models/calendar";
import { CATEGORY_NAMES } from "@/models/places/place";
import { nameOrdinances, ORDINANCE_TYPES, sumOfOrdinances } from "@/models/visits/visit";
import { pluralize, formatCount } from "@/models/wording";

export const PlacesCard = ({ places, visits, period }: Summary) => (
  <Card title={t`Places visited`} aside={<AppText tone="muted">{`${pluralize(visits, "visit")} ${duringPeriod(period)}`}</AppText>}>
    {places.map(({ category, visited, total }) => (
      <StatRow key={category} name={t(CATEGORY_NAMES[category].many)} reading={`${formatCount(visited)} / ${formatCount(total)}`} />
    ))}
  </Card>
);

export const MostVisitedCard = ({ mostVisited }: Summary) =>
  mostVisited.length > 0 && (
    <Card title={t`Most visited`} className="!gap-1">
      {mostVisited.map(({ id, name, visits }, rank) => (
        <Tappable key={rank} onPress={() => router.navigate(placeRoute(id))} className="min-h-12 justify-center py-1">
          <StatRow name={name} reading={formatCount(visits)} bar={{ value: visits, of: mostVisited[0]?.visits ?? 0 }} />
        </Tappable>
      ))}
    </Card>
  );

export function OrdinanceCountsCard({ ordinances, period }: Summary) {
  const unused = ORDINANCE_TYPES.filter((type) => ordinances[type] === 0);
  return (
    <Card
      title={t`Ordinances`}
      aside={<AppText tone="muted">{`${formatCount(sumOfOrdinances(ordinances))} ${duringPeriod(period)}`}</AppText>}
    >
      {ORDINANCE_TYPES.map(
        (type) => ordinances[type] > 0 && <StatRow key={type} name={nameOrdinances(type)} reading={formatCount(ordinances[type])} />
      )}
      {unused.length > 0 && (
        <AppText kind="caption" tone="muted">
          {unused.map((type) => `0\u00a0${nameOrdinances(type).toLowerCase()}`).join(", ")}
        </AppText>
      )}
    </Card>
  );
}

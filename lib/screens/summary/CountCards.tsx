import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Heading } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { StatRow } from "@/components/ui/StatRow";
import { Tappable } from "@/components/ui/Tappable";
import type { Summary } from "@/db/summary";
import { placeRoute } from "@/hooks/routes";
import { useUsualVisit } from "@/hooks/visits/useVisits";
import { formatDuring } from "@/models/calendar";
import { CATEGORY_NAMES } from "@/models/places/place";
import { nameOrdinances, ORDINANCE_COUNTS, ORDINANCE_TYPES, sumOfOrdinances } from "@/models/visits/ordinances";
import { formatCount, formatVisitCount } from "@/models/wording";
import { VisitsChart } from "./VisitsChart";

const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <View className="gap-2 border-t border-line pt-3">
    <Heading kind="strong" aria-level={3}>
      {title}
    </Heading>
    {children}
  </View>
);

export function PlacesCard({ places, visits, mostVisited, period }: Summary) {
  const hasTemples = useUsualVisit();
  const { total = 0, dedicated = 0 } = places.find(({ category }) => category === "temple") ?? {};
  return (
    <Card title={t`Places visited`} aside={<AppText tone="muted">{formatDuring(formatVisitCount(visits), period)}</AppText>}>
      {places.map(({ category, visited, total: listed }) => (
        <StatRow
          key={category}
          name={t(CATEGORY_NAMES[category].many)}
          reading={`${formatCount(visited)} / ${formatCount(listed)}`}
          remark={category === "temple" ? t`${dedicated} of the ${total} are dedicated.` : undefined}
        />
      ))}
      {mostVisited.length > 1 && (
        <Section title={t`Most visited`}>
          <View>
            {mostVisited.map(({ id, name, visits: count }, rank) => (
              <Tappable key={rank} onPress={() => router.navigate(placeRoute(id))} className="min-h-11 justify-center py-1">
                <StatRow name={name} reading={formatCount(count)} />
              </Tappable>
            ))}
          </View>
        </Section>
      )}
      {hasTemples && <Button label={t`Your temples`} icon="images-outline" look="tinted" onPress={() => router.navigate("/temples")} />}
    </Card>
  );
}

export function OrdinanceCountsCard(summary: Summary) {
  const { ordinances, templeVisits, period } = summary;
  const unused = ORDINANCE_TYPES.filter((type) => ordinances[type] === 0);
  return (
    <Card title={t`Ordinances`} aside={<AppText tone="muted">{formatDuring(formatCount(sumOfOrdinances(ordinances)), period)}</AppText>}>
      {ORDINANCE_TYPES.map(
        (type) => ordinances[type] > 0 && <StatRow key={type} name={nameOrdinances(type)} reading={formatCount(ordinances[type])} />
      )}
      {unused.length > 0 && (
        <AppText kind="caption" tone="muted">
          {unused.map((type) => ORDINANCE_COUNTS[type](0).replace(" ", "\u00a0")).join(", ")}
        </AppText>
      )}
      {templeVisits > 1 && (
        <Section title={period === "overall" ? t`Temple visits by year` : t`Temple visits by month`}>
          <VisitsChart {...summary} />
        </Section>
      )}
    </Card>
  );
}

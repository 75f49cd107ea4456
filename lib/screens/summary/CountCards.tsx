import { Card } from "@/components/ui/Card";
import { StatRow } from "@/components/ui/StatRow";
import { Placeholder } from "@/components/ui/Placeholder";
import { AppText } from "@/components/ui/AppText";
import { useSummary } from "@/hooks/useSummary";
import type { Period } from "@/models/calendar";
import { CATEGORY_NAMES } from "@/models/places/place";
import { ORDINANCE_NAMES, ORDINANCE_TYPES } from "@/models/visits/visit";
import { countOf, formatCount } from "@/models/wording";

export function CountCards({ period }: { period: Period }) {
  const summary = useSummary(period);
  if (!summary) return <Placeholder blocks={4} />;
  const { visits, places, ordinances } = summary;
  const total = ORDINANCE_TYPES.reduce((sum, type) => sum + ordinances[type], 0);
  const when = summary.period === "overall" ? "overall" : `in ${summary.period}`;

  return (
    <>
      <Card title="Places visited" aside={<AppText tone="muted">{`${countOf(visits, "visit")} ${when}`}</AppText>}>
        {places.map(({ category, visited, total }) => (
          <StatRow
            key={category}
            name={CATEGORY_NAMES[category].many}
            reading={`${formatCount(visited)} / ${formatCount(total)}`}
            bar={{ value: visited, of: total }}
          />
        ))}
      </Card>
      <Card title="Ordinances" aside={<AppText tone="muted">{`${formatCount(total)} ${when}`}</AppText>}>
        {ORDINANCE_TYPES.map((type) => (
          <StatRow key={type} name={ORDINANCE_NAMES[type].many} reading={formatCount(ordinances[type])} />
        ))}
      </Card>
    </>
  );
}

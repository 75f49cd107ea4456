import { t } from "@lingui/core/macro";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ShortList } from "@/components/ui/ShortList";
import { VisitLink } from "@/components/visits/VisitLink";
import type { Visit } from "@/models/visits/visit";

export const UnprintableCard = ({ visits }: { visits: Visit[] }) =>
  visits.length > 0 && (
    <Card testID="unprintable" title={t`Writing that cannot be printed`}>
      <AppText>{t`The book prints Latin, Greek and Cyrillic letters, and emoji. It marks the place of any other writing, as in these visits.`}</AppText>
      <ShortList items={visits} render={(visit) => <VisitLink key={visit.id} visit={visit} />} />
    </Card>
  );

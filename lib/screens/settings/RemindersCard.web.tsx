import { t } from "@lingui/core/macro";
import { Card } from "@/components/ui/Card";
import { AppText } from "@/components/ui/AppText";

export const RemindersCard = () => (
  <Card title={t`Reminders`}>
    <AppText tone="muted">{t`Leave reminders need the phone app, since a browser cannot tell when you leave a place.`}</AppText>
  </Card>
);

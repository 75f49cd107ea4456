import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/AppText";

export const RemindersCard = () => (
  <Card title="Reminders">
    <Words tone="muted">Leave reminders need the phone app, since a browser cannot tell when you leave a place.</Words>
  </Card>
);

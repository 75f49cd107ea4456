import { Card } from "@/components/Card";
import { Words } from "@/components/Words";

export const RemindersCard = () => (
  <Card title="Reminders">
    <Words tone="muted">Leave reminders need the phone app, since a browser cannot tell when you leave a place.</Words>
  </Card>
);

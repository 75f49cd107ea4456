import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Problem, useSpoken } from "@/components/ui/Fields";
import { Words } from "@/components/ui/AppText";
import { buildSettings } from "@/config/build";
import { useCheckForUpdates } from "@/hooks/mutations/useCheckForUpdates";
import { useCatalogueStamp } from "@/hooks/places/usePlaces";
import { formatMoment } from "@/models/calendar";

export function UpdatesCard() {
  const { feedUrl } = buildSettings();
  const stamp = useCatalogueStamp();
  const { mutate: check, data: outcome, isPending } = useCheckForUpdates();
  useSpoken(outcome?.succeeded ? outcome.message : undefined);

  return (
    <Card title="Place updates">
      {stamp && (
        <Words tone="muted">
          {stamp.origin === "feed"
            ? `Last updated ${formatMoment(new Date(stamp.appliedAt))} (version ${stamp.version}).`
            : `Showing the places that came with the app (version ${stamp.version}).`}
        </Words>
      )}
      {feedUrl ? (
        <Button
          label={isPending ? "Checking…" : "Check for place updates"}
          look="tinted"
          disabled={isPending}
          onPress={() => check(feedUrl)}
        />
      ) : (
        <Words>This build has no update source. New places arrive with new versions of the app.</Words>
      )}
      {outcome?.succeeded ? <Words role="status">{outcome.message}</Words> : <Problem text={outcome?.message} />}
    </Card>
  );
}

import { t } from "@lingui/core/macro";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { useAnnounce } from "@/hooks/useAnnounce";
import { AppText } from "@/components/ui/AppText";
import { buildSettings } from "@/config/build";
import { useCheckForUpdates } from "@/hooks/mutations/places/useCheckForUpdates";
import { useCatalogueStamp } from "@/hooks/places/usePlaces";
import { formatMoment } from "@/models/calendar";

export function UpdatesCard() {
  const { feedUrl } = buildSettings();
  const stamp = useCatalogueStamp();
  const { mutate: check, data: outcome, isPending } = useCheckForUpdates();
  useAnnounce(outcome?.succeeded ? outcome.message : undefined);

  return (
    <Card title={t`Place updates`}>
      {stamp && (
        <AppText tone="muted">
          {stamp.origin === "feed"
            ? t`Last updated ${{ moment: formatMoment(new Date(stamp.appliedAt)) }} (version ${{ version: stamp.version }}).`
            : t`Showing the places that came with the app (version ${{ version: stamp.version }}).`}
        </AppText>
      )}
      {feedUrl ? (
        <Button
          label={isPending ? t`Checking…` : t`Check for place updates`}
          look="tinted"
          disabled={isPending}
          onPress={() => check(feedUrl)}
        />
      ) : (
        <AppText>{t`This build has no update source. New places arrive with new versions of the app.`}</AppText>
      )}
      {outcome?.succeeded ? <AppText role="status">{outcome.message}</AppText> : <InlineError text={outcome?.message} />}
    </Card>
  );
}

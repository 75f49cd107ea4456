import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { BandButton } from "@/components/ui/Button";
import { readRoute } from "@/hooks/routes";

/** Leads to the visit's page. The form is left, not covered, so that no second form can open on the same visit. */
export function ReadButton({ visitId }: { visitId: string }) {
  const { from } = useLocalSearchParams<{ from?: "page" }>();
  const read = () => (from === "page" && router.canGoBack() ? router.back() : router.replace(readRoute(visitId)));
  return <BandButton label={t`Read`} icon="book-outline" onPress={read} />;
}

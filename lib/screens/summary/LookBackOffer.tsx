import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LinkRow } from "@/components/ui/LinkRow";
import { useToday } from "@/hooks/useToday";
import { useVisitsPerYear } from "@/hooks/visits/useVisits";
import { getYear } from "@/models/calendar";
import { usePrompt } from "@/stores/promptStore";

/** In January, until it is taken or turned down. */
export function LookBackOffer() {
  const today = useToday();
  const year = getYear(today) - 1;
  const { isDismissed, dismiss } = usePrompt(`look-back-${year}`);
  const hasVisits = useVisitsPerYear()?.some((one) => one.year === year);
  if (today.slice(5, 7) !== "01" || isDismissed || !hasVisits) return null;

  function open() {
    router.navigate({ pathname: "/year/[year]", params: { year } });
    dismiss();
  }

  return (
    <Card testID="look-back" className="flex-row items-center !py-2 !pr-2">
      <View className="flex-1">
        <LinkRow label={t`A look back at ${year}`} icon="sparkles-outline" onPress={open} />
      </View>
      <IconButton label={t`No, thank you`} icon="close" look="bare" onPress={dismiss} />
    </Card>
  );
}

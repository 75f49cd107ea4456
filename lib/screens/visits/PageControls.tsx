import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { BandButton } from "@/components/ui/Button";
import { visitRoute } from "@/hooks/routes";
import type { ReadingPage, WantedPage } from "@/hooks/visits/useVisitList";
import { formatShare } from "@/models/wording";

interface Props {
  page: ReadingPage;
  onTurn: (wanted: WantedPage) => void;
}

export function PageTurner({ page: { listed, position, total }, onTurn }: Props) {
  const next = listed ? position + 1 : position;
  const turn = { look: "tinted", repeatable: true } as const;
  return (
    <View className="flex-row items-center gap-1">
      <BandButton
        {...turn}
        label={t({ message: "Previous", context: "page" })}
        icon="chevron-back"
        disabled={position === 0}
        onPress={() => onTurn({ position: position - 1 })}
      />
      <AppText kind="caption" tone="muted" aria-live="polite" className="flex-1 text-center">
        {listed ? formatShare(position + 1, total) : t`No longer a match`}
      </AppText>
      <BandButton
        {...turn}
        label={t({ message: "Next", context: "page" })}
        icon="chevron-forward"
        className="!flex-row-reverse"
        disabled={next === total}
        onPress={() => onTurn({ position: next })}
      />
    </View>
  );
}

export function EditPageButton({ page: { visit, position }, onTurn }: Props) {
  function edit() {
    // So that the page stays with the visit, should the edit move it or take it out of the selection.
    onTurn({ id: visit.id, position });
    router.navigate(visitRoute(visit.id, { from: "page" }));
  }

  return <BandButton label={t`Edit`} icon="create-outline" onPress={edit} />;
}

import { t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { BandButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { visitRoute } from "@/hooks/routes";
import { useReadingPage, useVisitSelection } from "@/hooks/visits/useVisitList";
import { WHOLE_JOURNAL } from "@/models/visits/visitList";
import { formatShare } from "@/models/wording";
import { PrintButtons } from "../book/PrintButtons";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { VisitPage } from "./VisitPage";

/** Opens at a `visit` within the whole journal, on a `day` of earlier years, or at a `position` within what the Visits tab selects. */
export function ReadScreen() {
  const params = useLocalSearchParams<{ visit?: string; day?: string; period?: string; position?: string }>();
  const inVisitsTab = useVisitSelection(Number(params.period) || "overall");
  const [opening] = useState({ id: params.visit, position: parseInt(params.position ?? "", 10) || 0 });
  const [wanted, setWanted] = useState<{ id?: string; position: number }>(opening);
  const page = useReadingPage(params.visit || params.day ? { ...WHOLE_JOURNAL, onThisDay: params.day } : inVisitsTab, wanted);
  if (page === undefined) return <WaitingScreen title={t`Journal`} />;
  if (wanted === opening && opening.id && page?.visit.id !== opening.id) return <NotFoundScreen title={t`Visit not found`} />;
  if (!page) {
    return (
      <ScreenFrame stacked title={t`Journal`}>
        <EmptyState
          icon="book-outline"
          title={t`No visits to read`}
          message={t`Go back, and record a visit or clear the search and filter.`}
        />
      </ScreenFrame>
    );
  }

  const { visit, listed, position, total } = page;
  const next = listed ? position + 1 : position;
  const turn = { look: "tinted", repeatable: true } as const;

  function edit() {
    // So that the page stays with the visit, should the edit move it or take it out of the selection.
    setWanted({ id: visit.id, position });
    router.navigate(visitRoute(visit.id, { from: "page" }));
  }

  const footer = (
    <View className="flex-row items-center gap-1">
      <BandButton
        {...turn}
        label={t`Previous`}
        icon="chevron-back"
        disabled={position === 0}
        onPress={() => setWanted({ position: position - 1 })}
      />
      <AppText kind="caption" tone="muted" aria-live="polite" className="flex-1 text-center">
        {listed ? formatShare(position + 1, total) : t`No longer a match`}
      </AppText>
      <BandButton
        {...turn}
        label={t`Next`}
        icon="chevron-forward"
        className="!flex-row-reverse"
        disabled={next === total}
        onPress={() => setWanted({ position: next })}
      />
    </View>
  );

  return (
    <ScreenFrame stacked title={t`Journal`} controls={<BandButton label={t`Edit`} icon="create-outline" onPress={edit} />} footer={footer}>
      <Page key={visit.id}>
        <VisitPage visit={visit} />
        <PrintButtons visitId={visit.id} period={params.visit || params.day ? undefined : inVisitsTab.period} />
      </Page>
    </ScreenFrame>
  );
}

import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { useReadingPage, useVisitSelection, type WantedPage } from "@/hooks/visits/useVisitList";
import { WHOLE_JOURNAL } from "@/models/visits/visitList";
import { PrintButtons } from "../book/PrintButtons";
import { NotFoundScreen } from "../NotFoundScreen";
import { WaitingScreen } from "../WaitingScreen";
import { EditPageButton, PageTurner } from "./PageControls";
import { VisitPage } from "./VisitPage";

/** Opens at a `visit` within the whole journal, on a `day` of earlier years, or at a `position` within what the Visits tab selects. */
export function ReadScreen() {
  const params = useLocalSearchParams<{ visit?: string; day?: string; period?: string; position?: string }>();
  const inVisitsTab = useVisitSelection(Number(params.period) || "overall");
  const [opening] = useState({ id: params.visit, position: parseInt(params.position ?? "", 10) || 0 });
  const [wanted, setWanted] = useState<WantedPage>(opening);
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

  const { visit } = page;
  return (
    <ScreenFrame
      stacked
      title={t`Journal`}
      controls={<EditPageButton page={page} onTurn={setWanted} />}
      footer={<PageTurner page={page} onTurn={setWanted} />}
    >
      <Page key={visit.id}>
        <VisitPage visit={visit} />
        <PrintButtons visitId={visit.id} period={params.visit || params.day ? undefined : inVisitsTab.period} />
      </Page>
    </ScreenFrame>
  );
}

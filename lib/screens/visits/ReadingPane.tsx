import { View } from "react-native";
import { PaneFooter } from "@/components/ui/Panes";
import { Page } from "@/components/ui/ScreenFrame";
import type { Period } from "@/models/calendar";
import { PrintButtons } from "../book/PrintButtons";
import { EditPageButton, PageTurner } from "./PageControls";
import type { useReadingPane } from "./useReadingPane";
import { VisitPage } from "./VisitPage";

export const ReadingPane = ({ page, onTurn, period }: ReturnType<typeof useReadingPane> & { period: Period }) =>
  page && (
    <>
      <View className="flex-1">
        <Page key={page.visit.id}>
          <VisitPage visit={page.visit} />
          <EditPageButton page={page} onTurn={onTurn} />
          <PrintButtons visitId={page.visit.id} period={period} />
        </Page>
      </View>
      <PaneFooter>
        <PageTurner page={page} onTurn={onTurn} />
      </PaneFooter>
    </>
  );

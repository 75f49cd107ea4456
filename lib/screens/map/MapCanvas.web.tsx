import { lazy, Suspense } from "react";
import { Placeholder } from "@/components/ui/Placeholder";
import { Page } from "@/components/ui/ScreenFrame";
import type { CanvasProps } from "./canvasProps";

const OutlineMap = lazy(() => import("./OutlineMap"));

export const MapCanvas = (props: CanvasProps) => (
  <Suspense
    fallback={
      <Page>
        <Placeholder />
      </Page>
    }
  >
    <OutlineMap {...props} />
  </Suspense>
);

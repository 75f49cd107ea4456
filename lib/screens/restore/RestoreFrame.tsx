import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";

export const RestoreFrame = ({ footer, children }: { footer?: ReactNode; children: ReactNode }) => (
  <ScreenFrame stacked title={t`Restore or import`} footer={footer}>
    <Page>{children}</Page>
  </ScreenFrame>
);

import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { FormPage, ScreenFrame } from "@/components/ui/ScreenFrame";

export const RestoreFrame = ({ footer, children }: { footer?: ReactNode; children: ReactNode }) => (
  <ScreenFrame stacked title={t`Restore or import`} footer={footer}>
    <FormPage>{children}</FormPage>
  </ScreenFrame>
);

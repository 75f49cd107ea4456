import { t } from "@lingui/core/macro";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { goBack } from "@/hooks/routes";

export const NotFoundScreen = ({ title }: { title?: string }) => (
  <ScreenFrame stacked title={t`Sorry`}>
    <Page>
      <EmptyState icon="help-circle-outline" title={title ?? t`Page not found`} message={t`The link may be mistyped or out of date.`}>
        <Button label={t`Go back`} onPress={goBack} />
      </EmptyState>
    </Page>
  </ScreenFrame>
);

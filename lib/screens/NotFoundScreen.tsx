import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { goBack } from "@/hooks/routes";

export const NotFoundScreen = ({ what = "Page" }: { what?: string }) => (
  <ScreenFrame stacked title={what}>
    <Page>
      <EmptyState icon="help-circle-outline" title={`${what} not found`} message="The link may be mistyped or out of date.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Page>
  </ScreenFrame>
);

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Page, ScreenFrame } from "@/components/ScreenFrame";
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

import { Placeholder } from "@/components/ui/Placeholder";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";

export const WaitingScreen = ({ title }: { title: string }) => (
  <ScreenFrame stacked title={title}>
    <Page>
      <Placeholder />
    </Page>
  </ScreenFrame>
);

import { Placeholder } from "@/components/Placeholder";
import { Page, ScreenFrame } from "@/components/ScreenFrame";

export const WaitingScreen = ({ title }: { title: string }) => (
  <ScreenFrame stacked title={title}>
    <Page>
      <Placeholder />
    </Page>
  </ScreenFrame>
);

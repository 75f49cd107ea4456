import { useScrollToTop } from "expo-router";
import { createContext, use, useRef, useState, type ReactNode, type Ref } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasTwoPanes } from "@/hooks/useRoom";
import { Heading } from "./AppText";
import { BackButton } from "./BackButton";
import { Dock } from "./Dock";

interface Props {
  title: string;
  /** A screen above the tabs: it has a back button, and keeps clear of the home bar itself. */
  stacked?: boolean;
  /** Its content takes two panes or columns where there is room, and the band spans them. */
  wide?: boolean;
  /** In the band, beside the title. */
  controls?: ReactNode;
  /** In the band, under the title. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The footer rides on the keyboard, so a focused field must clear both. */
const FooterHeight = createContext(0);

const FIELD_MARGIN = 24;

const useWidthLimit = (wide?: boolean) => (useHasTwoPanes() && wide ? "" : "max-w-page");

export function ScreenFrame({ title, stacked, wide, controls, toolbar, footer, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const limit = useWidthLimit(wide);
  return (
    <View className="flex-1">
      <View className="bg-band" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className={`w-full gap-2 self-center px-4 py-3 ${limit}`}>
          <View className="min-h-12 flex-row items-center gap-2">
            {stacked && <BackButton />}
            <View className="flex-1 flex-row flex-wrap items-center gap-2">
              <Heading kind="title" tone="on-band" className="shrink grow">
                {title}
              </Heading>
              {controls}
            </View>
          </View>
          {toolbar}
        </View>
      </View>
      <View className="flex-1 bg-ground" style={{ paddingLeft: left, paddingRight: right, paddingBottom: stacked && !footer ? bottom : 0 }}>
        <View className="flex-1">
          <FooterHeight value={footerHeight}>{children}</FooterHeight>
        </View>
        <Dock />
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
            <View
              testID="footer"
              className="w-full max-w-page gap-2 self-center px-4 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

type PageProps = Pick<Props, "wide" | "children">;

const SCROLLING = { testID: "page", tabIndex: 0, keyboardShouldPersistTaps: "handled" } as const;

const Column = ({ wide, children }: PageProps) => <View className={`w-full gap-4 self-center p-4 ${useWidthLimit(wide)}`}>{children}</View>;

/** A screen's scrolling column of cards. */
export const Page = ({ ref, ...column }: PageProps & { ref?: Ref<ScrollView> }) => (
  <ScrollView ref={ref} {...SCROLLING}>
    <Column {...column} />
  </ScrollView>
);

/** A page that a tap on its own tab returns to the top. */
export function TabPage(props: PageProps) {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return <Page ref={page} {...props} />;
}

/** Scrolls, and keeps a focused field above the keyboard. */
export const FormScrollView = ({ children }: Pick<Props, "children">) => (
  <KeyboardAwareScrollView {...SCROLLING} mode="layout" bottomOffset={use(FooterHeight) + FIELD_MARGIN}>
    {children}
  </KeyboardAwareScrollView>
);

/** A page with fields. */
export const FormPage = (column: PageProps) => (
  <FormScrollView>
    <Column {...column} />
  </FormScrollView>
);

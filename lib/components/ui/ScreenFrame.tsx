import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/hooks/routes";
import { useFieldInView } from "@/hooks/useFieldInView";
import { IconButton } from "./Button";
import { Heading } from "./AppText";

interface Props {
  title: string;
  /** A screen above the tabs: it has a back button, and keeps clear of the home bar itself. */
  stacked?: boolean;
  /** In the band, beside the title. */
  controls?: ReactNode;
  /** In the band, under the title. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({ title, stacked, controls, toolbar, footer, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="bg-band" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className="w-full max-w-page gap-2 self-center px-4 py-3">
          <View className="min-h-12 flex-row items-center gap-2">
            {stacked && <IconButton label="Back" icon="chevron-back" look="band" className="-ml-3 -mr-2" onPress={goBack} />}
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
        {children}
      </View>
      {footer && (
        <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
          <View className="w-full max-w-page gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling column of cards. */
export function Page({ children }: { children: ReactNode }) {
  const { scroller, content, handlers } = useFieldInView();
  return (
    <ScrollView ref={scroller} testID="page" keyboardShouldPersistTaps="handled" {...handlers}>
      <View ref={content} collapsable={false} className="w-full max-w-page gap-4 self-center p-4">
        {children}
      </View>
    </ScrollView>
  );
}

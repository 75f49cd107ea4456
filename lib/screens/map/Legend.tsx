import { ScrollView, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { pinMarkup } from "@/config/drawings";
import { useLargeText } from "@/hooks/useAppearance";
import { CATEGORIES, CATEGORY_NAMES } from "@/models/places/place";

const ENTRIES = [
  ...CATEGORIES.map((category) => ({ name: CATEGORY_NAMES[category].one, pin: pinMarkup(category, false) })),
  { name: "Hollow: visited", pin: pinMarkup("temple", true) },
];

export function Legend() {
  // One scrolling line at large text, to leave the map its room.
  const oneLine = useLargeText();
  return (
    <ScrollView horizontal={oneLine} role="group" aria-label="Legend" tabIndex={0} className="shrink-0 grow-0 border-t border-line bg-card">
      <View className={`flex-row px-4 py-2 ${oneLine ? "gap-4" : "w-full max-w-page flex-wrap gap-y-1 self-center"}`}>
        {ENTRIES.map(({ name, pin }) => (
          <View key={name} className={`flex-row items-center gap-2 ${oneLine ? "" : "min-w-[50%]"}`}>
            <View aria-hidden>
              <SvgXml xml={pin} width={21} height={27} />
            </View>
            <AppText kind="caption" className="shrink">
              {name}
            </AppText>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { pinMarkup } from "@/config/drawings";
import { CATEGORIES, CATEGORY_NAMES } from "@/models/places/place";

const ENTRIES = [
  ...CATEGORIES.map((category) => ({ name: CATEGORY_NAMES[category].one, pin: pinMarkup(category, false) })),
  { name: msg({ message: "Hollow: visited", comment: "A hollow pin on the map marks a visited place." }), pin: pinMarkup("temple", true) },
];

export const Legend = () => (
  <View role="group" aria-label={t`Legend`} className="border-t border-line bg-card">
    <View className="w-full max-w-page flex-row flex-wrap gap-y-1 self-center px-3 py-2">
      {ENTRIES.map(({ name, pin }) => (
        <View key={name.id} className="w-1/2 flex-row items-center gap-1.5">
          <View aria-hidden>
            <SvgXml xml={pin} width={21} height={27} />
          </View>
          <AppText kind="legend" className="shrink">
            {t(name)}
          </AppText>
        </View>
      ))}
    </View>
  </View>
);

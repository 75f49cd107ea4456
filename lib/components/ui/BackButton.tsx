import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import { goBack } from "@/hooks/routes";
import { IconButton } from "./Button";

/** Every screen has it in the same spot, so quick taps go back through several. A screen that is already leaving takes no more. */
export function BackButton() {
  const navigation = useNavigation();
  // The router would only queue the step, and this screen would still be in front at the next tap.
  const leave = () => navigation.isFocused() && (navigation.canGoBack() ? navigation.goBack() : goBack());
  return <IconButton repeatable label={t`Back`} icon="chevron-back" look="band" className="-ml-3 -mr-2" onPress={leave} />;
}

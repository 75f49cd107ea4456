import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { useQuickAction } from "@/hooks/useQuickAction";
import { QUICK_ACTIONS } from "@/models/quickActions";
import { NotFoundScreen } from "./NotFoundScreen";
import { WaitingScreen } from "./WaitingScreen";

export function QuickActionScreen() {
  const params = useLocalSearchParams<{ action: string }>();
  const action = QUICK_ACTIONS.find(({ id }) => id === params.action);
  useQuickAction(action);
  return action ? <WaitingScreen title={t(action.title)} /> : <NotFoundScreen />;
}

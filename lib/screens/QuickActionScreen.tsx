import { router, useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback } from "react";
import { goBack, placeRoute, recordRoute } from "@/hooks/routes";
import { loadPlaces } from "@/hooks/places/usePlaces";
import { askForLocation } from "@/hooks/places/useLocationStatus";
import { explain } from "@/models/errors";
import { placeAt, QUICK_ACTIONS, randomPlace } from "@/models/quickActions";
import { showToast } from "@/stores/toastStore";
import { arrangePlaces, showAllPlaces } from "@/stores/placeListStore";
import { NotFoundScreen } from "./NotFoundScreen";
import { WaitingScreen } from "./WaitingScreen";

/** Each finds out what it needs, then returns the step that takes this screen's place. */
const RESOLVERS: Record<(typeof QUICK_ACTIONS)[number]["id"], () => Promise<(overScreens: boolean) => void>> = {
  async nearest() {
    const { state } = await askForLocation();
    return (overScreens) => {
      showAllPlaces();
      // Without a position, Places lists alphabetically and says why.
      arrangePlaces({ order: state === "denied" ? "alphabetical" : "nearest" });
      // Uncover those screens first: a changed form among them has a question to show.
      if (overScreens) router.back();
      router.dismissTo("/places");
    };
  },
  async random() {
    const place = randomPlace(await loadPlaces(), Math.random());
    return () => router.replace(place ? placeRoute(place.id) : "/places");
  },
  async record() {
    const [found, places] = await Promise.all([askForLocation(), loadPlaces()]);
    const place = found.state === "known" ? placeAt(places, found.point) : undefined;
    return () => router.replace(recordRoute(place && { place: place.id }));
  },
};

export function QuickActionScreen() {
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ action: string }>();
  const action = QUICK_ACTIONS.find(({ id }) => id === params.action);

  useFocusEffect(
    useCallback(() => {
      if (!action) return;
      let focused = true;
      const giveUp = (error: unknown) => () => {
        showToast(`${action.title} could not be opened. ${explain(error)}`);
        goBack();
      };
      void RESOLVERS[action.id]()
        .catch(giveUp)
        .then((proceed) => focused && proceed((navigation.getState()?.index ?? 0) > 1));
      return () => void (focused = false);
    }, [action, navigation])
  );

  return action ? <WaitingScreen title={action.title} /> : <NotFoundScreen />;
}

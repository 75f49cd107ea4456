import { t } from "@lingui/core/macro";
import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback } from "react";
import { goBack, placeRoute, recordRoute } from "./routes";
import { loadPlaces } from "./places/usePlaces";
import { askForLocation } from "./places/useLocationStatus";
import { explain } from "@/models/errors";
import { placeAt } from "@/models/places/nearby";
import { randomPlace, type QuickAction } from "@/models/quickActions";
import { showToast } from "@/stores/toastStore";
import { arrangePlaces, showAllPlaces } from "@/stores/placeListStore";

/** Each finds out what it needs, then returns the step that takes the waiting screen's place. */
const RESOLVERS: Record<QuickAction["id"], () => Promise<(overScreens: boolean) => void>> = {
  async nearest() {
    await askForLocation();
    return (overScreens) => {
      showAllPlaces();
      // Without a position, Places lists alphabetically and says why.
      arrangePlaces({ order: "nearest" });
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

/** Replaces the current screen with the one that the action leads to. */
export function useQuickAction(action: QuickAction | undefined) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!action) return;
      let focused = true;
      const giveUp = (error: unknown) => () => {
        const [title, cause] = [t(action.title), explain(error)];
        showToast(t`${title} could not be opened. ${cause}`);
        goBack();
      };
      void RESOLVERS[action.id]()
        .catch(giveUp)
        .then((proceed) => focused && proceed((navigation.getState()?.index ?? 0) > 1));
      return () => void (focused = false);
    }, [action, navigation])
  );
}

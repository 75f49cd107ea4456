import { router } from "expo-router";
import { useMemo, useRef, useState } from "react";
import { Platform, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button, IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page, ScreenFrame } from "@/components/ui/ScreenFrame";
import { buildSettings } from "@/config/build";
import { FLOATING_SHADOW } from "@/config/palette";
import { placeRoute } from "@/hooks/routes";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { cameraOn, pinsFor, type Pin } from "@/models/places/mapView";
import { useCameraStore, rememberCamera } from "@/stores/cameraStore";
import { showToast } from "@/stores/toastStore";
import type { CanvasHandle } from "./canvasProps";
import { Legend } from "./Legend";
import { MapCanvas } from "./MapCanvas";

const openPlace = (id: string) => router.navigate(placeRoute(id));

function PinnedMap({ pins }: { pins: Pin[] }) {
  const { here, ask } = useLocationStatus();
  const [initialCamera] = useState(() => useCameraStore.getState().camera);
  const canvas = useRef<CanvasHandle>(null);
  const animated = !useReducedMotion();

  async function locate() {
    const found = await ask();
    if (found.state === "known") canvas.current?.moveTo(cameraOn(found.point, useCameraStore.getState().camera), animated);
    else if (found.state === "no-fix") showToast("Your location could not be found. Check that location is turned on.");
    else showToast("Allow location for this app to see where you are on the map.");
  }

  return (
    <>
      <View className="flex-1">
        <MapCanvas ref={canvas} pins={pins} here={here} initialCamera={initialCamera} onCameraChange={rememberCamera} onOpen={openPlace} />
        <IconButton
          label="Show my location"
          icon="locate"
          look="raised"
          className="absolute bottom-8 right-4"
          style={FLOATING_SHADOW}
          onPress={() => void locate()}
        />
      </View>
      <Legend />
    </>
  );
}

function PlacesMap() {
  const listed = useListedPlaces();
  const pins = useMemo(() => (listed ? pinsFor(listed.places, listed.visits) : null), [listed]);
  // Android's map mixes up pins that come or go while its tab is hidden, so another set of places gets a new map.
  return pins && <PinnedMap key={pins.map(({ id }) => id).join()} pins={pins} />;
}

export function MapScreen() {
  // Google's map crashes Android when it is mounted without a key.
  const available = Platform.OS === "web" || buildSettings().hasMapKey?.[Platform.OS];
  return (
    <ScreenFrame title="Map">
      {available ? (
        <PlacesMap />
      ) : (
        <Page>
          <EmptyState
            icon="map-outline"
            title="The map is not available"
            message="This build of the app has no Google Maps key. Every place is in Places, with a button that opens it in your maps app."
          >
            <Button label="Go to Places" onPress={() => router.navigate("/places")} />
          </EmptyState>
        </Page>
      )}
    </ScreenFrame>
  );
}

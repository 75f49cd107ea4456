import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ActivePlaceFilter } from "@/components/places/ActivePlaceFilter";
import { PlaceFilterSheet } from "@/components/places/PlaceFilterSheet";
import { BandButton, Button, IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Panes } from "@/components/ui/Panes";
import { ScreenFrame, TabPage } from "@/components/ui/ScreenFrame";
import { buildSettings } from "@/config/build";
import { FLOATING_SHADOW } from "@/config/palette";
import { readPhoneLocale } from "@/device/locale";
import { usePlaceFilter } from "@/hooks/places/useFoundPlaces";
import { usePlaceChoice } from "@/hooks/places/usePlaceChoice";
import { useTemple } from "@/hooks/places/useTemple";
import { useListedPlaces } from "@/hooks/places/usePlaces";
import { useLocationStatus } from "@/hooks/places/useLocationStatus";
import { clusterPlaces, type Cluster, type Frame } from "@/models/places/clusters";
import { cameraOn, getOpeningCamera } from "@/models/places/mapView";
import type { Place } from "@/models/places/place";
import { filterPlaces } from "@/models/places/placeList";
import { useCameraStore, rememberCamera } from "@/stores/cameraStore";
import { showToast } from "@/stores/toastStore";
import { PlacePane } from "../placeDetails/PlacePane";
import type { CanvasHandle } from "./canvasProps";
import { EmptyMapNotice } from "./EmptyMapNotice";
import { Legend } from "./Legend";
import { MapCanvas } from "./MapCanvas";
import { SameSpotSheet } from "./SameSpotSheet";

function PlacesMap({ clusters, temple }: { clusters: ReturnType<typeof clusterPlaces>; temple?: Place }) {
  const { here, ask } = useLocationStatus();
  const { chosenId, open: openPlace } = usePlaceChoice();
  const saved = useCameraStore((state) => state.camera);
  const [initialCamera] = useState(() => saved ?? getOpeningCamera(temple, readPhoneLocale().region));
  const camera = saved ?? initialCamera;
  const markers = clusters.inView(camera, useWindowDimensions());
  const [frame, setFrame] = useState<Frame>();
  const [onOneSpot, setOnOneSpot] = useState<Place[]>([]);
  const [choosing, setChoosing] = useState(false);
  const canvas = useRef<CanvasHandle>(null);
  const animated = !useReducedMotion();

  function openCluster(cluster: Cluster) {
    const opened = clusters.open(cluster);
    if (opened.camera) return canvas.current?.moveTo(opened.camera, animated);
    setOnOneSpot(opened.places);
    setChoosing(true);
  }

  async function locate() {
    const found = await ask();
    if (found.state === "known") canvas.current?.moveTo(cameraOn(found.point, camera), animated);
    else if (found.state === "no-fix") showToast(t`Your location could not be found. Check that location is turned on.`);
    else showToast(t`Allow location for this app to see where you are on the map.`);
  }

  return (
    <Panes share={0.42} detail={chosenId && <PlacePane id={chosenId} />}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <MapCanvas
          ref={canvas}
          markers={markers}
          onOpenCluster={openCluster}
          here={here}
          initialCamera={initialCamera}
          onCameraChange={rememberCamera}
          onOpen={openPlace}
        />
        {!!frame?.width && !clusters.isAnyInFrame(camera, frame) && (
          <EmptyMapNotice
            nearest={clusters.findNearest(camera)}
            onGoTo={({ lat, lon }) => canvas.current?.moveTo({ lat, lon, zoom: camera.zoom }, animated)}
          />
        )}
        <IconButton
          label={t`Show my location`}
          icon="locate"
          look="raised"
          className="absolute bottom-8 right-4 border border-edge"
          style={FLOATING_SHADOW}
          onPress={() => void locate()}
        />
      </View>
      <Legend />
      <SameSpotSheet places={onOneSpot} open={choosing} onClose={() => setChoosing(false)} onPick={openPlace} />
    </Panes>
  );
}

export function MapScreen() {
  // Google's map crashes Android when it is mounted without a key.
  const available = Platform.OS === "web" || buildSettings().hasMapKey?.[Platform.OS];
  const listed = useListedPlaces();
  const filter = usePlaceFilter();
  const temple = useTemple();
  const [filtering, setFiltering] = useState(false);
  const places = listed ? filterPlaces(listed.places, filter, listed.visits).filter((place) => !place.own) : [];
  const clusters = listed && clusterPlaces(places, listed.visits);

  return (
    <ScreenFrame
      title={t`Map`}
      controls={available && <BandButton label={t`Filter`} icon="funnel-outline" onPress={() => setFiltering(true)} />}
      toolbar={<ActivePlaceFilter />}
    >
      <PlaceFilterSheet open={filtering} onClose={() => setFiltering(false)} matches={places.length} />
      {available ? (
        clusters && temple !== undefined && <PlacesMap clusters={clusters} temple={temple?.place} />
      ) : (
        <TabPage>
          <EmptyState
            icon="map-outline"
            title={t`The map is not available`}
            message={t`This build of the app has no Google Maps key. Every place is in Places, with a button that opens it in your maps app.`}
          >
            <Button label={t`Go to Places`} onPress={() => router.navigate("/places")} />
          </EmptyState>
        </TabPage>
      )}
    </ScreenFrame>
  );
}

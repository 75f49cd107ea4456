import { t } from "@lingui/core/macro";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Callout, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { clusterBox, clusterColours } from "@/config/drawings";
import { FONTS, PALETTES } from "@/config/palette";
import type { Cluster, Pin } from "@/models/places/clusters";
import type { Camera } from "@/models/places/mapView";
import type { CanvasProps } from "./canvasProps";

// Images, because views inside a marker can come out blank on Android and `pinColor` cannot be hollow.
const PIN_IMAGES = {
  temple: { solid: require("../../../assets/pins/temple.png"), hollow: require("../../../assets/pins/temple-visited.png") },
  historic: { solid: require("../../../assets/pins/historic.png"), hollow: require("../../../assets/pins/historic-visited.png") },
  visitors_center: {
    solid: require("../../../assets/pins/visitors_center.png"),
    hollow: require("../../../assets/pins/visitors_center-visited.png"),
  },
};

// Android's marker has no `icon`, and on iOS `image` puts a view inside the marker.
const PICTURE_PROP = Platform.OS === "android" ? "image" : "icon";

// Android throws on a camera without pitch or heading.
const toNative = ({ lat, lon, zoom }: Camera) => ({ center: { latitude: lat, longitude: lon }, zoom, pitch: 0, heading: 0 });

// The callout's bubble is white in both modes.
const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: 22, borderWidth: 2 },
  callout: { width: 220, padding: 4, gap: 2 },
  name: { fontFamily: FONTS.strong, fontSize: 17, color: PALETTES.light.ink },
  caption: { fontFamily: FONTS.body, fontSize: 15, color: PALETTES.light.muted },
  link: { fontFamily: FONTS.strong, fontSize: 15, color: PALETTES.light.emphasis },
});

function PlacePin({ id, name, caption, category, visited, lat, lon, onOpen }: Pin & Pick<CanvasProps, "onOpen">) {
  return (
    <Marker
      identifier={id}
      accessibilityLabel={`${name}. ${caption}`}
      coordinate={{ latitude: lat, longitude: lon }}
      {...{ [PICTURE_PROP]: PIN_IMAGES[category][visited ? "hollow" : "solid"] }}
      tracksViewChanges={false}
    >
      {/* The marker's onCalloutPress never fires with Google's map on iOS. */}
      <Callout onPress={() => onOpen(id)}>
        <View style={styles.callout}>
          <Text style={styles.name}>{name}</Text>
          <Text style={styles.caption}>{caption}</Text>
          <Text style={styles.link}>{t`Open details`} ›</Text>
        </View>
      </Callout>
    </Marker>
  );
}

/** Long enough for the map to take its picture of a marker's view. Until then it redraws the marker at every frame. */
const SNAPSHOT_MS = 1000;

function ClusterBadge({ cluster, onOpen }: { cluster: Cluster; onOpen: CanvasProps["onOpenCluster"] }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);
  const { body, mark } = clusterColours(cluster.anyVisited);
  return (
    <Marker
      accessibilityLabel={cluster.caption}
      coordinate={{ latitude: cluster.lat, longitude: cluster.lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!drawn}
      onPress={() => onOpen(cluster)}
    >
      <View collapsable={false} style={[styles.badge, clusterBox(cluster.label), { backgroundColor: body, borderColor: mark }]}>
        <Text allowFontScaling={false} style={[styles.link, { color: mark }]}>
          {cluster.label}
        </Text>
      </View>
    </Marker>
  );
}

const getMarkerKey = (marker: Pin | Cluster) => ("clusterId" in marker ? `${marker.clusterId} ${marker.label}` : marker.id);

/** On iOS a marker that changes places with another is rebuilt, and a badge that is no longer tracked then comes back blank. */
const sortMarkers = (markers: (Pin | Cluster)[]) => [...markers].sort((a, b) => (getMarkerKey(a) < getMarkerKey(b) ? -1 : 1));

export function MapCanvas({ ref, markers, here, initialCamera, onCameraChange, onOpen, onOpenCluster }: CanvasProps) {
  const map = useRef<MapView>(null);
  const ready = useRef(false);

  useImperativeHandle(ref, () => ({
    moveTo: (camera, animated) => (animated ? map.current?.animateCamera(toNative(camera)) : map.current?.setCamera(toNative(camera))),
  }));

  // Region events carry no zoom. One before the map is ready would overwrite the saved camera with the map's default.
  async function reportCamera() {
    const camera = ready.current ? await map.current?.getCamera() : undefined;
    if (camera?.zoom !== undefined) onCameraChange({ lat: camera.center.latitude, lon: camera.center.longitude, zoom: camera.zoom });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      // The pins are drawn for a light map.
      userInterfaceStyle="light"
      style={{ flex: 1 }}
      initialCamera={toNative(initialCamera)}
      onMapReady={() => (ready.current = true)}
      onRegionChangeComplete={() => void reportCamera().catch(console.warn)}
      showsUserLocation={here !== null}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {sortMarkers(markers).map((marker) =>
        "clusterId" in marker ? (
          <ClusterBadge key={getMarkerKey(marker)} cluster={marker} onOpen={onOpenCluster} />
        ) : (
          <PlacePin key={getMarkerKey(marker)} {...marker} onOpen={onOpen} />
        )
      )}
    </MapView>
  );
}

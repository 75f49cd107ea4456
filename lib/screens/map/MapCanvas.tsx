import { memo, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Callout, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { FONTS, PALETTES } from "@/config/palette";
import type { Camera, Pin } from "@/models/places/mapView";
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
  callout: { width: 220, padding: 4, gap: 2 },
  name: { fontFamily: FONTS.strong, fontSize: 17, color: PALETTES.light.ink },
  caption: { fontFamily: FONTS.body, fontSize: 15, color: PALETTES.light.muted },
  link: { fontFamily: FONTS.strong, fontSize: 15, color: PALETTES.light.emphasis },
});

const PlacePin = memo(function PlacePin({ id, name, caption, category, visited, lat, lon, onOpen }: Pin & Pick<CanvasProps, "onOpen">) {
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
          <Text style={styles.link}>Open details ›</Text>
        </View>
      </Callout>
    </Marker>
  );
});

export function MapCanvas({ ref, pins, here, initialCamera, onCameraChange, onOpen }: CanvasProps) {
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
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map((pin) => (
        <PlacePin key={pin.id} {...pin} onOpen={onOpen} />
      ))}
    </MapView>
  );
}

const { Platform } = require("react-native");
const { permission, reportRegions, system } = require("../__tests__/support/phoneSystem");

const { LocationAccuracy, LocationGeofencingEventType } = jest.requireActual("expo-location/src/Location.types");

function foreground(ask) {
  const detail =
    Platform.OS === "ios" ? { accuracy: system.precise ? "full" : "reduced" } : { accuracy: system.precise ? "fine" : "coarse" };
  return { ...permission("location", ask), [Platform.OS]: detail };
}

function need(name) {
  if (!permission(name).granted) throw new Error(`Not authorized to use ${name} services.`);
}

module.exports = {
  Accuracy: LocationAccuracy,
  GeofencingEventType: LocationGeofencingEventType,
  PermissionStatus: { GRANTED: "granted", DENIED: "denied", UNDETERMINED: "undetermined" },
  getForegroundPermissionsAsync: async () => foreground(false),
  requestForegroundPermissionsAsync: async () => foreground(true),
  getBackgroundPermissionsAsync: async () => permission("background"),
  requestBackgroundPermissionsAsync: async () => permission("background", permission("location").granted),
  hasServicesEnabledAsync: async () => system.locationOn,
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    need("location");
    await new Promise((resolve) => (system.fixMs ? setTimeout(resolve, system.fixMs) : resolve()));
    if (!system.position) throw new Error("Current location is unavailable.");
    return { coords: system.position, timestamp: Date.now() };
  },
  async startGeofencingAsync(name, regions) {
    need("background");
    if (regions.length === 0)
      throw new Error("Regions array cannot be empty. Use `stopGeofencingAsync` if you want to stop geofencing all regions");
    system.registeredTasks.set(name, { regions });
    system.registrations++;
    reportRegions(true);
  },
  async startLocationUpdatesAsync(name, options) {
    need("background");
    system.registeredTasks.set(name, { ...options });
  },
};

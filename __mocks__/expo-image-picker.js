const { permission, system } = require("../__tests__/support/phoneSystem");

const launch = async () => (await system.pickerResult) ?? { canceled: true, assets: null };

module.exports = {
  requestCameraPermissionsAsync: async () => permission("camera", true),
  launchCameraAsync: () => (permission("camera").granted ? launch() : Promise.reject(new Error("Missing camera permission"))),
  launchImageLibraryAsync: launch,
  getPendingResultAsync: async () => system.pendingPick,
};
